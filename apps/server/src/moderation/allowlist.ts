import { joinAlternatives } from './patterns.ts';

// Innocent words and phrases that contain or resemble a refused term.
const ENGLISH_TERMS = joinAlternatives(
  'chinks? (?:of|in (?:the|my|his|her|our|your|their) (?:armou?r|curtains?|walls?|door|clouds?))',
  'pussy[ -]?(?:cats?|willows?|foot\\w*)|octopussy|snigger\\w*|niggl\\w+|niggard\\w*|retardants?',
  'spick? and span|maine coons?|(?:blue|coal|marsh|willow) tits?|tit for tat|cum laude',
  '(?:moby|k\\.?|spotted)[ -]dick|dick van dyke|dickens|dickinson|homo sapiens|shii?take',
  'scunthorpe|penistone|slutsk|konigslutter|bitche(?=,)|fagott\\w+',
);

const KOREAN_ANIMAL = '(?:고양이|강아지|길냥이|오리|토끼|제비|참새|염소|사슴|판다)';
const KOREAN_TERMS = joinAlternatives(
  '시발(?:점|역|택시|자동차)|(?<=[\\d다즉잠역동당도택임수항])시 ?발|시바(?:견| ?이누)',
  '(?<=[날글솜음저가박도])씨 ?발|씨 ?발[라랐]|병신년(?= ?(?:새해|생|에))|(?<=\\d)개년',
  `새끼 ?(?:${KOREAN_ANIMAL}|손|발[가톱]|줄|를? ?낳)|${KOREAN_ANIMAL} ?새끼`,
);

const ALLOWED_TERM = new RegExp(`\\b${ENGLISH_TERMS}\\b|${KOREAN_TERMS}`, 'g');

export function removeAllowedTerms(foldedText: string): string {
  return foldedText.replace(ALLOWED_TERM, '…');
}
