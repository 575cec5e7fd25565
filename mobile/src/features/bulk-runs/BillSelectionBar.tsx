import {
  billActions,
  judgeBillAction,
  limits,
  sumMoney,
  type BillAction,
  type BillPayment,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { call } from '../../api/client';
import { Button } from '../../components/Button';
import { PinnedBar } from '../../components/Page';
import { useNavigator } from '../../services/navigation';
import { useStaff } from '../../store/session';
import { ActionTrigger } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import type { BillQuery } from '../bill-payments/filters';
import { RetryWarnings } from '../bill-payments/RetryWarnings';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { everyRow } from '../selection/every-row';
import { SelectionBar, type BulkAction } from '../selection/SelectionBar';
import type { Selection } from '../selection/use-selection';
import { bulkWording } from './wording';

interface Props {
  query: BillQuery;
  selection: Selection<BillPayment>;
}

/** Chooses among a list's failed bills, and starts a run of retries or refunds. */
export function BillSelectionBar({ query, selection }: Props): ReactElement {
  const { role } = useStaff();
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const { send, busy } = useToastedSend();
  const total = (bills: readonly BillPayment[]) =>
    money(sumMoney(bills.map(({ amount }) => amount)));
  const allFailed = () =>
    everyRow(
      (page) => call('listBillPayments', { query: { ...query, ...page, status: 'failed' } }),
      limits.billsPerBulkRun,
    );

  function bulkActionOf(action: BillAction): BulkAction<BillPayment> {
    const { label, effect } = bulkWording[action];
    return {
      label,
      judge: (bill) => judgeBillAction(action, bill, role),
      confirm: (bills) => ({
        title: `${label} ${counted(bills.length, 'bill')} for ${total(bills)}?`,
        message: effect,
        body: action === 'retry' && <RetryWarnings bills={bills} />,
        label,
        async send(write) {
          const items = bills.map(({ id, version }) => ({ id, version }));
          const { id } = await write('actOnBillPayments', { body: { action, items, wait: false } });
          selection.end();
          navigator.navigate('BulkRunDetail', { id });
          return undefined;
        },
      }),
    };
  }

  if (selection.chosen) {
    const actions = billActions.map(bulkActionOf);
    return (
      <SelectionBar
        selection={selection}
        noun="bill"
        actions={actions}
        all={allFailed}
        summary={total}
      />
    );
  }
  return (
    <PinnedBar>
      <View className="flex-row gap-2">
        <Button
          compact
          kind="outline"
          label="Select"
          className="flex-1"
          onPress={() => selection.choose([])}
        />
        <ActionTrigger
          compact
          label="Select all failed"
          className="flex-1"
          busy={busy}
          onPress={() => send(async () => void selection.choose(await allFailed()))}
        />
      </View>
    </PinnedBar>
  );
}
