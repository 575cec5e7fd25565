import Decimal from 'decimal.js';
import { z } from 'zod';
import { visibleText } from './pasted-text';

/** A decimal string with two decimals, such as `"120.00"`. Never a JavaScript number. */
export type Money = string;

export const money = z.string().meta({ example: '120.00' });

function amountLike(pattern: RegExp): z.ZodString {
  return z
    .string('Write the amount as a string, such as "120.00"')
    .regex(pattern, {
      error: 'Use an amount such as 120.00, with at most 12 digits and two decimals',
      abort: true,
    })
    .overwrite(roundMoney)
    .meta({ example: '120.00' });
}

export const amountOrZero = amountLike(/^\d{1,12}(\.\d{1,2})?$/);
export const signedAmount = amountLike(/^-?\d{1,12}(\.\d{1,2})?$/);

export const amount = amountOrZero.refine((value) => value !== '0.00', 'Must be more than zero');

export const currencyCode = z.string().regex(/^[A-Z]{3}$/, 'Use a code such as NGN');

/** From a plain decimal of any precision. */
export function roundMoney(figure: string): Money {
  return new Decimal(figure).toFixed(2);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return amounts.reduce((sum, value) => sum.plus(value), new Decimal(0)).toFixed(2);
}

export function subtractMoney(value: Money, less: Money): Money {
  return new Decimal(value).minus(less).toFixed(2);
}

export function multiplyMoney(value: Money, quantity: number): Money {
  return new Decimal(value).times(quantity).toFixed(2);
}

export function exceeds(value: Money, limit: Money): boolean {
  return new Decimal(value).greaterThan(limit);
}

const currencySigns: Record<string, string> = { NGN: '₦', USD: '$', EUR: '€', GBP: '£', INR: '₹' };

/** Works on the digits, because `Intl` on a phone would pass them through a float. */
export function formatMoney(value: Money, currency: string): string {
  const decimal = new Decimal(value);
  const digits = decimal
    .abs()
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${decimal.isNegative() ? '-' : ''}${currencySigns[currency] ?? `${currency} `}${digits}`;
}

/** In threes, or in India's twos and a three. */
const groupedBy = (mark: string): string => `[1-9]\\d{0,2}(?:${mark}\\d{2,3})*${mark}\\d{3}`;

/** A lone dot before three digits is in none of these: 1.500 could be meant either way. */
const TYPED_AMOUNTS = [
  new RegExp(`^(\\d+|${groupedBy("[\\s']")})(?:[.,](\\d{1,2}))?$`),
  new RegExp(`^(${groupedBy(',')})(?:\\.(\\d{1,2}))?$`),
  new RegExp(`^(${groupedBy('\\.')}),(\\d{1,2})$`),
];

/** Reads an amount as a person types it: grouped, with a decimal comma, or with its currency. */
export function typedAmount(currency: string): z.ZodType<Money, string> {
  return z
    .string()
    .overwrite((typed) => {
      const figure = visibleText(typed)
        .toUpperCase()
        .replace(currency, '')
        .replace(currencySigns[currency] ?? '', '')
        .trim();
      const [, whole, cents = '0'] =
        TYPED_AMOUNTS.map((form) => form.exec(figure)).find(Boolean) ?? [];
      return whole ? `${whole.replace(/\D/g, '')}.${cents}` : typed;
    })
    .pipe(amountOrZero);
}
