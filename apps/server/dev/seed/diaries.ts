import { type DiaryEntry, MUSIC_URLS } from './seedLog.ts';
import type { SeedCode } from './travelers.ts';

const ENGLISH_ENTRIES: DiaryEntry[] = [
  {
    daysAgo: 0.03,
    text: 'Missed the tram and got the whole sunset instead.',
    visibility: 'public',
  },
  {
    daysAgo: 0.4,
    text: 'The man at the kiosk hums the same four notes every morning. Today I hummed the fifth.',
    visibility: 'public',
    observer: 'M2VD',
    likeCount: 6,
    comments: [
      ['M2VD', 'Did he notice?'],
      ['K7QM', 'He gave me the sixth.'],
      ['Q3NB', 'This made my whole evening.'],
    ],
  },
  { daysAgo: 1.2, text: 'Slept badly, but the oranges are very good this week.' },
  {
    daysAgo: 3,
    text: 'Walked to the river to think and forgot to.',
    visibility: 'friends',
    likeCount: 2,
    photo: ['sea', 'The moon above calm water'],
    comments: [['R4TX', 'Best kind of thinking.']],
  },
  {
    daysAgo: 4.1,
    text: 'Called Mum. We talked about nothing for an hour, and I needed all of it.',
  },
  {
    daysAgo: 7,
    text: 'Same old coat, with a coin in the pocket from another country.',
    visibility: 'public',
    observer: 'T6PJ',
    likeCount: 4,
  },
  {
    daysAgo: 11,
    text: 'I keep rehearsing a conversation that ended months ago. Tonight I let the other person have the last word, washed up, and opened the window. The street smelled of chestnuts. It turns out the evening was there the whole time.',
  },
  {
    daysAgo: 15.2,
    text: 'Cooked for six, and nobody looked at a phone.',
    visibility: 'friends',
    likeCount: 1,
  },
  { daysAgo: 19, text: 'This, twice, with the lights off.', musicUrl: MUSIC_URLS.gymnopedie },
  { daysAgo: 24.1, text: 'Bought the good olive oil. No occasion.' },
  { daysAgo: 29.53, text: 'Not sure about this city yet. The light is making its case.' },
  {
    daysAgo: 33,
    text: 'Understood a joke in Portuguese, eleven seconds late.',
    visibility: 'public',
    observer: 'E5YH',
    likeCount: 9,
  },
  { daysAgo: 38.2, text: 'Rain all day. Read half a book and the whole of a cereal box.' },
  {
    daysAgo: 44,
    text: 'The view from the new kitchen, if you lean.',
    photo: ['city', 'Buildings under a pink evening sky'],
  },
  { daysAgo: 51.1, text: 'Homesick for a place that I complained about constantly.' },
  { daysAgo: 59.06, text: 'Unpacked the last box. It was mostly cables.' },
  {
    daysAgo: 66,
    text: 'A neighbour left figs at my door. I have no idea which one.',
    visibility: 'public',
    observer: 'W8LC',
    likeCount: 5,
  },
  { daysAgo: 74.2, text: 'Every street here is uphill, including the way back.' },
  { daysAgo: 81, text: 'Ate dinner on the floor. The table arrives on Thursday.' },
  { daysAgo: 88.59, text: 'One suitcase, one key, and no idea.' },
  {
    daysAgo: 97,
    text: 'Said goodbye badly, so I will have to visit.',
    visibility: 'friends',
    likeCount: 2,
  },
  { daysAgo: 109.1, text: 'Gave the piano away. The wall looks surprised.' },
  { daysAgo: 118.12, text: 'Signed it before I could be sensible.' },
  { daysAgo: 131, text: 'What if I just went?' },
];

const KOREAN_ENTRIES: DiaryEntry[] = [
  { daysAgo: 0.08, text: '퇴근길 한강 위로 달빛이 길게 누워 있었다.', visibility: 'public' },
  {
    daysAgo: 0.6,
    text: '엘리베이터에서 아이가 손을 흔들어 줘서 하루가 풀렸다.',
    visibility: 'public',
    observer: 'L2XS',
    likeCount: 5,
    comments: [['L2XS', '읽는 저도 풀렸어요.']],
  },
  { daysAgo: 2, text: '미뤄 둔 치과 예약을 했다. 어른이 된 기분.' },
  {
    daysAgo: 4.2,
    text: '새벽에 오르길 잘했다. 다음엔 같이 가자.',
    visibility: 'friends',
    likeCount: 2,
    photo: ['mountains', '동틀 무렵의 보랏빛 능선'],
    comments: [['D4UR', '깨워 주면 갈게.']],
  },
  { daysAgo: 6, text: '엄마 김치가 도착했다. 냉장고가 든든하다.' },
  { daysAgo: 12.1, text: '불 끄고 이 곡만 들었다.', musicUrl: MUSIC_URLS.nocturne },
  {
    daysAgo: 18,
    text: '괜찮다고 말하고 나니 정말 조금 괜찮아졌다.',
    visibility: 'public',
    observer: 'Y9CF',
    likeCount: 7,
  },
  { daysAgo: 23.2, text: '회의 내내 창밖 구름만 기억난다.' },
  { daysAgo: 29.53, text: '옥상에서 달을 봤다. 오늘은 그걸로 됐다.' },
  { daysAgo: 37, text: '작년 코트 주머니에서 영화표 두 장이 나왔다.' },
  {
    daysAgo: 48.1,
    text: '죽은 줄 알았던 화분에 새잎이 났다.',
    visibility: 'friends',
    likeCount: 1,
  },
  { daysAgo: 59.06, text: '서두르지 않아도 된다는 말을 나에게 해 줬다.' },
  { daysAgo: 72, text: '오랜만에 달리기. 숨은 찼고 머리는 조용했다.' },
  { daysAgo: 88.59, text: '첫 출근. 구두가 아직 내 편이 아니다.' },
  { daysAgo: 103.2, text: '한 줄이면 쓸 수 있을 것 같아서 시작한다.' },
];

export const DIARIES: { author: SeedCode; entries: DiaryEntry[] }[] = [
  { author: 'K7QM', entries: ENGLISH_ENTRIES },
  { author: 'H3WN', entries: KOREAN_ENTRIES },
  {
    author: 'R4TX',
    entries: [
      { daysAgo: 5, text: 'Interview done. Said "absolutely" nine times.' },
      { daysAgo: 16, text: 'Sent the application and went for a very long walk.' },
    ],
  },
];
