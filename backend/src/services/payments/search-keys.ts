import type { BillPayment, PaymentAttempt } from '@delivery-ops/domain';
import { endingsOf, keysOf } from '../../database/text-search';

/** Texts as they are stored for search and searched for: case, spacing and dashes do not count. */
export function searchable(text: string): string {
  return text.toLowerCase().replace(/[\s#().+-]/g, '');
}

/** What people read out is found by any part. Our own long refs are only ever pasted whole. */
export function searchKeysOf(
  { id, customerName, customerRef }: BillPayment,
  attemptLog: Pick<PaymentAttempt, 'ref' | 'providerRef'>[],
): string {
  const spoken = [id, customerName, customerRef, ...attemptLog.map((one) => one.providerRef ?? '')];
  const pasted = attemptLog.map(({ ref }) => searchable(ref));
  return keysOf([...spoken.flatMap((word) => endingsOf(searchable(word))), ...pasted]);
}
