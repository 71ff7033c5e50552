import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\u202e\u200b', `%_\\'"`, '{a,"b'];
const LONG_TEXTS = ['a'.repeat(4500), `e${'\u0301'.repeat(700)}`];
const IDS = [NIL_UUID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', `${NIL_UUID}\n`, '/media/\0'];
const DATES = ['2027-02-30', '0000-01-01', '9999-12-31', '2027-13', '0000-01', '9999-12'];
const TIMES = [
  '2027-02-30T00:00:00.000Z',
  '2027-01-01T24:00:60.000Z',
  '0000-01-01T00:00:00.000Z',
  '1900-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
  'infinity',
];
const CURSORS = [
  ...TIMES.map((time) => `${time},${NIL_UUID}`),
  '2027-01-01T00:00:00.000Z,\0',
  '2027-01-01T00:00:00.000Z',
].map((cursor) => Buffer.from(cursor).toString('base64url'));
const OTHER_TYPES = [null, undefined, true, -1, 0.5, 2 ** 31, 1e308, [], ['a'], { a: 1 }];

export const INVALID_VALUES: unknown[] = [
  ...TEXTS,
  ...LONG_TEXTS,
  ...IDS,
  ...DATES,
  ...TIMES,
  ...CURSORS,
  ...OTHER_TYPES,
];

export const INVALID_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '{"__proto__":{"text":1}}',
  '{"text":1e999}',
  `${'['.repeat(50_000)}${']'.repeat(50_000)}`,
  `"${'a'.repeat(200_000)}"`,
  '--boundary\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n',
  Buffer.from('7b22ff00fe', 'hex'),
];

const anyCodeUnit = fc.nat(0xffff).map((codeUnit) => String.fromCharCode(codeUnit));

export const anyInvalidValue = fc.oneof(
  fc.constantFrom(...INVALID_VALUES),
  fc.string({ unit: anyCodeUnit }),
  fc.string({ unit: 'grapheme' }),
  fc.date().map((date) => date.toJSON()),
  fc.jsonValue(),
);
