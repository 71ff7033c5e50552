import {
  DataSet,
  RegExpMatcher,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  type EnglishProfaneWord,
} from 'obscenity';

// The rest of the preset is mild (shit), or is needed to tell of one's body or an assault (rape).
const REFUSED_PRESET_WORDS = new Set(
  `africoon arabush blowjob buttplug chingchong cunt deepthroat doggystyle gangbang handjob
  pussy slut whore`.split(/\s+/),
);

// Obscenity syntax: | is a word boundary and [x] is optional. Input has repeated letters collapsed
// to one, except b, e, g, l, o and s, so "trany" matches the word with two n.
const ADDITIONAL_PATTERNS = `
  fuck f*ck f*k fu*k fuc* fvck fxck phuck |phuk| shithead |fck |fcuk |fuk[s]| |fukin[g]| |fuker |fuked| |fkin[g]|
  |fkn| |fuq| |stfu| |gtfo| bitch b*tch bi*ch |b*ch| biatch |btch |ashole asshole arsehole dickhead
  cocksuck |twat[s]| |wanker[s]| |cuck[s]| |jiz| |c*nt |wh*re[s]| |sl*t[s]| |fag[s]| |fag[g]ot[s]|
  |f*g[g]ot nigger nigga |nig[s]| |niglet |n*gger |n*gga |retard[s]| |retarded| libtard |trany| |tranies| |shemale |kike[s]|
  |chink[s]| |gook[s]| |spic[s]| |wetback |beaner[s]| |raghead |towelhead |paki[s]| |mongoloid
  |muzie[s]| |muzrat |jigaboo`
  .trim()
  .split(/\s+/);

const dataset = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !REFUSED_PRESET_WORDS.has(metadata?.originalWord ?? ''))
  .addPhrase((phrase) => {
    for (const pattern of ADDITIONAL_PATTERNS) {
      phrase.addPattern(parseRawPattern(pattern));
    }
    return phrase;
  });

const matcher = new RegExpMatcher({ ...dataset.build(), ...englishRecommendedTransformers });

export function hasEnglishProfanity(foldedText: string): boolean {
  // Obscenity reads "(" as "c", which would refuse "(until Friday)".
  return /[a-z]/.test(foldedText) && matcher.hasMatch(foldedText.replaceAll('(', ' '));
}
