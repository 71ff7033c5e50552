import { HANGUL_WORD_END, HANGUL_WORD_START, compileKoreanPatterns } from './patterns.ts';

// Lookarounds exclude syllables that belong to a neighboring word: 공시발표, 기존 나의, 급식 충분.
const PROFANITY = [
  '[시씨]이*발(?![표음매송견전생행])|씨빨(?![리래])',
  `${HANGUL_WORD_START}(?:[시씨]이*[팔벌뱔봘]|[쓰스]벌|[슈쉬싀쒸]발|씨[부바][랄럴]|씨바|ㅅ발|ㅆ발|시ㅂ|씨ㅂ)`,
  `${HANGUL_WORD_START}[시씨] 발 (?:놈|년|새끼)`,
  '[ㅅㅆ]ㅂ|[ㅅㅆ]ㅣ(?:발|ㅂㅏㄹ|바)|ㅂㅅ|ㅄ|ㅈㄹ|ㅈㄴ|ㅈ같|ㅈ까|ㅅㄲ|ㄴㄱㅁ|tlqkf|qudtls',
  '[병븅빙]신|븅[딱싄]|병[싄쉰ㅅ]|ㅂ신',
  `좆|좃[같까나도]|[존졷]같|${HANGUL_WORD_START}(?:조까|존나|존내|줫나|좇같|좇까)`,
  '(?<![지안날베찌번])개(?:[새색세섀쉐][끼기키꺄히]|색갸|[년놈]|자식|잡[년놈]|돼지)',
  `[지쥐]랄(?!까)|씹(?:새|년|놈|창|할|쌔|치|덕)|썅|쌍[년놈]|엠창|니미럴|(?<![이가] )닥쳐라?${HANGUL_WORD_END}`,
  '미친 (?:년(?![말도초])|새끼)|ㅗㅗ|엿(?:이나)? 먹어라?(?![가-힣]| [봤보본])|(?:이|저|그|같은) (?:새끼|년)[야아]|(?<!(?:내|우리) )새끼야|아가리 (?:닥|다물|털|찢)',
  `느금|느개비|(?:${HANGUL_WORD_START}[니느]|느그|너네) (?:[애에][미비])|[애에][미비] (?:뒤[진졌]|없[는냐])`,
];

const SLURS = [
  '(?:한남|맘|급식|틀딱|똥꼬|페미|일베|애비|이슬람|노인|연금)충(?![분전격동고족실만돌])',
  `김치[녀년]|된장[녀년]|보슬아치|메갈년|꼴페미|페미년|걸레 (?:같은 )?년|창[녀년]|화냥년|${HANGUL_WORD_START}한녀(?!석)`,
  '짱[깨꼴]|짱[개께]|쪽[바발빠][리이]|왜[놈년]|[떼되]놈|깜둥이|조센징|똥남아|개슬람|개독(?![감립서])',
  '틀딱(?! 맞)|호모 새끼|젠신병|전라디언|개쌍도|홍어 새끼|절라도|좌좀|좌빨|수꼴|대깨문|토착왜구',
  '피싸개|삼일한|보빨|보전깨|[보자]댕이|냄져|군무새|쿵쾅이|메퇘지|한남 (?:새끼|놈)|기레기',
  `${HANGUL_WORD_START}(?:저능아|정박아|흉자|한남들)`,
];

const KOREAN_TERMS = compileKoreanPatterns([...PROFANITY, ...SLURS]);

export function hasKoreanProfanity(foldedText: string): boolean {
  return KOREAN_TERMS.test(foldedText);
}
