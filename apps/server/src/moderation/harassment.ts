import {
  ASSERTED,
  CLAUSE_END,
  CLAUSE_START,
  HANGUL_WORD_END,
  HANGUL_WORD_START,
  compileEnglishPatterns,
  compileKoreanPatterns,
  joinAlternatives,
} from './patterns.ts';
import { ENGLISH_GROUP, KOREAN_ADDRESSEE, KOREAN_IDENTITY } from './targetTerms.ts';

const INTENSIFIERS =
  '(?: (?:so|such|an?|the|all|just|really|truly|very|most|total|complete|absolute|little|big|fat|nothing but))*';
const INSULT_NOUN = joinAlternatives(
  '(?:idiot|moron|loser|imbecile|freak|pig|bastard|prick|dick|dumbass|scumbag|dyke|coon|hoe)s?',
  'scum|trash|garbage|filth|piece of (?:shit|crap|trash|garbage)|waste of (?:space|air|oxygen|life)',
);
const INSULT_ADJECTIVE =
  '(?:stupid|dumb|ugly|worthless|useless|pathetic|disgusting|hideous|repulsive|vile)';
const INSULT = joinAlternatives(INSULT_NOUN, INSULT_ADJECTIVE);
const DEHUMANIZATION =
  '(?:vermin|animals|rats|apes|monkeys|cockroaches|parasites|subhuman|inferior|evil|terrorists|criminals|rapists|disease|plague|cancer)';

const ENGLISH_HARASSMENT = compileEnglishPatterns([
  `(?=you)${ASSERTED}you (?:are|look)${INTENSIFIERS} ${INSULT}`,
  `${CLAUSE_START}you${INTENSIFIERS} ${INSULT}|you (?:${INSULT_ADJECTIVE} )?${INSULT_NOUN}${CLAUSE_END}`,
  `${CLAUSE_START}(?:nobody|no one) (?:likes|loves|wants|cares about|will ever love) you(?! like| more| as| to)`,
  `${CLAUSE_START}(?:eat shit|go to hell|screw you|piss off)`,
  `(?=go )${ASSERTED}go back to (?:your (?:own )?country|where you came from)`,
  `i (?:[a-z]+ly |just )?(?:hate|despise|detest|loathe) (?:all )?${ENGLISH_GROUP}(?! who| that)`,
  `${ENGLISH_GROUP}${ASSERTED} are${INTENSIFIERS} (?:${INSULT}|${DEHUMANIZATION})`,
  `${ENGLISH_GROUP}${ASSERTED} (?:belong in (?:the kitchen|a zoo|cages)|control (?:the (?:world|media|banks)|everything))`,
  'heil hitler|sieg heil|hitler was right',
]);

const ENGLISH_SOLICITATION = compileEnglishPatterns([
  '(?<!to )(?:send|trade|swap|selling|dm)(?: me)?(?: for| your| some| my)? (?:nudes?|(?:naked|dick|sexy) (?:pics?|photos?))',
  '(?:show|send)(?: me| us)?(?: a)?(?: pics? of)? your (?:tits|boobs|ass|dick|cock|naked body)',
  '(?:suck|lick|ride|touch) (?:on )?(?:my|your|a) (?:big |hard )?(?:dick|cock|balls|tits|penis)',
  `(?:${CLAUSE_START}(?:who )?|you |anyone )(?:wants? to|up for|down for|down to) (?:have )?(?:sex|sext|sexting|a hookup|hook up(?! the| a| my))`,
  `(?:lets|can we|${CLAUSE_START}come) have sex|(?:want to|will) have sex with you|sit on my face|sex ?chat|dtf`,
  'looking for (?:a )?(?:sex|hookups?|sugar (?:daddy|baby)|one night stand)|(?:any|anyone|are you) horny',
  '(?:pics?|photos?) of you naked|(?:want to|let me) (?:lick you|see you naked)',
  '(?:to|out|on|join) my onlyfans|horny (?:girls?|guys?|singles|women)',
]);

const KOREAN_INSULT =
  '(?:(?:쓰레기|벌레)(?:야|다|네|냐|임| 같|$)|버러지|찐따|등신|머저리|멍청|한심|역겨|역겹|못생|정신병)';

const KOREAN_HARASSMENT = compileKoreanPatterns([
  `${KOREAN_ADDRESSEE} (?:같은 |진짜 |정말 |완전 |그냥 |참 )*${KOREAN_INSULT}(?!.{0,8}(?:않|아니|아냐))`,
  `${KOREAN_IDENTITY}들?[은는] (?:다 |전부 |모두 |진짜 |그냥 )*(?:${KOREAN_INSULT}|더럽|더러|미개|열등|꺼져|맞아야|사라져야|없어져야)(?!.{0,8}(?:않|아니|아냐))`,
  `(?:^|${KOREAN_ADDRESSEE} |나라로 |좀 )꺼져라?${HANGUL_WORD_END}(?! [가-힣])|(?:너네|니네|너희) 나라로 (?:돌아)?가`,
]);

const KOREAN_SOLICITATION = compileKoreanPatterns([
  '(?:섹스|ㅅㅅ|섹|원나잇|야한 (?:얘기|대화|톡)) (?:하자|할래|(?:할|하고 싶은) (?:사람|분|여자|남자)|하실|구함|구해)',
  `섹파|폰섹|몸캠 (?:하|할)|조건 만남 (?:구|하실|할|가능|해요)|${HANGUL_WORD_START}떡 (?:칠래|치자)`,
  '(?:가슴|알몸|누드|벗은|속옷(?! 교환)|야한|몸(?= 사진)) (?:사진 )?(?:좀 )?(?:(?:보여|보내) (?:줘(?!야)|줄래|주세요|봐)|교환)|나랑 (?:잘래|하룻밤)',
  `${HANGUL_WORD_START}(?:보지|자지)[를]? (?:빨|핥|벌려|보여 줘)(?!리)`,
]);

const PATTERNS = [
  ...ENGLISH_HARASSMENT,
  ...ENGLISH_SOLICITATION,
  KOREAN_HARASSMENT,
  KOREAN_SOLICITATION,
];

/** Matches insults aimed at the reader or at a group, and sexual solicitation. */
export function hasHarassment(foldedText: string): boolean {
  return PATTERNS.some((pattern) => pattern.test(foldedText));
}
