import { MUSIC_URLS, type SeedLog } from './seedLog.ts';

/** The feed of the phase in which the seed runs, newest first. */
export const RECENT_LOGS: SeedLog[] = [
  {
    author: 'E5YH',
    text: 'The baker had my order bagged before I reached the counter. I think I live here now.',
    observer: 'K7QM',
    likeCount: 9,
    savedBy: 'K7QM',
    comments: [
      ['W8LC', 'Mine took three years. I nearly cried into the sourdough.'],
      ['T6PJ', 'Welcome home, then.'],
      ['E5YH', 'Thank you. Going back tomorrow, obviously.'],
    ],
  },
  { author: 'W8LC', text: 'Wind all day. Even the gulls gave up and walked.' },
  {
    author: 'R4TX',
    text: 'Got the job. Told the dog first, and he took it well.',
    visibility: 'friends',
    likeCount: 1,
    comments: [['K7QM', 'I knew it. Dinner is on you.']],
  },
  {
    author: 'D4UR',
    text: '막차 창문에 기대 졸았는데, 달이 집 앞까지 따라와 있었다.',
    observer: 'H3WN',
    likeCount: 7,
    savedBy: 'H3WN',
    comments: [
      ['Y9CF', '오늘도 수고 많았어요.'],
      ['D4UR', '고마워요. 덕분에 푹 자겠어요.'],
    ],
  },
  { author: 'T6PJ', text: 'The power went out and the whole street came outside to talk.' },
  {
    author: 'M2VD',
    text: 'Took the bins out in my slippers and the sky was doing this.',
    observer: 'Q3NB',
    likeCount: 11,
    photo: ['aurora', 'A green aurora above dark hills'],
    comments: [['B9ZE', 'I would take the bins out every hour.']],
  },
  {
    author: 'Y9CF',
    text: '귤 한 상자 보냈어. 못생긴 게 더 다니까 그것부터 먹어.',
    visibility: 'friends',
    likeCount: 1,
  },
  { author: 'L2XS', text: '할머니 글씨가 적힌 반찬통을 아직 못 버리겠다.' },
  {
    author: 'Q3NB',
    text: 'Someone upstairs is learning this piece. Tonight they got past the hard part.',
    observer: 'M2VD',
    likeCount: 5,
    musicUrl: MUSIC_URLS.clairDeLune,
  },
  {
    author: 'B9ZE',
    text: 'Soup on the stove and the spare bed made, in case anyone needs either.',
    visibility: 'friends',
  },
  { author: 'V7GA', text: 'I said no to something today and nothing fell down.' },
  {
    author: 'Y9CF',
    text: '파도 소리를 듣다가 하려던 걱정을 잊어버렸다.',
    observer: 'L2XS',
    likeCount: 6,
    photo: ['sea', '달빛이 비치는 밤바다'],
  },
  {
    author: 'B9ZE',
    text: 'Dad signs his texts with his full name. I hope he never stops.',
    observer: 'K7QM',
    likeCount: 8,
  },
  { author: 'M2VD', text: 'Four hours of blue light, and I spent one of them just looking.' },
  { author: 'D4UR', text: '시장 국숫집 이모가 말없이 달걀을 하나 더 얹어 주셨다.' },
];
