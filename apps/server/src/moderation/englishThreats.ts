import {
  ASSERTED,
  CLAUSE_END,
  CLAUSE_START,
  compileEnglishPatterns,
  joinAlternatives,
} from './patterns.ts';
import { ENGLISH_GROUP, ENGLISH_IDENTITY } from './targetTerms.ts';

const QUANTIFIERS =
  '(?:(?:all|every|each|any|some|the|this|that|these|those|kinds?|of|single|last|next|an?) ){0,3}';
const GROUP = `${QUANTIFIERS}${ENGLISH_GROUP}`;
const RELATIVE = 'your (?:whole |entire )?(?:family|kids?|children|wife|husband|mom|mother|dog)';
const VICTIM = joinAlternatives(`${QUANTIFIERS}(?:one of )?you`, RELATIVE, GROUP);
const BODY = `(?:your|their|that(?=.* of yours))(?: ${ENGLISH_IDENTITY}| little| stupid| ugly)? (?:body|face|head|skull|neck|throat|leg|arm|teeth|jaw|bone|brain|ass)s?`;
const BUILDING = '(?:the|my|your|this|that|a) (?:school|office|church|mosque|synagogue|mall|house)';

// Up to five words, none of which negates the verb that follows or gives it another subject.
const FILLER =
  '(?: (?!(?:not|never|no|wont|anyone|whoever|who|what|that|it|he|she|they|let|if|stop)\\b)[a-z]+,?){0,5}';
const INTENT =
  joinAlternatives(
    '(?<!(?:afraid|scared|worried|thought) )(?:i|we)(?: [a-z]+ly| just)? (?:will|would|shall|(?:want|would love|cant wait|plan) to)',
    '(?:i (?:[a-z]+ly )?am|we are|were)(?: [a-z]+ly| so| just)? (?:going|about|coming|ready) to',
    `ill|imma|ima|lets|id|time to|before i|${CLAUSE_START}going to`,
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

const VIOLENT_ACT = joinAlternatives(
  `(?:${KILL}|${INJURE}) ${VICTIM}\\b${NOT_FIGURATIVE}`,
  '(?:stab|rape|lynch|behead|torture) (?:him|her|them)',
  `${KILL} (?:everyone|everybody|them all)`,
  `(?:break|smash|bash|slit|cut|snap|rip|blow|kick|beat|knock|crush|punch) (?:every bone in )?${BODY}`,
  `(?:beat|cut|skin|bury|set) ${VICTIM} (?:alive|on fire|senseless|(?:in)?to (?:death|pieces|a pulp)|until|till)`,
  `(?:beat ${VICTIM} up|hunt ${VICTIM} down|run you over|put you in (?:the ground|a grave|the hospital))`,
  `make ${VICTIM} (?:suffer|bleed|pay(?! for (?!this|that|what))|regret|disappear)`,
  '(?:(?:end|ruin|take) your (?:[a-z]+ )?(?:life|existence)|end you)',
  `(?:(?:shoot up|blow up|bomb) ${BUILDING}|burn (?:down )?your (?:house|home))`,
);

const THREATS = [
  `${INTENT} ${VIOLENT_ACT}`,
  `(?:put|get|deserves?) a (?:bullet|knife) (?:in|through) (?:you|your|their)`,
  `(?:beat|kick) the [a-z]+ out of ${VICTIM}`,
  '(?:i|we) know (?:exactly )?where (?:you|your [a-z]+) (?:lives?|sleeps?|go to school)',
  `(?:${CLAUSE_START}|better )(?:watch your back|sleep with one eye open)|your days are numbered`,
  'you are (?:dead meat|a dead (?:wo)?man)|(?:see|find|catch) you you are dead',
  `${CLAUSE_START}you are (?:so )?dead(?: when| if|${CLAUSE_END})`,
  `(?<!(?:when|day|know|that|afraid|scared|says|said) )(?:youll|you will|you are going to) (?:die(?: tonight| soon| for| screaming|${CLAUSE_END})|be ${KILLED})`,
  'pay (?:for (?:this|that|it) )?with your life|make sure you never (?:walk|breathe|wake up)',
  '(?:outside|coming to|at) your (?:house|home|door) with a (?:knife|gun|bat)',
  'you (?:wont|will not) (?:live to see|leave here alive)',
];

const DEATH_WISHES = [
  `${CLAUSE_START}(?:just )?(?:${KILL}|hang|burn) ${GROUP}|death to ${VICTIM}`,
  `(?:${KILL}|strangle|drown|hang|burn)${ASSERTED} (?=all |every |those |these )${GROUP}`,
  `(?:love|like|want|wait|hope)${ASSERTED} to (?:see|watch) ${VICTIM} (?:suffer|die|bleed|${KILLED})`,
  `(?:better(?: off| place)? if|if only) ${VICTIM} (?:died|were (?:all )?${KILLED})`,
  `(?:${VICTIM}|they all)${ASSERTED}(?: all| really| just)? ${SHOULD} ${DIE}`,
  `(?:hope|wish|pray)(?: that)? ${VICTIM}(?: all| both)?(?: would| will)? ${DIE}`,
  `(?:i|we) want ${VICTIM} (?:dead|to die)`,
  `${VICTIM} (?:dont|do not) deserve to (?:live|be alive|exist)`,
];

const NOT_NEGATED =
  '(?<!\\b(?:dont|not|never|didnt|to|i|ill|youll|will|might)(?: ever| go| just)? )';
const SELF_HARM_INCITEMENT = [
  `${NOT_NEGATED}(?:kill|hang|neck|shoot|unalive) ?your ?sel(?:f|ves)(?! in the foot| over| trying)`,
  '(?:need|ought|time) to (?:kill|hang) your ?self|kys',
  `(?:${CLAUSE_START}|you should |why dont you )(?:go |and |just |please )*` +
    joinAlternatives(
      `go (?:and )?die|die (?:already|in a)|drop dead${CLAUSE_END}|drink bleach|play in traffic`,
      'slit your|jump off a (?:bridge|cliff|building|roof)|end your life|(?:end|off) yourself',
      'cut yourself(?! some| a| off)',
    ),
  '^(?:just |please )*die(?: die)*[.!]*$',
  'you should (?:just )?(?:end it all|commit suicide)',
  '(?:world|everyone) (?:would be|is|will be) (?:a )?better (?:off |place )?(?:without you|if you (?:were dead|died))',
  '(?:nobody|no one) (?:would|will) (?:miss you(?! more| like| as)|care if you died?)',
];

const PATTERNS = compileEnglishPatterns([...THREATS, ...DEATH_WISHES, ...SELF_HARM_INCITEMENT]);

export function hasEnglishThreat(foldedText: string): boolean {
  return PATTERNS.some((pattern) => pattern.test(foldedText));
}
