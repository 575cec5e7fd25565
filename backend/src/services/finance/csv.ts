import { Readable } from 'node:stream';
import type { Instant, Page, PageQuery } from '@delivery-ops/domain';
import { stringify, type Options } from 'csv-stringify/sync';

/** Each heading, with what goes under it. */
export type CsvColumns<Row> = Record<string, (row: Row) => unknown>;

const ROWS_PER_READ = 500;
const NEGATIVE_AMOUNT = /^-\d+\.\d\d$/;

const format: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: {
    string: (value) => (NEGATIVE_AMOUNT.test(value) ? { value, escape_formulas: false } : value),
  },
};

export function csvOf<Row>(
  pages: Iterable<Row[]> | AsyncIterable<Row[]>,
  columns: CsvColumns<Row>,
): Readable {
  const cellsOf = (row: Row): unknown[] => Object.values(columns).map((of) => of(row));

  async function* chunks(): AsyncGenerator<string> {
    // Sent with the first page, so that a failure to read that one is still an error reply.
    let heading = stringify([Object.keys(columns)], { ...format, bom: true });
    for await (const rows of pages) {
      yield heading + stringify(rows.map(cellsOf), format);
      heading = '';
    }
  }
  return Readable.from(chunks());
}

/** Reads a list a page at a time, so that a slow download holds no connection to the database. */
export async function* everyPage<Row>(
  read: (query: PageQuery) => Promise<Page<Row>>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await read({ limit: ROWS_PER_READ, cursor });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** A spreadsheet would drop a phone number's leading zero, and round a long meter number. */
export function keptAsText(reference: string | null): string | null {
  return reference && /^[\d\s.,:/e-]+$/i.test(reference) ? `'${reference}` : reference;
}

export function timeWriter(timeZone: string): (at: Instant | null) => string | null {
  // Swedish writes 2027-01-31 18:30:00, which every spreadsheet reads as a time.
  const time = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  return (at) => at && time.format(Date.parse(at));
}
