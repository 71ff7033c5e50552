/** Joins regular expression sources into one non-capturing alternation. */
export function joinAlternatives(...sources: string[]): string {
  return `(?:${sources.join('|')})`;
}

/** Compiles English `sources` so that each matches only at word boundaries. */
export function compileEnglishPatterns(sources: string[]): RegExp[] {
  // One alternation of all of them would be too large for V8 to optimize.
  return sources.map((source) => new RegExp(`\\b(?:${source})(?![a-z])`));
}

/** Compiles Korean `sources` with every space optional, because spacing varies by writer. */
export function compileKoreanPatterns(sources: string[]): RegExp {
  return new RegExp(joinAlternatives(...sources).replaceAll(' ', ' ?'));
}

export const CLAUSE_START = '(?<=^|[.,!?] ?)';
export const CLAUSE_END = '(?= ?(?:$|[^a-z0-9 -]))';
export const HANGUL_WORD_START = '(?<![가-힣])';
export const HANGUL_WORD_END = '(?![가-힣])';
// Excludes consolation and counter-speech: "don't think you are worthless".
export const ASSERTED =
  '(?<!\\b(?:no|not|dont|doesnt|never|nobody|(?<!off )if(?! only)|who|feel|says?|said|saying|tells?|told)\\b[^.,!?]{0,35})';
