/** `contact` is the number or site as displayed; `url` is a `tel:` or `https:` URL. */
export type CrisisLine = Readonly<{ name: string; contact: string; url: string }>;

function createPhoneLine(name: string, phoneNumber: string): CrisisLine {
  return { name, contact: phoneNumber, url: `tel:${phoneNumber.replace(/\D/g, '')}` };
}

const GENERAL_CRISIS_LINE: CrisisLine = {
  name: 'Find A Helpline',
  contact: 'findahelpline.com',
  url: 'https://findahelpline.com',
};

const CRISIS_LINES_BY_COUNTRY = new Map([
  ['AU', createPhoneLine('Lifeline', '13 11 14')],
  ['BR', createPhoneLine('CVV', '188')],
  ['CA', createPhoneLine('Suicide Crisis Helpline', '988')],
  ['DE', createPhoneLine('TelefonSeelsorge', '0800 111 0 111')],
  ['ES', createPhoneLine('Línea 024', '024')],
  ['FR', createPhoneLine('Numéro national de prévention du suicide', '3114')],
  ['GB', createPhoneLine('Samaritans', '116 123')],
  ['HK', createPhoneLine('Samaritan Befrienders Hong Kong', '2389 2222')],
  ['IE', createPhoneLine('Samaritans', '116 123')],
  ['IN', createPhoneLine('Tele-MANAS', '14416')],
  ['IT', createPhoneLine('Telefono Amico', '02 2327 2327')],
  ['JP', createPhoneLine('よりそいホットライン', '0120-279-338')],
  ['KR', createPhoneLine('자살예방상담전화', '109')],
  ['MX', createPhoneLine('Línea de la Vida', '800 911 2000')],
  ['NL', createPhoneLine('113 Zelfmoordpreventie', '0800-0113')],
  ['NZ', createPhoneLine('Need to Talk?', '1737')],
  ['SG', createPhoneLine('Samaritans of Singapore', '1767')],
  ['US', createPhoneLine('Suicide & Crisis Lifeline', '988')],
  ['ZA', createPhoneLine('SADAG Suicide Crisis Line', '0800 567 567')],
]);

/** `countryCode` is ISO 3166-1 alpha-2. A null or unlisted code gets the worldwide directory. */
export function getCrisisLine(countryCode: string | null): CrisisLine {
  return CRISIS_LINES_BY_COUNTRY.get(countryCode?.toUpperCase() ?? '') ?? GENERAL_CRISIS_LINE;
}
