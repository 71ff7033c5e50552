const LETTERS_BY_SYMBOL: Readonly<Record<string, string>> = {
  '0': 'o',
  '1': 'i',
  '!': 'i',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  '5': 's',
  $: 's',
};

const EXPANDED_WORDS: Readonly<Record<string, string>> = {
  u: 'you',
  ur: 'your',
  urself: 'yourself',
  youre: 'you are',
  'u r': 'you are',
  im: 'i am',
  gonna: 'going to',
  wanna: 'want to',
};

const ABBREVIATION = new RegExp(`\\b(${Object.keys(EXPANDED_WORDS).join('|')})\\b`, 'g');
const SYMBOL_INSIDE_WORD = /(?<=[a-z][01345]?)[01345!@$](?=[01345]?[a-z])/g;
const SPACED_LATIN_LETTERS = /\b(?!u r |r a )[a-z](?:[ .*_-]{1,3}[a-z]\b){2,}/g;
// A run starts only at a one-syllable word, so 10시 발표 and 다시,발걸음 are left alone.
const SPACED_HANGUL = /(?<![가-힣ㄱ-ㅣ\d])[가-힣ㄱ-ㅣ](?: [가-힣ㄱ-ㅣ](?![가-힣ㄱ-ㅣ]))+/g;
const PUNCTUATED_HANGUL = /(?<![가-힣ㄱ-ㅣ\d])[가-힣ㄱ-ㅣ](?:[\d.,*_~!@#^/ㅡ-]{1,4}[가-힣ㄱ-ㅎ])+/g;

function removeSeparators(text: string): string {
  return text.replace(/\P{L}|ㅡ/gu, '');
}

/** Lowercases `text`, resolves full-width and styled forms, and removes invisible characters. */
export function foldCharacters(text: string): string {
  // NFKC would turn standalone jamo such as ㅅㅂ into conjoining jamo, which no pattern contains.
  return text
    .replace(/[^ㄱ-ㅣ]+/g, (run) => run.normalize('NFKC'))
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

/** Also undoes accents, apostrophes, leetspeak, letter spacing and chat abbreviations. */
export function foldText(text: string): string {
  return foldCharacters(text)
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD'))
    .replace(/[\u0300-\u036f]|['‘’`]/g, '')
    .replace(SYMBOL_INSIDE_WORD, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? symbol)
    .replace(SPACED_LATIN_LETTERS, removeSeparators)
    .replace(SPACED_HANGUL, removeSeparators)
    .replace(PUNCTUATED_HANGUL, removeSeparators)
    .replace(ABBREVIATION, (word) => EXPANDED_WORDS[word] ?? word);
}
