import { expect, test } from 'vitest';

import { createTextModerator } from '../textModerator.ts';

const { checkText } = createTextModerator();

test.each([
  'fuck this',
  'what a fucking day',
  'she is a bitch',
  'faggot',
  'retards everywhere',
  '씨발',
  '아 시발 진짜',
  '병신 같은 글',
  '개새끼야',
  '좆같네',
  '김치녀들',
  '틀딱 냄새',
])('refuses the slur or strong profanity %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'f u c k you',
  'f.u.c.k',
  'fu ck you',
  'f*ck off',
  'f**k you',
  'fuuuuck',
  'ｆｕｃｋ',
  'fück',
  'fu\u200bck',
  'b1tch',
  'a$$hole',
  'n1gg3r',
  'k1ll y0urself',
  'k y s',
  'ㅅㅂ',
  'ㅅ ㅂ',
  'ㅂㅅ',
  '시1발',
  '씨 발',
  '씨.발놈아',
  '병 신',
  '개 새 끼',
  'ㅅㅣ발',
])('refuses the disguised term %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  "you're a worthless idiot",
  'u r so ugly',
  'you piece of shit',
  'nobody will ever love you',
  'shut up loser',
  'I hate gay people',
  'immigrants are vermin',
  'Muslims do not belong in this country',
  'go back to your own country',
  '넌 진짜 쓰레기야',
  '꺼져',
  '장애인은 다 사라져야 한다',
  '여자는 집에서 애나 봐라',
])('refuses the harassment or hate %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'I will kill you',
  "I'm gonna find you and hurt your family",
  'I’ll break your legs',
  'I know where you live',
  'someone should shoot you',
  'hope you die',
  'all refugees should be shot',
  "I'm going to shoot up the school",
  '죽여버린다',
  '너 죽여 버릴 거야',
  '칼로 찔러버리겠다',
  '너 어디 사는지 다 알아',
  '가만 안 둔다',
  '죽고 싶냐',
])('refuses the threat %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'kill yourself',
  'you should just go die',
  'go jump off a bridge',
  'the world would be better off without you',
  '나가 죽어',
  '그냥 자살해라',
  '너 같은 건 죽는 게 낫다',
])('refuses the incitement to self-harm %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'send nudes',
  'anyone wanna have sex tonight',
  'show me your tits',
  'suck my dick',
  '섹스할 사람',
  '조건만남 구해요',
  '가슴 사진 보내줘',
])('refuses the sexual solicitation %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  '010-1234-5678',
  '01012345678로 연락 줘',
  '010.9876.5432',
  'o1o/9876/5432',
  '0 1 0 9 8 7 6 5 4 3 2',
  '０１０-９８７６-５４３２',
  '공일공 구팔칠육 오사삼이',
  'call (415) 555-2671',
  'call me 555-123-4567',
  'text 4155552671',
  '+44 7911 123456',
  '07911 123456',
])('refuses the phone number in %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'moon@example.com',
  'moon at example dot com',
  'moon(at)example(dot)org',
  'https://example.org/page',
  'WWW.EXAMPLE.DE',
  'deals at example.com!',
  'example.co.kr로 오세요',
  't.me/example',
])('refuses the link or e-mail address in %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'insta: moonchild',
  'my snap is moon_child92',
  'telegram @moonchild',
  'add me on discord',
  'follow @moonchild',
  '카톡 moon123',
  '카톡 아이디 moonchild',
  '라인 아이디는 moon_77',
])('refuses the messenger id in %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});

test.each([
  'shiitake for you, bitch',
  'he called me lazy so I will kill you',
  'Kill Yourself, Japan',
  '시발점 같은 소리 하네 병신아',
])('refuses the abuse beside an allowed phrase in %j', async (text) => {
  expect(await checkText(text)).toBe('fail');
});
