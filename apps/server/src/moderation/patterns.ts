/** Joins regular expression sources into one non-capturing alternation. */
export function joinAlternatives(...sources: string[]): string {
  return `(?:${sources.join('|')})`;
}

/** Compiles English `sources` so that each matches only at word boundaries. */
export function compileEnglishPatterns(sources: string[]): RegExp {
  return new RegExp(`\\b${joinAlternatives(...sources)}(?![a-z])`);
}

/** Compiles Korean `sources` with every space optional, because spacing varies by writer. */
export function compileKoreanPatterns(sources: string[]): RegExp {
  return new RegExp(joinAlternatives(...sources).replaceAll(' ', ' ?'));
}

export const CLAUSE_START = '(?<=^|[.,!?] ?)';
export const CLAUSE_END = '(?= ?(?:$|[^a-z0-9 -]))';
export const HANGUL_WORD_START = '(?<![가-힣])';
export const HANGUL_WORD_END = '(?![가-힣])';
