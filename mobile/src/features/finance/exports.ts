import {
  exportNameOf,
  type BusinessDay,
  type Period,
  type RouteInput,
  type Withdrawal,
} from '@delivery-ops/domain';
import { asSignedIn, call } from '../../api/client';
import { download } from '../../api/transport';
import type { Action } from '../actions/action';
import { useToastedSend } from '../actions/use-send';
import { useToday } from '../time/hooks';

const subjects = {
  exportPeriodReport: 'finance-report',
  exportBillPayments: 'bill-payments',
  exportWithdrawals: 'withdrawals',
  exportLedger: 'ledger',
};
export type ExportRoute = keyof typeof subjects;

type Scope = Partial<Period & Record<'date' | 'ownerType' | 'ownerId', string>>;

export async function saveExport<Name extends ExportRoute>(
  route: Name,
  query: RouteInput<Name>['query'] & Scope,
  today: BusinessDay,
): Promise<undefined> {
  const { date, from = date, to = date, ownerType, ownerId }: Scope = query;
  const what = [subjects[route], ownerType, ownerId].filter(Boolean).join('-');
  const fileName = exportNameOf(what, today, { from, to });
  // A phone's downloader has no code for an expired token, so another call renews it first.
  await call('getMe', {});
  await asSignedIn((headers) => download<ExportRoute>(route, { query }, headers, fileName));
}

/** Finance cannot open a store or rider, so their ledger is exported from a withdrawal of theirs. */
export function useLedgerExport(): (owner: Pick<Withdrawal, 'ownerType' | 'ownerId'>) => Action {
  const today = useToday();
  const { send, busy } = useToastedSend();
  return ({ ownerType, ownerId }) => ({
    label: 'Export their ledger',
    icon: 'share-outline',
    isRare: true,
    busy,
    onPress: () => send(() => saveExport('exportLedger', { ownerType, ownerId }, today)),
  });
}
