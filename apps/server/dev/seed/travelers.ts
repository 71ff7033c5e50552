import type { Language, Planet } from '@moonline/domain';

export interface SeedTraveler {
  language: Language;
  region: string;
  utcOffsetMinutes: number;
  nickname?: string;
  planet?: Extract<Planet, 'mars'>;
}

export const SEED_TRAVELERS = {
  K7QM: {
    language: 'en',
    region: 'Lisbon, Portugal',
    utcOffsetMinutes: 0,
    nickname: 'Night owl',
    planet: 'mars',
  },
  H3WN: {
    language: 'ko',
    region: '서울, 대한민국',
    utcOffsetMinutes: 540,
    nickname: '달무리',
    planet: 'mars',
  },
  R4TX: { language: 'en', region: 'Glasgow, United Kingdom', utcOffsetMinutes: 0 },
  B9ZE: { language: 'en', region: 'Halifax, Canada', utcOffsetMinutes: -240 },
  M2VD: { language: 'en', region: 'Tromsø, Norway', utcOffsetMinutes: 60 },
  W8LC: { language: 'en', region: 'Wellington, New Zealand', utcOffsetMinutes: 780 },
  T6PJ: { language: 'en', region: 'Nairobi, Kenya', utcOffsetMinutes: 180 },
  E5YH: { language: 'en', region: 'Portland, United States', utcOffsetMinutes: -480 },
  Q3NB: { language: 'en', region: 'Pune, India', utcOffsetMinutes: 330 },
  V7GA: { language: 'en', region: 'Unknown', utcOffsetMinutes: 0 },
  D4UR: { language: 'ko', region: '부산, 대한민국', utcOffsetMinutes: 540 },
  Y9CF: { language: 'ko', region: '제주, 대한민국', utcOffsetMinutes: 540 },
  L2XS: { language: 'ko', region: '전주, 대한민국', utcOffsetMinutes: 540 },
} satisfies Record<string, SeedTraveler>;

export type SeedCode = keyof typeof SEED_TRAVELERS;

export const TEST_LOGINS: { code: SeedCode; recoveryCode: string; description: string }[] = [
  {
    code: 'K7QM',
    recoveryCode: '9XTD-4HPA-W2NE-6RKB',
    description: 'English; months of logs, friends and a pending request',
  },
  {
    code: 'H3WN',
    recoveryCode: '5MQC-8VJZ-T3LG-7YUD',
    description: 'Korean; months of logs, friends and a pending request',
  },
  {
    code: 'R4TX',
    recoveryCode: '2FWH-6BSN-K9EA-4PXR',
    description: 'English; a friend of K7QM, ready to launch from Earth',
  },
];

export const SEED_FRIENDSHIPS: { requester: SeedCode; addressee: SeedCode; isAccepted: boolean }[] =
  [
    { requester: 'K7QM', addressee: 'R4TX', isAccepted: true },
    { requester: 'B9ZE', addressee: 'K7QM', isAccepted: true },
    { requester: 'W8LC', addressee: 'K7QM', isAccepted: false },
    { requester: 'H3WN', addressee: 'D4UR', isAccepted: true },
    { requester: 'Y9CF', addressee: 'H3WN', isAccepted: true },
    { requester: 'L2XS', addressee: 'H3WN', isAccepted: false },
  ];
