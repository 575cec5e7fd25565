import type { BillAction, BillPayment, BulkResult } from '@delivery-ops/domain';
import { useState } from 'react';
import { failureOf } from '../../api/failure';
import { createWriter } from '../../api/writes';

/** Few enough that a slow provider cannot outlast the request, and that progress is seen. */
const BILLS_PER_CALL = 5;

export interface BulkRun {
  action: BillAction;
  bills: readonly BillPayment[];
  results: readonly BulkResult[];
}

interface BulkRunner {
  run?: BulkRun;
  start: (action: BillAction, bills: readonly BillPayment[]) => Promise<void>;
  dismiss: () => void;
}

export function useBulkRun(): BulkRunner {
  const [run, setRun] = useState<BulkRun>();

  async function start(action: BillAction, bills: readonly BillPayment[]): Promise<void> {
    const write = createWriter();
    let results: BulkResult[] = [];
    setRun({ action, bills, results });
    for (let first = 0; first < bills.length; first += BILLS_PER_CALL) {
      const rest = bills.slice(first);
      const items = rest.slice(0, BILLS_PER_CALL).map(({ id, version }) => ({ id, version }));
      try {
        const reply = await write('actOnBillPayments', { body: { action, items } });
        results = [...results, ...reply.results];
        setRun({ action, bills, results });
      } catch (error) {
        // The server may have acted on this call before its reply was lost.
        const unanswered = `Not confirmed. ${failureOf(error).message}`;
        const abandoned = rest.map(({ id }, index) => ({
          id,
          ok: false,
          message: index < items.length ? unanswered : 'Not sent, because an earlier call failed',
        }));
        return setRun({ action, bills, results: [...results, ...abandoned] });
      }
    }
  }

  return { run, start, dismiss: () => setRun(undefined) };
}
