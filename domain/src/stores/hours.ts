import { z } from 'zod';
import { pastedText } from '../fields';

export const timeOfDay = pastedText.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 08:30');

export const openingPeriod = z.object({
  day: z.int().min(0).max(6).describe('0 is Sunday'),
  open: timeOfDay,
  close: timeOfDay.describe('On the next day, unless it is later than `open`'),
});
export type OpeningPeriod = z.infer<typeof openingPeriod>;

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MINUTES_A_DAY = 24 * 60;
const MINUTES_A_WEEK = 7 * MINUTES_A_DAY;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const startOf = ({ day, open }: OpeningPeriod): number => day * MINUTES_A_DAY + minutesOf(open);

function opensDuring(one: OpeningPeriod, other: OpeningPeriod): boolean {
  const length = minutesOf(other.close) - minutesOf(other.open);
  const since = (startOf(one) - startOf(other) + MINUTES_A_WEEK) % MINUTES_A_WEEK;
  return since < (length > 0 ? length : length + MINUTES_A_DAY);
}

const inWords = ({ day, open, close }: OpeningPeriod): string =>
  `${DAY_NAMES[day]} ${open}–${close}`;

/** The first period that overlaps an earlier one, and a message that names the two. */
export function firstOverlap(
  periods: readonly OpeningPeriod[],
): { index: number; message: string } | undefined {
  for (const [index, period] of periods.entries()) {
    const other = periods
      .slice(0, index)
      .find((earlier) => opensDuring(period, earlier) || opensDuring(earlier, period));
    if (other) return { index, message: `${inWords(period)} overlaps ${inWords(other)}` };
  }
  return undefined;
}

export const openingHours = z
  .array(openingPeriod)
  .max(28, { error: 'At most 28 opening periods', abort: true })
  .superRefine((periods, context) => {
    const overlap = firstOverlap(periods);
    if (overlap)
      context.addIssue({ code: 'custom', path: [overlap.index], message: overlap.message });
  });
