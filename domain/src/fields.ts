import { z } from 'zod';
import { limits } from './limits';

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** A person's text, trimmed. It may be empty. */
export function freeText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `At most ${maxLength.toLocaleString('en')} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');
}

export function requiredText(maxLength: number, whenEmpty = 'Required'): z.ZodString {
  return freeText(maxLength).min(1, whenEmpty);
}

export const nameText = requiredText(200);
export const noteText = requiredText(limits.noteCharacters, 'Note required');
export const reasonText = requiredText(limits.noteCharacters, 'Reason required');
export const searchText = freeText(100);

export const recordId = z.string().regex(/^[\w-]{1,64}$/, 'Use 1 to 64 letters, digits, - or _');
export const byId = z.object({ id: recordId });

export const phoneNumber = z
  .string()
  .overwrite((value) => value.replace(/[\s().-]/g, ''))
  .regex(/^\+?\d{4,15}$/, 'Use a phone number such as +234 801 234 5678');

const isInThisEra = (value: string): boolean => value >= '1970' && value < '2200';
const OUTSIDE_ERA = 'Use a year from 1970 to 2199';

/** A moment that the server wrote. */
export const instant = z.string().meta({ format: 'date-time' });

/** A moment that a caller wrote, with any offset. */
export const instantInput = z.iso
  .datetime({ offset: true, error: 'Use a time such as 2027-01-31T18:30:00Z', abort: true })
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
