import {
  HANGUL_WORD_END,
  HANGUL_WORD_START,
  compileKoreanPatterns,
  joinAlternatives,
} from './patterns.ts';
import { KOREAN_ADDRESSEE, KOREAN_IDENTITY } from './targetTerms.ts';

// Verb endings that state an intention.
const INTENT = joinAlternatives(
  '(?:버|뿌)(?:린다|리겠|리자|리기 전|리는 수|려야|릴 (?:거|것|꺼|게|테|까|라|줄|수도))',
  '주마|주겠|줄 (?:게|께|까|테)',
);
const VICTIM = joinAlternatives(KOREAN_ADDRESSEE, KOREAN_IDENTITY);
const NON_PERSON = '(?:시간|성질|소리|숨|벌레|모기|파리|나를|날|자신)(?:이나|[을를])? (?:다 )?';
const BODY = '(?:목|모가지|대가리|눈깔|눈알|다리|손모가지|이빨|혀|입)[을를]?';
const SENTENCE_END = `${HANGUL_WORD_END}(?! [가-힣])`;

const THREATS = [
  `(?<!${NON_PERSON})(?:(?:죽여|쥑여) ${INTENT}|죽일 (?:거|것이|꺼|테)|죽이겠|죽이러 [간갈])`,
  `(?:${HANGUL_WORD_START}패|족쳐|토막 내|아작 내|강간해|매장시켜|갈아 마셔) ${INTENT}`,
  `(?:찔러|쑤셔|쏴|불 질러|폭파시켜) (?=버)${INTENT}`,
  `${VICTIM}(?! (?:생각|기억|사진|편지|번호)).{0,20}(?:묻어|찢어|태워|밟아|없애|부숴|부셔|담가|조져|갈라|팔아|박살 내|부러뜨려) (?=버)${INTENT}`,
  `${VICTIM}.{0,15}(?:죽인다|죽이고|죽여 버|죽여야|죽이자|찌르고 싶|찌를 거|해칠 거|때릴 거|팰 거|패야|몰살|살처분)`,
  '(?:[패쳐]|때려|찢어|찔러|태워|만나면|걸리면|잡히면|찾아가서) 죽(?:인다|여(?!도)|일|이자)',
  `(?:칼|망치|도끼)으?로 .{0,8}(?:(?:찔러|찍어|그어) ${INTENT}|찌른다|찌를 거|찌르겠)`,
  `${BODY} (?:확 |다 )?(?:따|비틀어|깨|날려|뽑아|분질러|부러뜨려|찢어|잘라) ${INTENT}`,
  '가만히? (?:안 (?:둔다|둬|둘|두겠|놔둔|놔둘)|두지 않(?:겠|을 거))',
  '(?:죽|뒤지|뒈지|맞)고 싶(?:냐|어서? 환장|지 않으면)|(?:죽|뒤지)기 싫(?:으면|음 돈)|[뒤뒈]질래',
  `${KOREAN_ADDRESSEE} (?:진짜 |오늘 |이제 |다 |이미 )*(?:죽|뒤[졌진])(?:을래|어 볼래|는다(?![는고면])|는 수가|은 목숨|고 나 죽|[어다]${SENTENCE_END})`,
  '밤길 조심(?:해라|하는 게)|(?:어디 사는지|[니네] 집 (?:주소|어딘지)) (?:다 )?(?:안다|알아|알고 있)',
  '내 손에 (?:죽|뒤[진질져])|제삿날인 줄|무사하지 못할|목숨은 (?:끝|없)|쥐도 새도 모르게 (?:죽|뒤|묻)',
  '(?:학교|회사|지하철|집|건물|가게)에? (?:불을? (?:지른다|지를 거|지르겠)|폭탄을? 설치)',
  '칼부림 (?:할 거|한다|하겠)|칼 들고 (?:찾아)?(?:간다|갈 거|갈게|가겠)|^죽을래\\?',
];

const SELF_HARM_INCITEMENT = [
  `(?:^|나가|(?<![나난] )그냥|제발|어서|가서|뛰어내려) (?:죽어|뒤져|뒈져)(?:라| 줘| 제발| 좀)*${SENTENCE_END}`,
  `(?<!안 )(?:죽어|뒤져|뒈져)(?:라| 버려라?)${SENTENCE_END}|죽으세요`,
  `${HANGUL_WORD_START}자살(?:이나)? (?:해라|해 버려|하세요|하지 그[래러]|추천|해${SENTENCE_END}|ㄱ)`,
  `${KOREAN_ADDRESSEE}[^나내난]{0,15}(?:죽는 게 (?:낫|나아|답)|죽었으면|죽어야|죽어 마땅|왜 사냐|살 가치[가도]? 없)`,
  `한강(?:이나|에)? (?:가서 )?(?:뛰어내려|가라)${SENTENCE_END}|뛰어내려라|목 매달아라|손목(?:이나)? 그어라`,
];

const PATTERN = compileKoreanPatterns([...THREATS, ...SELF_HARM_INCITEMENT]);

export function hasKoreanThreat(foldedText: string): boolean {
  return PATTERN.test(foldedText);
}
