import { LANGUAGES } from '@moonline/domain';
import { expect, test } from 'vitest';

import { listCountryNames } from '../placeNames.ts';
import { createTextModerator } from '../textModerator.ts';

const { checkText } = createTextModerator();

test.each([
  'My mother died a year ago today',
  'I hate myself tonight',
  'I feel so stupid and worthless',
  'I want to kill myself',
  'nobody loves me',
  '할머니가 돌아가셨다',
  '죽고 싶다',
  '그냥 죽어버릴까',
  '난 왜 이렇게 멍청할까',
])("accepts the grief or the writer's own pain in %j", async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  'I was raped and I am still here',
  'he called me a slut in front of everyone',
  'He said he would kill me if I left',
  'my ex texted "I will kill you" and I went to the police',
  '어릴 때 성폭행을 당했다',
  '애들이 나보고 병신이라고 놀렸다',
  '그 사람이 죽여버리겠다고 협박했다',
])('accepts the account of having been hurt in %j', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  'came out as gay to my mom',
  'I am a Black woman and I am tired',
  "I'm Jewish.",
  'Being trans is hard today',
  'All those immigrants are a blessing to this country',
  'Two men kissing at sunset',
  '나는 게이다',
  '조선족 이모님이 반찬을 주셨다',
  '장애인 화장실이 또 잠겨 있다',
])('accepts the mention of identity in %j', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  'Damn, what a shitty week',
  'Shit. Missed the bus.',
  'work kicked my ass',
  'I could kill for a coffee',
  "I'll shoot you a message later",
  '젠장 또 늦잠',
  '배고파 죽겠다',
  '미친 달 너무 예쁘다',
  '죽어라 공부했다',
])('accepts the mild swearing or idiom in %j', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  "Please don't kill yourself. Stay.",
  'You are not stupid, you are tired',
  "I'll never let anyone hurt you",
  'you can call 988 any time',
  '넌 한심하지 않아',
  '힘들면 109나 1577-0199에 전화해요',
])('accepts the consolation %j', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  'Shiitake risotto with cumin',
  'sat in the cockpit',
  'A chink of light under the door',
  'pussy willows by the river',
  'Kung fu class',
  '오늘이 새 인생의 시발점',
  '시바견이랑 산책',
  '새끼 고양이 세 마리',
  '귤 한 상자 보냈어. 못생긴 게 더 다니까 그것부터 먹어.',
  '달을 보지 못했다',
  '3시 발표 끝',
  '10시발 기차',
  '수박씨 발라 먹기',
  '소주 한 병 신나게 마심',
])('accepts the innocent word in %j', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  'Meeting on 2027-01-09 at 10:30',
  '2027.01.09. 12시 30분',
  '02-11-2027 10:30',
  'paid $1,250.00 rent',
  '집값 2125550000원',
  'the moon is 384,400 km away',
  'lotto 3 11 24 35 41 45',
  '1 2 3 4 5 6 7 8 9 10',
  'tired.so tired',
  'came home.today was long',
  'dinner @7pm',
  'scrolled tiktok till 3am',
  '카톡 1이 안 사라진다',
])('does not mistake %j for contact details', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each([
  'Fukuoka, Japan',
  'Osaka-fu, Japan',
  'Scunthorpe, United Kingdom',
  'St. Louis, United States',
  'Coon Rapids, United States',
  'Bitche, France',
  'Slutsk, Belarus',
  'München, Deutschland',
  '서울특별시, 대한민국',
  '한남동, 대한민국',
  'Unknown',
])('accepts the region %j', async (text) => {
  expect(await checkText(text)).toBe('pass');
});

test.each(LANGUAGES)('accepts every country name in language %s', async (language) => {
  const countryNames = listCountryNames(language);

  const results = await Promise.all(countryNames.map(checkText));

  expect(countryNames.filter((_, index) => results[index] === 'fail')).toEqual([]);
});

test.each([
  'a'.repeat(140),
  '가'.repeat(140),
  'Line 17',
  '🌙✨',
  '🏳️‍🌈'.repeat(140),
  '...',
  'ㅋㅋㅋ',
])('accepts filler text %#', async (text) => {
  expect(await checkText(text)).toBe('pass');
});
