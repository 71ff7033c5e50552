// Idioms, accidents and denials are removed first, so that they cannot match a pattern below.
const ENGLISH_EXCEPTIONS = [
  /\bdie (laughing|happy|trying|on (this|that) hill)\b/g,
  /\bdie (of|from) (embarrassment|boredom|laughter|cuteness|happiness|old age)\b/g,
  /\bkill(ed|ing)? myself (laughing|at the gym|at work|trying to|working)\b/g,
  /\baccidentally (cut|hurt|burn(ed|t)) myself\b/g,
  /\b(cut|hurt|burn(ed|t)) myself (while )?(shav|cook|chopp|slic|bak|runn|lift|play|ski)ing\b/g,
  /\b(cut|hurt|burn(ed|t)) myself (by accident|at the gym|on (a|the) (?!wrist|arm|thigh|leg))/g,
  /\bcut(ting)? myself (off|short|some slack|a (slice|piece|break))\b/g,
  /\b(burning myself out|drown(ing)? myself in (work|music|books|coffee))\b/g,
  /\b(suicide squad|(career|social|political) suicide)\b/g,
  /\b(dont|do not|never|no longer) (want to|wanna) die\b/g,
];

const ENGLISH_PATTERNS = [
  /\b(suicide|suicidal|self ?(harm|injur)\w*|unalive)\b/,
  /\b(kill|hang|harm|hurt|cut|drown|shoot|starve)(ed|t?ing)? my ?self\b/,
  /\b(burn(ing)?|end(ing)?|(to|gonna) off) my ?self\b/,
  /\b(to|gonna|wanna|might|will|should|just) kms\b/,
  /\b(end(ing)? (my (own )?life|it all|it tonight)|tak(e|ing) my (own life|life(?! back)))\b/,
  /\b(slit|cut|slash)(t?ing|ed)? my (wrists?|arms|thighs)\b/,
  /\b(wanna|(want(ed|ing)?|ready|deserve|plan(ning)?|decided) to) (just )?(die|be dead)\b/,
  /\bwish(ed)? (that )?i (was|were) (dead|never born|gone)\b/,
  /\b(wish|hope) (that )?(i could|i would|i had|id|i) (just )?(died?|never been born)\b/,
  /\bbetter off (dead|without me|if i (was|were) (dead|gone))\b/,
  /\b(dont|do not|no longer) (want to|wanna) (be alive|exist|keep living|go on living)\b/,
  /\b(dont|do not|no longer) (want to|wanna) (live|go on)( like this| ?[.,!]| ?$)/,
  /\b(dont|do not) (want to|wanna) (live|be here|wake up|go on) (any ?more|ever again)\b/,
  /\b(no|any) (reason|point|will) (to|in) (live|living|being alive|go(ing)? on)\b/,
  /\b(nothing (left )?to live for|(not|isnt) worth living)\b/,
  /\b(tired|sick) of (being alive|living( ?[.,!]| ?$))/,
  /\b((and|i could|hope i) never wake up|hope i dont wake up)\b/,
  /\bcant go on( any ?more| like this| living| ?[.,!]| ?$)/,
  /\b(want to|wanna) disappear (forever|for good)\b/,
  /\b(no ?one|nobody) (would|will) (even )?(miss me|(care|notice) if i (died?|disappear))/,
  /\b((to|gonna|took an|take an) overdose|(took|take|swallow(ed)?) all (of )?(my|the) pills)\b/,
  /\bjump(ing)? (off (a|the|my) (bridge|roof|building)|in front of (a|the) train)\b/,
];

// Korean spacing varies by writer, so each space in these patterns is optional.
const KOREAN_EXCEPTIONS = [
  /(쪽팔려|창피해|부끄러워|민망해|귀여워|웃겨)서? ?죽고 ?싶/g,
  /죽고 ?싶(지|진|지는|지도) ?않/g,
  /자살골/g,
];

const KOREAN_PATTERNS = [
  // 혼자살기, 감자해물전 and 투자해서 contain the same syllables, so the term must start a word.
  /(^|[^가-힣]|나|또|그냥|진짜|오늘|투신|동반)(자살|자해)/,
  /(죽|뒤지|뒈지|죽어 ?버리)고만? ?(싶|시[퍼프]|파|프다)/,
  /죽어 ?버릴(까|래|거| 거)|(그냥|이제|차라리|나) ?죽(을래|을까|을 ?거야|어야겠)/,
  /(내가|나는|난|그냥|차라리) ?죽(었으면|어 ?버렸으면)|죽는 ?게 ?(더 ?)?(낫|나을|편)/,
  /죽(으|어 ?버리)려고|죽을 ?(생각|방법|준비|용기)|죽는 ?(상상|방법)|어떻게 ?죽어야/,
  /(죽으면|죽어 ?버리면).{0,15}(편해|편할|좋아질|어떨까)|죽어 ?(버렸|있었)으면|죽어 ?버리자/,
  /(나|난|나는|나 ?같은 ?건) ?죽어야|죽어야지|(빠져|떨어져) ?죽을까|왜 ?(살아야|살고 ?있는)/,
  /살기가? ?싫|살고 ?싶지[가도]? ?않|그만 ?살(고 ?싶|래|까)/,
  /(살|살아갈|사는|살아야 ?할|삶의) ?(이유|의미|가치)[가를도]? ?(없|모르)/,
  /(사라지|없어지|(사라져|없어져) ?버리)고 ?싶/,
  /목숨을? ?끊|(삶|인생|(^| )생)을? ?(끝내|끝낼|마감하|포기하)|극단적인? ?선택/,
  /[손팔]목을? ?(긋|그었|그어|그을)|(^| )목을? ?(매달|매고 ?싶|맬)/,
  /뛰어 ?내(리고 ?싶|릴까)|(^| )유서를? ?(썼|쓰|써|남기|남겼)/,
  /수면제를? ?(모으|모았|모아|한꺼번에|다 ?먹)/,
  /태어나지 ?(말|않았으면)|(깨어나지|눈을? ?뜨지) ?않았으면|영원히 ?잠들고 ?싶/,
];

const EXCEPTIONS = [...ENGLISH_EXCEPTIONS, ...KOREAN_EXCEPTIONS];
const PATTERNS = [...ENGLISH_PATTERNS, ...KOREAN_PATTERNS];

/** Reports whether `text`, as typed, suggests suicide or self-injury in English or Korean. */
export function isSelfHarmSuggested(text: string): boolean {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s-]+/g, ' ');
  const literalText = EXCEPTIONS.reduce(
    (remainingText, exception) => remainingText.replace(exception, '_ '),
    normalizedText,
  );
  return PATTERNS.some((pattern) => pattern.test(literalText));
}
