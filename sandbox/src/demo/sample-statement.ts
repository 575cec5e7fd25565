import {
  walkAcknowledgedOperations,
  type OurOperation,
} from '@delivery-ops/backend/repositories/statements';
import type { Server } from '@delivery-ops/backend/server';
import {
  businessDayOf,
  formatMoney,
  shiftDay,
  spanOfDay,
  sumMoney,
  type Money,
} from '@delivery-ops/domain';
import { CITY_CURRENCY, CITY_TIME_ZONE } from './city/districts';

const PATH = '/sample-statement.csv';
const DAYS = 7;

const vendorWords = {
  open: 'Processing',
  failed: 'Declined',
  delivered: 'Successful',
  reversed: 'Reversed',
};

type Line = Pick<OurOperation, 'createdAt' | 'providerRef' | 'category' | 'amount' | 'state'>;

/** One difference of each kind: another amount, a row left out, a failure charged for, and a stranger's row. */
function withMistakes(lines: Line[]): Line[] {
  const [, dearer, omitted, copied] = lines.filter(({ state }) => state === 'delivered');
  const charged = lines.findLast(({ state }) => state === 'failed');
  return lines.flatMap((line): Line | Line[] => {
    if (line === dearer) return { ...line, amount: sumMoney([line.amount, '100.00']) };
    if (line === charged) return { ...line, state: 'delivered' };
    if (line === copied) return [line, { ...line, providerRef: 'PRV-0000C0FFEE' }];
    return line === omitted ? [] : line;
  });
}

/** Serves last week's bills as a vendor would list them, and gives the address. */
export function serveSampleStatement({ app, context }: Server, origin: string): string {
  app.get(PATH, { schema: { hide: true } }, async (_, reply) => {
    const today = businessDayOf(context.clock.now(), CITY_TIME_ZONE);
    const startOf = (daysAgo: number) => spanOfDay(shiftDay(today, -daysAgo), CITY_TIME_ZONE).from;
    const bills: Line[] = [];
    for await (const page of walkAcknowledgedOperations(context.database.db, {
      from: startOf(DAYS),
      until: startOf(0),
    })) {
      bills.push(...page.filter(({ category }) => category));
    }

    const debit = (amount: Money): string => `"(${formatMoney(amount, CITY_CURRENCY)})"`;
    const lines = withMistakes(bills);
    const charged = lines.filter(({ state }) => state === 'delivered').map(({ amount }) => amount);
    const rows = [
      ['\ufeffDemo Vending: made up for the demo'],
      [],
      ['Date', 'Transaction ID', 'Service', 'Debit', 'Status'],
      ...lines.map(({ createdAt, providerRef, category, amount, state }) => [
        businessDayOf(createdAt, CITY_TIME_ZONE),
        providerRef,
        category,
        debit(amount),
        vendorWords[state],
      ]),
      ['Total', '', '', debit(sumMoney(charged)), ''],
    ];
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment')
      .send(rows.join('\r\n'));
  });
  return origin + PATH;
}
