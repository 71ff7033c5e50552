import { findPhoneNumbersInText, type CountryCode } from 'libphonenumber-js/max';
import { find as findLinks } from 'linkifyjs';

import { foldCharacters } from './foldText.ts';
import { joinAlternatives } from './patterns.ts';

const MIN_PHONE_DIGIT_COUNT = 9;
const PHONE_CANDIDATE = new RegExp(`[+(]?(?:\\d[ ().–-]{0,3}){${MIN_PHONE_DIGIT_COUNT},}`, 'g');
// In these layouts a number of a possible length is enough; elsewhere it must be a valid number.
const PHONE_LAYOUT = /^\+|^\(?\d{3}[).-] ?\d{3}[.-]\d{4}\b/;
// National numbers of these countries start with 0. Numbers with a + prefix match for any country.
const TRUNK_PREFIX_COUNTRIES: CountryCode[] = ['KR', 'GB', 'AU', 'JP'];
const DATE =
  /(?<![\d-])(?:(?:19|20)\d\d[./-] ?[01]?\d[./-] ?[0-3]?\d|[0-3]?\d[./-][0-3]?\d[./-](?:19|20)\d\d)\b/;
const PRICE = /[$€£₩]\d+|(?<!\d)\d+ ?(?:원(?![하해])|won\b)/;
const COUNTING = /(?<!\d )1 2 3 4 5 6/;
const OTHER_NUMBER = new RegExp(joinAlternatives(DATE.source, PRICE.source, COUNTING.source), 'g');

const LETTER_AS_ZERO = /(?<![a-z])o(?=\d)|(?<=\d)o(?![a-z])/g;
const UNUSUAL_SEPARATOR = /(?<=\d{3})[/_*](?=\d{3})/g;
const ENGLISH_DIGITS = 'zero one two three four five six seven eight nine'.split(' ');
const DIGIT_WORDS = [...ENGLISH_DIGITS, ...'공일이삼사오육칠팔구'];
const DIGIT_WORD = new RegExp(joinAlternatives(...DIGIT_WORDS), 'g');
const SPELLED_DIGITS = new RegExp(`(?:${DIGIT_WORD.source}[ -]?){3,}`, 'g');

// Many English words are top-level domains, so "tired.so" and "home.today" are not links.
const EXPLICIT_LINK =
  /^(?:https?:|www\.)|\/.|\.(?:com|net|org|info|biz|io|co|kr|uk|jp|cn|ru|gg|ly|tv|xyz|app|dev|site|shop|top)\/?$/;
const SPELLED_DOT = / ?[([](?:dot|\.)[)\]] ?|(?: dot | \. ?| ?[닷점] ?)(?=(?:com|net|org)\b)/g;
const SPELLED_AT = / ?(?:[([]at[)\]]|골뱅이) ?/g;

const MESSENGER = joinAlternatives(
  '\\b(?:kakao(?:talk)?|katalk|telegram|whatsapp|wechat|discord|snap(?:chat)?|insta(?:gram)?|ig|kik|tiktok|twitter|skype|line(?= id))\\b',
  '카톡|카카오톡?|텔레(?:그램)?|인스타(?:그램)?|디스코드|디코|위챗|트위터|라인(?= ?(?:아이디|id))',
);
// Has a digit or an underscore after its first letters, which ordinary words do not.
const HANDLE = '[a-z][a-z.]+[\\d_#][\\w.]+';
const MESSENGER_ID = new RegExp(
  joinAlternatives(
    `${MESSENGER}(?:[ :=-]|\\b(?:id|is|me|at|name|handle)\\b|아이디|계정|추가|친추|주세요|[은는로])*(?:@[a-z]|${HANDLE})`,
    `${MESSENGER} ?(?:id|handle|username|아이디)(?: is|[은는]| ?:)? ?[a-z][\\w.]{3,}(?![a-z]| [a-z])`,
    `${MESSENGER} ?[:=] ?[a-z][\\w.]{3,}(?<!ing|ed)$`,
    '(?:카톡|텔레(?:그램)?) [a-z]{6,}$',
    `\\b(?:(?:add|dm|follow|message|text|contact) me|hit me up|hmu) (?:on|at|via) (?:${MESSENGER}|@[a-z])`,
    `(?<!\\w)@${HANDLE}|\\b(?:dm|follow|add)(?: me)? @[a-z]|(?:@\\w+|\\b${HANDLE}) on ${MESSENGER}`,
    '(?:오픈 ?(?:채팅|카톡|톡)|옾챗|옵챗)방?(?:으로|에)? ?(?:오세요|들어오세요|문의|검색|연락 ?[주줘])',
  ),
);

function convertDigitWords(words: string): string {
  return words.replace(DIGIT_WORD, (word) => String(DIGIT_WORDS.indexOf(word) % 10));
}

function hasPhoneNumber(text: string): boolean {
  const candidates = text
    .replace(SPELLED_DIGITS, convertDigitWords)
    .replace(OTHER_NUMBER, '#')
    .replace(LETTER_AS_ZERO, '0')
    .replace(UNUSUAL_SEPARATOR, '-')
    .match(PHONE_CANDIDATE);
  return (candidates ?? []).some((candidate) => {
    const countries: CountryCode[] = /^\(?0/.test(candidate) ? TRUNK_PREFIX_COUNTRIES : ['US'];
    const extended = PHONE_LAYOUT.test(candidate);
    return countries.some(
      (defaultCountry) =>
        findPhoneNumbersInText(candidate, { defaultCountry, extended }).length > 0,
    );
  });
}

function hasLinkOrEmailAddress(text: string): boolean {
  const plainText = text
    .replace(SPELLED_DOT, '.')
    .replace(SPELLED_AT, '@')
    .replace(/(?<=[a-z]) ?닷컴/g, '.com');
  return (
    /\w\.\w|:\/\//.test(plainText) &&
    // A Korean particle attaches directly to a link: example.com으로.
    findLinks(plainText.replace(/[가-힣]+/g, ' ')).some(
      ({ type, value }) => type === 'email' || EXPLICIT_LINK.test(value),
    )
  );
}

/** Matches phone numbers, e-mail addresses, links and messenger ids. */
export function hasContactDetails(text: string): boolean {
  const foldedText = foldCharacters(text);
  return (
    MESSENGER_ID.test(foldedText) || hasPhoneNumber(foldedText) || hasLinkOrEmailAddress(foldedText)
  );
}
