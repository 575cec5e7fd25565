import type { BillAction, BillPayment, BulkResult } from '@delivery-ops/domain';
import { create } from 'zustand';
import { failureOf } from '../../api/failure';
import { createWriter } from '../../api/writes';
import { toast } from '../../components/Toasts';
import { navigationRef } from '../../services/navigation';
import { useSession } from '../../store/session';
import { counted } from '../payments/wording';

/** Few enough that a slow provider cannot outlast the request, and that progress is seen. */
const BILLS_PER_CALL = 5;

export interface BulkRun {
  action: BillAction;
  bills: readonly BillPayment[];
  results: readonly BulkResult[];
}

export const deeds: Record<BillAction, { doing: string; done: string }> = {
  retry: { doing: 'Retrying', done: 'Retried' },
  refund: { doing: 'Refunding', done: 'Refunded' },
};

export function describeRun({ action, bills, results }: BulkRun): string {
  const { doing, done } = deeds[action];
  return results.length < bills.length
    ? `${doing}: ${results.length} of ${bills.length} done`
    : `${done} ${results.filter(({ ok }) => ok).length} of ${counted(bills.length, 'bill')}`;
}

/** Outside the screen, so that a run and its results outlast leaving the list. */
export const useBulkRun = create<{ run?: BulkRun }>(() => ({}));

export function dismissBulkRun(): void {
  useBulkRun.setState({ run: undefined });
}

useSession.subscribe(({ staff }) => staff ?? dismissBulkRun());

export async function startBulkRun(
  action: BillAction,
  bills: readonly BillPayment[],
): Promise<void> {
  const write = createWriter();

  async function sendFirstOf(rest: readonly BillPayment[]): Promise<BulkResult[]> {
    const items = rest.slice(0, BILLS_PER_CALL).map(({ id, version }) => ({ id, version }));
    try {
      return (await write('actOnBillPayments', { body: { action, items } })).results;
    } catch (error) {
      // The server may have acted on this call before its reply was lost.
      const unanswered = `Not confirmed. ${failureOf(error).message}`;
      return rest.map(({ id }, index) => ({
        id,
        ok: false,
        message: index < items.length ? unanswered : 'Not sent, because an earlier call failed',
      }));
    }
  }

  let run: BulkRun = { action, bills, results: [] };
  useBulkRun.setState({ run });
  while (run.results.length < bills.length) {
    const results = await sendFirstOf(bills.slice(run.results.length));
    // Signing out ends the run: the rest must not be sent in the next person's name.
    if (useBulkRun.getState().run !== run) return;
    run = { ...run, results: [...run.results, ...results] };
    useBulkRun.setState({ run });
  }
  if (navigationRef.getCurrentRoute()?.name !== 'BillPayments') {
    const report = run.results.every(({ ok }) => ok) ? toast.success : toast.error;
    report(`${describeRun(run)}. The results are in Bill payments.`);
  }
}
