import { z } from 'zod';
import { limits } from './limits';
import { dialledNumber, visibleText } from './pasted-text';

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** The start of every field that a person may paste into. */
export const pastedText = z.string().overwrite(visibleText);

/** A person's text, trimmed. It may be empty. */
export function freeText(maxLength: number): z.ZodString {
  return pastedText
    .max(maxLength, `At most ${maxLength.toLocaleString('en')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');
}

export function requiredText(maxLength: number, whenEmpty = 'Required'): z.ZodString {
  return freeText(maxLength).min(1, whenEmpty);
}

export const NOTE_REQUIRED = 'Note required';
export const REASON_REQUIRED = 'Reason required';

export const nameText = requiredText(200);
export const noteText = requiredText(limits.noteCharacters, NOTE_REQUIRED);
export const reasonText = requiredText(limits.noteCharacters, REASON_REQUIRED);
export const searchText = freeText(100);

export const recordId = pastedText.regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, - or _');
export const byId = z.object({ id: recordId });
export const customerId = requiredText(200).describe("The platform's own id, in any form");

export const phoneNumber = z
  .string()
  .overwrite(dialledNumber)
  .regex(/^\+?\d{4,15}$/, 'Use a phone number such as +234 801 234 5678');

const isInThisEra = (value: string): boolean => value >= '1970' && value < '2200';
const OUTSIDE_ERA = 'Use a year from 1970 to 2199';

/** A moment that the server wrote. */
export const instant = z.string().meta({ format: 'date-time' });

/** RFC 3339 and its common variants: no seconds, a space for the T, `+0100` or `+01` for `+01:00`. */
const WRITTEN_TIME = /^([\d-]{10})[T ](\d\d:\d\d)(:[\d.]+)? ?(?:(Z)|([+-]\d\d):?(\d\d)?)?$/;

function asRfc3339(written: string): string {
  const parts = WRITTEN_TIME.exec(written.toUpperCase());
  if (!parts) return written;
  const [, day, time, seconds = ':00', utc = '', offsetHours, offsetMinutes = '00'] = parts;
  return `${day}T${time}${seconds}${offsetHours ? `${offsetHours}:${offsetMinutes}` : utc}`;
}

/** A moment that a caller wrote, with any offset. */
export const instantInput = pastedText
  .overwrite(asRfc3339)
  .refine((value) => !/T[\d:.]+$/.test(value), {
    error: 'The time has no offset. End it with Z for UTC, or with one such as +01:00',
    abort: true,
  })
  .check(
    z.iso.datetime({ offset: true, error: 'Use a time such as 2027-01-31T18:30:00Z', abort: true }),
  )
  .refine(isInThisEra, OUTSIDE_ERA)
  .overwrite((value) => new Date(value).toISOString());

export const businessDay = z.iso
  .date('Use a date such as 2027-01-31')
  .refine(isInThisEra, OUTSIDE_ERA);

export const recordVersion = z.int32().min(0).describe('The version that the person saw');

/** `true` or `false` in a query string. Typed callers pass a boolean. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false');

/** One value or a comma list in a query string. */
export function commaList<Choice extends z.ZodEnum>(
  choice: Choice,
): z.ZodType<z.output<Choice>[], string> {
  return z
    .string()
    .transform((list): unknown => list.split(',').map((value) => value.trim()))
    .pipe(z.array(choice))
    .describe(`A comma list of: ${choice.options.join(', ')}`);
}

/** The body of an action, or the reply of a route, that has nothing to say. */
export const nothing = z.object({});
