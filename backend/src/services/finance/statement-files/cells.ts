import { roundMoney, type AttemptState, type Money } from '@delivery-ops/domain';

/** A long id in a spreadsheet's format for numbers: grouped, or with `.0` after it. */
const FORMATTED_ID = /^(\d{1,3}(?:[., ]\d{3}){3,}|\d{6,})(?:[.,]00?)?$/;

/** Without the `'…` or `="…"` that keeps a spreadsheet from taking it for a number. */
export function readReference(cell = ''): string {
  return FORMATTED_ID.exec(cell)?.[1]?.replace(/\D/g, '') ?? cell.replace(/^'|^="(.*)"$/, '$1');
}

/** What is left of a long id that a spreadsheet did take for a number. */
export function isRoundedId(cell: string): boolean {
  return /^\d([.,]\d+)?e\+[1-9]\d$/i.test(cell);
}

export interface AmountStyle {
  currency: string;
  /** Whether `1.200` and `1,200` are a little over one. Otherwise they are over a thousand. */
  hasThreeDecimals?: boolean;
}

/** `N`, `?` and `�` are what becomes of `₦` in a file saved without Unicode. */
const CURRENCY_SIGN = /\p{Sc}|[?\ufffd]|N(?=\s*[-(]?\d)/gu;
const NEGATIVE = /^\((.*)\)$|^[-−–](.*)$|^(.*)(?:-|DR)$/;
const FIGURE = /^([1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3}|\d+)(?:[.,](\d+))?$/;
const SCIENTIFIC = /^(\d+)()(?:[.,](\d+))?(E[+-]?\d\d?)$/;
const THREE_DECIMALS = /^(\d+)()[.,](\d{3})$/;

/** Signed. Null for anything that is not plainly an amount. */
export function readAmount(cell = '', { currency, hasThreeDecimals }: AmountStyle): Money | null {
  const text = cell
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(CURRENCY_SIGN, '')
    .trim();
  const unsigned = text.replace(NEGATIVE, '$1$2$3');
  const figure = unsigned.replace(/^\+|CR$/, '').trim();
  const [, whole, , decimals = '0', exponent = ''] =
    (hasThreeDecimals && THREE_DECIMALS.exec(figure)) ||
    (FIGURE.exec(figure) ?? SCIENTIFIC.exec(figure) ?? []);
  if (!whole) return null;
  const size = roundMoney(`${whole.replace(/\D/g, '')}.${decimals}${exponent}`);
  if (!/^\d{1,12}\./.test(size)) return null;
  return unsigned === text || size === '0.00' ? size : `-${size}`;
}

export function sizeOf(amount: Money): Money {
  return amount.replace('-', '');
}

const DELIVERED =
  'success|succeeded|delivered|complete|approved|paid|settled|processed|fulfilled|ok$|done$';
const FAILED = 'fail|declined|rejected|denied|error|cancel|expired|abandoned';
const OPEN = 'pending|processing|in progress|initiated|queued|submitted|awaiting|open$|not yet';

const saying = (words: string): RegExp => new RegExp(`(?<!\\bnot? )\\b(${words})`);

/** The first that fits, so that "successfully reversed" is no delivery. */
const stateWords: [AttemptState, RegExp][] = [
  ['reversed', saying('revers|refund(ed)?\\b|returned|charge ?back')],
  ['failed', saying(`${FAILED}|(un|not )(success|deliver|paid|complete)`)],
  ['open', saying(`${OPEN}|(un|not )settled`)],
  ['failed', saying(`(un|not )(${DELIVERED})`)],
  ['delivered', saying(DELIVERED)],
];

export function wordOf(cell = ''): string {
  return cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.-]+/g, ' ')
    .trim();
}

export function readState(cell?: string): AttemptState | undefined {
  const word = wordOf(cell);
  return stateWords.find(([, words]) => words.test(word))?.[0];
}

export const saysReversal = (cell: string): boolean =>
  /^(reversal|reversed|refund|refunded)\b/i.test(cell);

export const saysCredit = (cell: string): boolean =>
  /^(cr|credit|deposit|funding|wallet (funding|top.?up))$/i.test(cell);

export const saysTotal = (cell = ''): boolean =>
  /^((grand|sub|opening|closing)[ -]?)?(totals?|sum|balance)($|[ :])/i.test(cell);
