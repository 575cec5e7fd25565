import { invalidInput } from '../core/errors';
import type { Context } from './context';

export function requireOwnCurrency({ settings: { currency } }: Context, given: string): void {
  if (given !== currency) {
    throw invalidInput({ field: 'currency', message: `This business uses ${currency}` });
  }
}
