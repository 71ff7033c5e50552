import { joinAlternatives } from './patterns.ts';

const SPEAKER = '(?:he|she|they|someone|mom|mum|dad|(?:my|a|the) \\w+)';
const REPORTING_VERB = '(?:said|told me|yelled|screamed|shouted|texted|wrote)(?: (?:at |to )?me)?';

const REPORTED_SPEECH = new RegExp(
  joinAlternatives(
    '\\b(?:call(?:ed|s|ing) me|(?:got|was|been|being|get) called) (?:an? )?' +
      '(?:(?:fat|stupid|ugly|dumb|dirty|worthless|useless),? (?:and )?(?:an? )?)*[a-z*]+',
    `\\b${SPEAKER} ${REPORTING_VERB}[:,]? ["“][^"”]*["”]`,
    `\\b${SPEAKER} ${REPORTING_VERB} (?:that )?(?:to|i|he|she|they|hed|shed) (?:(?!\\byou)[^.,!?])*`,
    // The last two words before a quotative ending and a past-tense reporting verb.
    '(?<![^ ])(?:[^ ]+ )?[^ ]*(?:[라다냐]고|[라다]는|[라다]며|[란단]) ?' +
      '(?:(?:말|욕을? ?|협박을? ?)?(?:했|하셨)[다어던는]|놀렸|놀림|불렀|(?:말|소리|욕|협박)[을를도]? ?(?:들었|받았))',
  ),
  'g',
);

/** Removes abuse that the writer reports having received, so that telling of it is not refused. */
export function removeReportedSpeech(foldedText: string): string {
  return foldedText.replace(REPORTED_SPEECH, '…');
}
