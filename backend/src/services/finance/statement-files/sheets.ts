import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { CellValue } from '@cj-tech-master/excelts';
import { limits, MEGABYTE, visibleText } from '@delivery-ops/domain';
import { CsvError, parse, type Parser } from 'csv-parse';
import { fromBufferPromise as openZip } from 'yauzl';
import { inBatches } from '../../../core/batches';
import { Refusal } from '../../../core/errors';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}
export type Sheet = AsyncIterable<Row>;

const MOST_COLUMNS = 100;
const CHUNK_BYTES = 64 * 1024;

const XLSX_SIGNATURE = '504b0304';
const otherFormats: Partial<Record<string, string>> = {
  d0cf11e0: 'an .xls workbook, or one with a password',
  '25504446': 'a PDF',
};

export function unreadable(message: string): Refusal {
  return new Refusal('invalid_input', message);
}

/** Streams a CSV or XLSX file. Read each sheet to its end before taking the next. */
export async function* sheetsOf(file: Buffer): AsyncGenerator<Sheet> {
  const signature = file.toString('hex', 0, 4);
  const other = otherFormats[signature];
  if (other) throw unreadable(`This is ${other}. Save the statement as CSV or XLSX`);
  if (file.length === 0) throw unreadable('The file is empty');
  if (signature === XLSX_SIGNATURE) yield* workbookSheets(file);
  else yield csvRows(file);
}

function rowOf(number: number, cells: string[]): Row {
  const kept = cells.slice(0, MOST_COLUMNS);
  return { number, cells: kept.map((cell) => visibleText(cell.replaceAll('\0', ''))) };
}

async function* csvRows(file: Buffer): Sheet {
  const chunks = Array.from({ length: Math.ceil(file.length / CHUNK_BYTES) }, (_, index) =>
    file.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
  const parser: Parser = parse({
    bom: true,
    delimiter: separatorOf(file),
    record_delimiter: ['\r\n', '\n', '\r'],
    ignore_last_delimiters: MOST_COLUMNS + 1,
    max_record_size: MEGABYTE,
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    // The parser builds an error for each row longer than the first, which a title line makes of
    // them all. Counting every row as the first spares that.
    on_record(cells) {
      Object.assign(parser.info, { records: 0 });
      return cells;
    },
  });
  const records: AsyncIterable<string[]> = Readable.from(chunks).pipe(parser);
  let number = 0;
  try {
    for await (const cells of records) yield rowOf(++number, cells);
  } catch (error) {
    throw error instanceof CsvError
      ? unreadable(`The file is not valid CSV. ${error.message}`)
      : error;
  }
}

/** A cell such as `1,200,000.00`, which needs no quotes where the separator is no comma. */
const CELL_OF_FIGURES = /(?<=[\t;|])[^\t;|\r\n,]*\d(,\d{2,3}){1,6}[^\t;|\r\n,]*(?=[\t;|]|$)/gm;

/** The commonest one outside quotes and figures. The library's own guess fails on title lines and on `₦`. */
function separatorOf(file: Buffer): string {
  const start = file
    .toString('latin1', 0, CHUNK_BYTES)
    .replace(/"[^"]*"/g, '')
    .replace(CELL_OF_FIGURES, '');
  const uses = (separator: string): number => start.split(separator).length;
  return ['\t', ';', ',', '|'].reduce((best, other) => (uses(other) > uses(best) ? other : best));
}

async function* workbookSheets(file: Buffer): AsyncGenerator<Sheet> {
  // Loaded on first use, which keeps start-up short.
  const { WorkbookReader } = await import('@cj-tech-master/excelts');
  await measureUnpacked(file).catch(refuseDamaged);
  const workbook = new WorkbookReader(file);
  let compacting: Promise<void> | undefined;
  for await (const sheet of unlessDamaged(workbook)) {
    await (compacting ??= compact(workbook.sharedStrings ?? []));
    yield workbookRows(sheet);
  }
}

/** As parsed, each text is a slice that keeps the XML around it in memory. A copy keeps only itself. */
async function compact(texts: unknown[]): Promise<void> {
  for await (const batch of inBatches(texts.entries(), 10_000)) {
    for (const [index, text] of batch) {
      if (typeof text === 'string') texts[index] = Buffer.from(text).toString();
    }
  }
}

async function* workbookRows(sheet: AsyncIterable<{ number: number; values: unknown }>): Sheet {
  for await (const { number, values } of unlessDamaged(sheet)) {
    yield rowOf(number, Array.from((values as CellValue[]).slice(1, MOST_COLUMNS + 1), textOf));
  }
}

function textOf(value: CellValue): string {
  // A spreadsheet keeps 15 digits, so a longer number is written as the rounded one that it is.
  if (typeof value === 'number') {
    if (Math.abs(value) >= 1e15) return value.toExponential();
    return value.toFixed(Number.isInteger(value) ? 0 : 2);
  }
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  if ('richText' in value) return value.richText.map(({ text }) => text).join('');
  if ('error' in value) return value.error;
  return 'result' in value ? textOf(value.result) : '';
}

/** Unpacks each part to nowhere, which fails as soon as one outgrows the size that it states. */
async function measureUnpacked(file: Buffer): Promise<void> {
  const most = limits.statementUnpackedMegabytes;
  const zip = await openZip(file);
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > most * MEGABYTE) {
      throw new Refusal(
        'too_large',
        `A workbook may be at most ${most} MB unpacked. Check a shorter period`,
      );
    }
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

async function* unlessDamaged<Item>(items: AsyncIterable<Item>): AsyncGenerator<Item> {
  try {
    yield* items;
  } catch (error) {
    refuseDamaged(error);
  }
}

function refuseDamaged(error: unknown): never {
  throw error instanceof Refusal
    ? error
    : unreadable('The workbook is damaged. Download it again, or save it as CSV');
}
