import {
  limits,
  type AttemptState,
  type ColumnChoices,
  type Money,
  type UnreadRows,
} from '@delivery-ops/domain';
import { inBatches } from '../../../core/batches';
import { Refusal } from '../../../core/errors';
import { noteUnread } from '../unread-rows';
import {
  isRoundedId,
  readAmount,
  readReference,
  readState,
  saysCredit,
  saysReversal,
  saysTotal,
  sizeOf,
  wordOf,
} from './cells';
import { findLayout, type Layout, type OurOperations } from './columns';
import { sheetsOf, unreadable, type Row } from './sheets';

/** One row of an operation: the payment itself, or a fee or a reversal that repeats its reference. */
export interface Leg {
  /** Sign aside. Empty where the row has none, and null where it cannot be read. */
  amount: Money | null;
  /** `charged` in a file with no column of states. */
  state?: AttemptState | 'charged';
  /** Money into our account, as a top-up is. */
  isCredit: boolean;
  /** Its row begins as a total does, but so may a name: Total Energies. It counts only if it is ours. */
  mayBeTotal: boolean;
}

export interface FileContents extends UnreadRows {
  operations: Map<string, Leg[]>;
}

interface ReadOptions {
  currency: string;
  choices: ColumnChoices;
  findOurs(references: string[]): Promise<OurOperations>;
}

/** So many of our operations are enough to tell a sheet's columns by. */
const SAMPLE_SIZE = 500;
const LONGEST_REFERENCE = 200;

/** Gathers a file's rows by their references. A sheet with none of ours, such as a summary, is passed over. */
export async function readOperations(file: Buffer, options: ReadOptions): Promise<FileContents> {
  const contents: FileContents = { operations: new Map(), unread: 0, unreadRows: [] };
  let rowCount = 0;
  let withRoundedId: Row | undefined;

  for await (const sheet of sheetsOf(file)) {
    const waiting: Row[] = [];
    const ours: OurOperations = new Map();
    let layout: Layout | undefined;
    const addWaiting = async (): Promise<void> => {
      layout ??= findLayout(waiting, ours, options.currency, options.choices);
      for await (const rows of inBatches(waiting.splice(0))) {
        for (const row of rows) addRow(contents, layout, row);
      }
    };

    for await (const rows of inBatches(sheet)) {
      if ((rowCount += rows.length) > limits.statementRows) throw tooManyRows();
      waiting.push(...rows);
      if (!layout) {
        for (const found of await options.findOurs(possibleReferencesIn(rows))) ours.set(...found);
        withRoundedId ??= rows.find(({ cells }) => cells.some(isRoundedId));
      }
      if (ours.size >= SAMPLE_SIZE) await addWaiting();
    }
    if (ours.size > 0) await addWaiting();
  }

  if (contents.operations.size > 0) return contents;
  if (rowCount === 0)
    throw unreadable('No rows could be read in this file. Download the statement as CSV');
  if (withRoundedId) throw roundedId(withRoundedId);
  throw noneOfOurs();
}

export function noneOfOurs(): Refusal {
  return unreadable(
    "The file has none of our references, nor any of the provider's that we know. Is it the right statement?",
  );
}

function possibleReferencesIn(rows: Row[]): string[] {
  const texts = new Set(rows.flatMap(({ cells }) => cells.map((cell) => readReference(cell))));
  return [...texts].filter((text) => text && text.length <= LONGEST_REFERENCE);
}

function addRow(contents: FileContents, layout: Layout, row: Row): void {
  const { cells, number } = row;
  const reference = readReference(cells[layout.reference]).slice(0, LONGEST_REFERENCE);
  const amount = readAmount(cells[layout.amount], layout.amountStyle);
  const mayBeTotal = saysTotal(cells.find(Boolean));
  const note = (problem: string): void => {
    if (mayBeTotal) return;
    noteUnread(contents, `Row ${number} ${problem}`, cells.filter(Boolean).join(' · '));
  };

  if (isHeading(row, layout) || saysTotal(reference)) return;
  // Words alone are a footnote, or a line of units.
  if (!amount && !/\d/.test(reference)) return;
  if (isRoundedId(reference)) throw roundedId({ number, cells: [reference] });
  if (!reference) {
    // A figure alone, or with one label, is a total.
    if (amount && cells.filter(Boolean).length > 2 && !cells.some(saysTotal))
      note('has no reference');
    return;
  }

  const state = stateOf(row, layout);
  const isGarbled = !amount && /[^\s–-]/.test(cells[layout.amount] ?? '');
  if (isGarbled) note('has an amount that cannot be read');
  else if (amount && !state && cells[layout.state ?? -1]) note('has a state that we do not know');

  const isCredit =
    cells.some(saysCredit) || (amount !== null && !layout.signs.has(amount.startsWith('-')));
  const leg = { amount: isGarbled ? null : sizeOf(amount ?? ''), state, isCredit, mayBeTotal };
  if (!contents.operations.get(reference)?.push(leg)) contents.operations.set(reference, [leg]);
}

/** A title line or the header, which some files repeat on each page. */
function isHeading({ number, cells }: Row, { header, reference }: Layout): boolean {
  if (!header) return false;
  return (
    number <= header.number ||
    (cells[reference] !== '' && cells[reference] === header.cells[reference])
  );
}

function stateOf({ cells }: Row, { state, ownWords }: Layout): Leg['state'] {
  // A reversal's own row may well be marked successful.
  if (cells.some(saysReversal)) return 'reversed';
  if (state === undefined) return 'charged';
  return readState(cells[state]) ?? ownWords.get(wordOf(cells[state]));
}

function roundedId({ number, cells }: Row): Refusal {
  return unreadable(
    `Row ${number} has ${cells.find(isRoundedId)} for a reference: a spreadsheet took it for a number and dropped its last digits. Use the file as the vendor sent it, without saving it again`,
  );
}

function tooManyRows(): Refusal {
  const most = limits.statementRows.toLocaleString('en');
  return new Refusal(
    'too_large',
    `A statement file may have at most ${most} rows. Check a shorter period`,
  );
}
