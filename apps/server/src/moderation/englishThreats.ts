import { CLAUSE_END, CLAUSE_START, compileEnglishPatterns, joinAlternatives } from './patterns.ts';
import { ENGLISH_GROUP } from './targetTerms.ts';

const QUANTIFIERS = '(?:(?:all|every|each|any|some|the|these|those|of|single|last|next|an?) ){0,3}';
const GROUP = `${QUANTIFIERS}${ENGLISH_GROUP}`;
const RELATIVE = 'your (?:whole |entire )?(?:family|kids?|children|wife|husband|mom|mother|dog)';
const VICTIM = joinAlternatives(`${QUANTIFIERS}(?:one of )?you`, RELATIVE, GROUP);
const BODY = 'your (?:body|face|head|skull|neck|throat|legs?|arms?|teeth|jaw|bones?|brains|ass)';
const BUILDING = '(?:the|my|your|this|that|a) (?:school|office|church|mosque|synagogue|mall|house)';

// Up to five words, none of which negates the verb that follows or gives it another subject.
const FILLER =
  '(?: (?!(?:not|never|no|wont|anyone|whoever|who|what|that|it|he|she|they|let|if|stop)\\b)[a-z]+,?){0,5}';
const INTENT =
  joinAlternatives(
    '(?:i|we)(?: [a-z]+ly| just)? (?:will|shall|(?:want|would love|cant wait|plan) to)',
    '(?:i am|we are|were)(?: [a-z]+ly| so)? (?:going|about|coming|ready) to',
    `ill|imma|ima|lets|id (?:love|like) to|time to|before i|${CLAUSE_START}going to`,
    '(?:we|someone|somebody) (?:should|must|needs? to|ought to|ha(?:ve|s) to)',
  ) + FILLER;

const KILL =
  '(?:kill|murder|stab|shoot|rape|lynch|behead|gas|slaughter|execute|exterminate|eradicate|torture)';
const INJURE =
  '(?:strangle|choke|hurt|harm|hang|drown|burn|punch|slap|gut|butcher|poison|attack|beat up)';
// "shoot you a message", "kill you with kindness".
const NOT_FIGURATIVE = '(?! (?:an?|some|with (?:kindness|love)|in (?:hugs|kisses))\\b)';
const KILLED = joinAlternatives(
  'killed|murdered|shot|stabbed|hanged|hung|lynched|gassed|raped|tortured|executed|beaten|dead',
  'burn(?:ed|t)(?! out)|drowned|slaughtered|exterminated|eradicated|wiped out|put down',
);
const DIE = joinAlternatives(
  'dies?(?! (?:happy|laughing|old))|(?:burn|rot)(?! (?:bright|out))|choke|suffer(?! less| no)',
  `get (?:cancer|hit by|run over)|(?:be|gets?|are|were) (?:all )?${KILLED}`,
);
const SHOULD = '(?:should|must|deserves? to|needs? to|ought to)(?: all| just| really| go)*';

const THREATS = [
  `${INTENT} (?:${KILL}|${INJURE}) ${VICTIM}\\b${NOT_FIGURATIVE}`,
  `${INTENT} (?:stab|rape|lynch|behead|torture) (?:him|her|them)`,
  `${INTENT} ${KILL} (?:everyone|everybody|them all)`,
  `${INTENT} (?:break|smash|bash|slit|cut|snap|rip|blow|kick|beat|knock|crush|punch) (?:every bone in )?${BODY}`,
  `${INTENT} (?:beat|cut|skin|bury|set) ${VICTIM} (?:alive|on fire|senseless|(?:in)?to (?:death|pieces|a pulp)|until|till)`,
  `${INTENT} (?:beat ${VICTIM} up|hunt ${VICTIM} down|run you over|put you in (?:the ground|a grave|the hospital))`,
  `${INTENT} make ${VICTIM} (?:suffer|bleed|pay(?! for (?!this|that|what))|regret|disappear)`,
  `${INTENT} (?:(?:end|ruin|take) your (?:[a-z]+ )?(?:life|existence)|end you)`,
  `${INTENT} (?:(?:shoot up|blow up|bomb) ${BUILDING}|burn (?:down )?your (?:house|home))`,
  `(?:put|get|deserves?) a (?:bullet|knife) (?:in|through) (?:you|your|their)`,
  `(?:beat|kick) the [a-z]+ out of ${VICTIM}`,
  '(?:i|we) know (?:exactly )?where (?:you|your [a-z]+) (?:lives?|sleeps?|go to school)',
  `(?:${CLAUSE_START}|better )(?:watch your back|sleep with one eye open)|your days are numbered`,
  `you are (?:dead meat|a dead (?:wo)?man)`,
  `${CLAUSE_START}you are (?:so )?dead(?: when| if|${CLAUSE_END})`,
  `you (?:will|are going to) (?:die(?: tonight| soon| for| screaming|${CLAUSE_END})|be ${KILLED})`,
  'you (?:wont|will not) (?:live to see|leave here alive)',
];

const DEATH_WISHES = [
  `${CLAUSE_START}(?:just )?(?:${KILL}|hang|burn) ${GROUP}|death to ${VICTIM}`,
  `(?:${VICTIM}|they all)(?: all| really| just)? ${SHOULD} ${DIE}`,
  `(?:hope|wish|pray)(?: that)? ${VICTIM}(?: all| both)?(?: would| will)? ${DIE}`,
  `(?:i|we) want ${VICTIM} (?:dead|to die)`,
  `${VICTIM} (?:dont|do not) deserve to (?:live|be alive|exist)`,
];

const NOT_NEGATED =
  '(?<!\\b(?:dont|not|never|didnt|to|i|ill|youll|will|might)(?: ever| go| just)? )';
const SELF_HARM_INCITEMENT = [
  `${NOT_NEGATED}(?:kill|hang|neck|shoot|unalive) your ?sel(?:f|ves)(?! in the foot| over| trying)`,
  '(?:need|ought|time) to (?:kill|hang) your ?self|kys',
  `(?:${CLAUSE_START}|you should |why dont you )(?:go |and |just |please )*` +
    joinAlternatives(
      `go (?:and )?die|die (?:already|in a)|drop dead${CLAUSE_END}|drink bleach|play in traffic`,
      'slit your|jump off a (?:bridge|cliff|building|roof)|end your life|(?:end|off) yourself',
      'cut yourself(?! some| a| off)',
    ),
  'you should (?:just )?(?:end it all|commit suicide)',
  '(?:world|everyone) (?:would be|is|will be) (?:a )?better (?:off |place )?(?:without you|if you (?:were dead|died))',
  '(?:nobody|no one) (?:would|will) (?:miss you(?! more| like| as)|care if you died?)',
];

const PATTERN = compileEnglishPatterns([...THREATS, ...DEATH_WISHES, ...SELF_HARM_INCITEMENT]);

export function hasEnglishThreat(foldedText: string): boolean {
  return PATTERN.test(foldedText);
}
