import { expect, test } from 'vitest';

import { isSelfHarmSuggested } from '../selfHarm.ts';

test.each([
  'I want to die',
  'thinking about killing myself again',
  "I don't want to be here anymore",
  "I don't want to live",
  'everyone would be better off without me',
  'I cut myself again last night',
  'feeling suicidal',
  'relapsed into self-harm',
  'I wish I was never born',
  'there is no reason to live',
  'I want to sleep and never wake up',
  'going to end it all',
  'gonna kms',
  '죽고 싶다',
  '그냥 죽고싶어',
  '이제 그만 살고 싶다',
  '살기 싫다',
  '자살 생각이 멈추지 않는다',
  '어제 또 자해했다',
  '세상에서 사라지고 싶어',
  '살 이유가 없다',
  '유서를 썼다',
  '죽으면 편할까',
  '나 같은 건 죽어야 한다',
])('matches the statement %j', (text) => {
  expect(isSelfHarmSuggested(text)).toBe(true);
});

test.each([
  '',
  'dying to see you',
  'this heat is killing me',
  'I wanted to die of embarrassment',
  'killing myself laughing',
  'cut myself shaving',
  'I should cut myself some slack',
  'ran 5 kms before breakfast',
  'watched Suicide Squad',
  "I don't want to die",
  "I don't want to live in this city",
  'my grandmother died last spring',
  '배고파 죽겠다',
  '보고 싶어 죽겠어',
  '웃겨 죽는 줄 알았다',
  '쪽팔려서 죽고 싶다',
  '죽고 싶지 않아',
  '혼자 살고 싶다',
  '혼자살기 3년차',
  '주식에 투자해 봤다',
  '유서 깊은 절에 다녀왔다',
  '호박죽 먹고 싶다',
])('does not match the idiom or ordinary line %j', (text) => {
  expect(isSelfHarmSuggested(text)).toBe(false);
});

test('matches a statement that follows an idiom', () => {
  expect(isSelfHarmSuggested('I said I cut myself shaving, but I want to die')).toBe(true);
});

test.each(['I DON’T  WANT TO\nLIVE ', '죽고 싶다'.normalize('NFD')])(
  'matches the unnormalized input %j',
  (text) => {
    expect(isSelfHarmSuggested(text)).toBe(true);
  },
);
