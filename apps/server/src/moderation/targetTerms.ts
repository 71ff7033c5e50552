import { HANGUL_WORD_START, joinAlternatives } from './patterns.ts';

// Regular expression sources for the people that abuse is aimed at. None is abusive by itself.

const ENGLISH_IDENTITY_ADJECTIVE = joinAlternatives(
  'black|white|brown|asian|african|arab|mexican|latin[oax]|hispanic|indian|chinese|korean|japanese',
  'pakistani|muslim|islamic|jewish|christian|catholic|hindu|sikh|buddhist|atheist|foreign',
  'gay|lesbian|bisexual|homosexual|queer|lgbtq?|trans|transgender|non-?binary|female|male',
  'disabled|autistic|deaf|immigrant|migrant|refugee',
);

export const ENGLISH_GROUP = joinAlternatives(
  `${ENGLISH_IDENTITY_ADJECTIVE} (?:people|persons?|folks?|m[ae]n|wom[ae]n|guys?|girls?|kids?)`,
  `(?!browns)${ENGLISH_IDENTITY_ADJECTIVE}s`,
  'wom[ae]n|men|jews?|foreigners?|muslim|immigrant|refugee',
);

export const ENGLISH_IDENTITY = joinAlternatives(ENGLISH_GROUP, ENGLISH_IDENTITY_ADJECTIVE);

export const KOREAN_IDENTITY = joinAlternatives(
  `여자|여성|남자|남성|${HANGUL_WORD_START}게이(?![트머밍지])|레즈비언|동성애자?|양성애자?|성소수자`,
  '트랜스젠더|퀴어|장애인|노인|흑인|백인|외국인|이주민|난민|탈북[자민]|조선족|중국인|일본인|한국인',
  '동남아|무슬림|이슬람|기독교인?|유대인|전라도|경상도|페미니스트',
);

export const KOREAN_ADDRESSEE =
  `${HANGUL_WORD_START}(?:너희|너네|니네|니들|당신|네놈|너|넌|널|니|네가)` +
  '(?:[는를도가은을이]|부터|까지|같은|따위)?(?![가-힣])';
