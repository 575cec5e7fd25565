import { encodeCursor } from '../../src/database/paging';

/** Stand for JSON that `JSON.stringify` cannot write. */
const rawJson = {
  '<overflow>': '1e999',
  '<negative zero>': '-0',
  '<deep list>': '['.repeat(20_000) + ']'.repeat(20_000),
  '<deep object>': `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
};

export const toJson = (value) =>
  JSON.stringify(value)?.replace(/"(<[a-z ]+>)"/, (quoted, name) => rawJson[name] ?? quoted);

/** A lone surrogate has no UTF-8, so it is sent as the bytes that a careless encoder would give. */
export const toUrlPart = (value) =>
  value === '\ud800' ? '%ED%A0%80' : encodeURIComponent(String(value).toWellFormed());

const BIGGEST = Number.MAX_SAFE_INTEGER;
const texts = ['', ' ', 'a\0b', '\ud800', `'"%_\\$1\r\n=`, '__proto__', '語'.repeat(199)];
const numerals = ['-1', '1e99', '0.001', '999999999999.99', '9'.repeat(30)];
const dates = ['0000-01-01', '1970-01-01', '2030-02-30', '2199-12-31', '9999-12-31'];
const times = ['1970-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '24:00'];
const numbers = [0, -1, 0.5, 5e-324, 2 ** 31 - 1, 2 ** 31, BIGGEST, 1e308];
const cursors = [
  ...[
    ['2030-01-01T00:00:00.000Z', BIGGEST],
    [BIGGEST, BIGGEST],
    [times[0], 0],
    [times[1], 1],
  ],
  ...[['\0', 1], ['2030-01-01T00:00:00.000Z', '1e30'], [-1, -1], ['', ''], [1, 2, 3], [1]],
].map(encodeCursor);

/** What to try in place of a valid value. Numerals and dates go where there are digits. */
export function awkwardValuesFor(field, valid) {
  if (field === 'cursor') return [...texts, ...cursors];
  const url = String(valid).startsWith('https:') ? texts.map((text) => `${valid}#${text}a`) : [];
  const withDigits = /^\d/.test(valid) ? [...numerals, ...dates, ...times] : [];
  const wrongTypes = [undefined, null, true, [], [null], {}, [valid, valid], ...numbers];
  return [
    ...texts,
    'x'.repeat(3000),
    ...url,
    ...withDigits,
    ...wrongTypes,
    ...Object.keys(rawJson),
  ];
}
