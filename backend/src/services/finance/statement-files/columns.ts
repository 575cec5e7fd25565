import { isDeepStrictEqual } from 'node:util';
import type { AttemptState, ColumnChoices, Money } from '@delivery-ops/domain';
import { Refusal } from '../../../core/errors';
import { readAmount, readReference, readState, sizeOf, wordOf, type AmountStyle } from './cells';
import { unreadable, type Row } from './sheets';

/** Our side of an operation, under each reference that leads to it. */
export type OurOperations = Map<string, { ref: string; amount: Money; state: AttemptState }>;

export interface Layout {
  header?: Row;
  reference: number;
  amount: number;
  amountStyle: AmountStyle;
  /** Whether our payments are written as negatives, as positives, or as both. */
  signs: Set<boolean>;
  state?: number;
  /** The vendor's own words for states, where they are not the usual ones. */
  ownWords: Map<string, AttemptState>;
}

/** Enough rows to tell a vendor's word for a state from one odd row. */
const LEAST_USES_OF_A_WORD = 3;

/** Finds the columns by their values, from the first rows of a sheet. Some of those must be ours. */
export function findLayout(
  rows: Row[],
  ours: OurOperations,
  currency: string,
  choices: ColumnChoices,
): Layout {
  const oursIn = (cell?: string) => ours.get(readReference(cell));
  const ourRows = rows.filter(({ cells }) => cells.some(oursIn));
  const header = findHeader(rows.slice(0, rows.indexOf(ourRows[0] as Row)), currency);
  const columns = nameColumns(header, ourRows);

  const reference =
    choose(
      'referenceColumn',
      choices,
      columns
        .map((column) => {
          const values = ourRows.map(({ cells }) => oursIn(cells[column.index])?.ref);
          return { ...column, values, score: new Set(values.filter(Boolean)).size };
        })
        .filter(({ score }) => score > 0),
    )?.index ?? 0;
  const sample = ourRows.flatMap(({ cells }) => {
    const operation = oursIn(cells[reference]);
    return operation ? { cells, ...operation } : [];
  });
  const others = columns.filter(({ index }) => index !== reference);

  const amount = choose(
    'amountColumn',
    choices,
    others.flatMap((column) => asAmounts(column, sample, currency)),
  );
  if (!amount) throw unreadable('The file has no column of amounts');
  const state = choose(
    'stateColumn',
    choices,
    others.flatMap((column) => asStates(column, sample)),
  )?.index;

  return {
    header,
    reference,
    amount: amount.index,
    amountStyle: amount.style,
    signs: new Set(
      sample.flatMap(
        ({ cells }) => readAmount(cells[amount.index], amount.style)?.startsWith('-') ?? [],
      ),
    ),
    state,
    ownWords: state === undefined ? new Map<string, AttemptState>() : inferOwnWords(state, sample),
  };
}

interface Column {
  index: number;
  name: string;
}

interface Candidate extends Column {
  /** What it says of each sampled row. */
  values: unknown[];
  /** How well it fits the part. For references and amounts, how often it agrees with us. */
  score: number;
}

type Sample = { cells: string[]; amount: Money; state: AttemptState }[];

/** The fullest row of words above the operations. Title lines are shorter, or hold figures. */
function findHeader(above: Row[], currency: string): Row | undefined {
  const filled = ({ cells }: Row): number => cells.filter(Boolean).length;
  return above
    .slice(0, 100)
    .filter((row) => filled(row) > 1 && !row.cells.some((cell) => readAmount(cell, { currency })))
    .sort((one, other) => filled(one) - filled(other))
    .at(-1);
}

function nameColumns(header: Row | undefined, rows: Row[]): Column[] {
  const titles = header?.cells.map((cell) => cell.replace(/\s+/g, ' ').slice(0, 80).trim()) ?? [];
  const length = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  return Array.from({ length }, (_, index) => {
    const title = titles[index];
    if (!title) return { index, name: `Column ${index + 1}` };
    const isRepeated = titles.indexOf(title) !== titles.lastIndexOf(title);
    return { index, name: isRepeated ? `${title} (column ${index + 1})` : title };
  });
}

function asAmounts(
  column: Column,
  sample: Sample,
  currency: string,
): (Candidate & { style: AmountStyle })[] {
  const readAs = (hasThreeDecimals: boolean) => {
    const style = { currency, hasThreeDecimals };
    const values = sample.map(({ cells }) => sizeOf(readAmount(cells[column.index], style) ?? ''));
    return {
      ...column,
      style,
      values,
      score: sample.filter(({ amount }, row) => values[row] === amount).length,
    };
  };
  const [usual, other] = [readAs(false), readAs(true)];
  if (!usual.values.some(Boolean)) return [];
  return [other.score > usual.score ? other : usual];
}

/** Agreeing with us counts for nothing here: it would favour the column that hides a difference. */
function asStates(column: Column, sample: Sample): Candidate[] {
  const values = sample.map(({ cells }) => readState(cells[column.index]));
  const states = values.filter(Boolean).length;
  const isMostlyStates = states * 2 > sample.length;
  const isTitled = roles.stateColumn.title.test(column.name);
  if (!isMostlyStates && !isTitled) return [];
  return [{ ...column, values, score: states + (isMostlyStates && isTitled ? sample.length : 0) }];
}

/** A word that we do not know means "delivered" or "failed" if it is the commonest on our operations in that state. */
function inferOwnWords(index: number, sample: Sample): Layout['ownWords'] {
  const ownWords: Layout['ownWords'] = new Map();
  for (const state of ['delivered', 'failed'] as const) {
    const uses = new Map<string, number>();
    for (const { cells } of sample.filter((row) => row.state === state)) {
      const word = wordOf(cells[index]);
      uses.set(word, (uses.get(word) ?? 0) + 1);
    }
    const [word, count = 0] = [...uses].sort(([, one], [, other]) => other - one)[0] ?? [];
    if (word && count >= LEAST_USES_OF_A_WORD && !readState(word) && !ownWords.has(word))
      ownWords.set(word, state);
  }
  return ownWords;
}

/** Where no column's values fit, the title decides. */
const roles = {
  referenceColumn: { holds: 'references', title: /ref/i },
  amountColumn: { holds: 'amounts', title: /amount|debit/i },
  stateColumn: { holds: 'states', title: /status|^state$|result|outcome|response/i },
};

/** The column that fits best. If another does as well but says something else, the person picks. */
function choose<One extends Candidate>(
  field: keyof ColumnChoices,
  choices: ColumnChoices,
  candidates: One[],
): One | undefined {
  const picked = candidates.find(({ name }) => name === choices[field]);
  if (picked || candidates.length === 0) return picked;

  const { holds, title } = roles[field];
  const most = Math.max(...candidates.map(({ score }) => score));
  const best = candidates.filter(({ score, name }) =>
    most > 0 ? score === most : title.test(name),
  );
  const [first] = best;
  if (first && best.every(({ values }) => isDeepStrictEqual(values, first.values))) return first;

  const names = (first ? best : candidates).map(({ name }) => name);
  const message = `Which column has the ${holds}?`;
  const listed = new Intl.ListFormat('en', { type: 'disjunction' }).format(
    names.map((name) => `“${name}”`),
  );
  throw new Refusal('invalid_input', `${message} It could be ${listed}`, [
    { field, message, choices: names },
  ]);
}
