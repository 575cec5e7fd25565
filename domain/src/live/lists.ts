import { z } from 'zod';
import type { Instant } from '../time';
import type { Topic } from './notices';

export interface ListedRow {
  id: string;
  seq: number;
  version?: number;
}

export interface FilterContext {
  now: Instant;
  timeZone: string;
}

/** Undefined when only the server can tell. */
type Match = boolean | undefined;

/** How the app finds a changed row's place in a list, given the list's filter. */
export interface LiveList<Row, Filter> {
  /** The topic whose changes name this list's rows. */
  topic: Topic;
  /** Only the server can judge a filter that is left out, so a list that uses it is fetched again. */
  filters: {
    [Key in keyof Filter]?: (
      row: Row,
      wanted: NonNullable<Filter[Key]>,
      moment: FilterContext,
    ) => Match;
  };
  /** Ties go by `seq`. */
  sortOf(filter: Filter): { time: keyof Row & string; newestFirst: boolean };
}

type Fields = Record<string, unknown>;
export type AnyLiveList = LiveList<Fields, Fields>;

export function matchesFilter(
  { filters }: Pick<AnyLiveList, 'filters'>,
  { limit: _limit, ...filter }: Fields,
  row: object,
  moment: FilterContext,
): Match {
  const fits = Object.entries(filter).map(([key, wanted]) =>
    wanted === undefined || wanted === null ? true : filters[key]?.(row as Fields, wanted, moment),
  );
  if (fits.includes(false)) return false;
  return fits.includes(undefined) ? undefined : true;
}

/** Compares rows as the list's route orders them. */
export function rowOrderOf(
  list: AnyLiveList,
  filter: Fields,
): (a: ListedRow, b: ListedRow) => number {
  const { time, newestFirst } = list.sortOf(filter);
  const timeOf = (row: object): Instant => (row as Fields)[time] as Instant;
  return (a, b) => {
    const lead = timeOf(a) === timeOf(b) ? a.seq - b.seq : timeOf(a) < timeOf(b) ? -1 : 1;
    return newestFirst ? -lead : lead;
  };
}

/** For a live list's row. */
export const rowSequence = z.int().describe('Orders rows of the same time');

/** The live channel reads changed rows through the list's own handler, with this as the filter. */
export interface ChangedRows {
  ids?: string[];
}
