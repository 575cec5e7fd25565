import {
  judgeBillAction,
  limits,
  refuse,
  sumMoney,
  type BillAction,
  type BillPayment,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { call } from '../../api/client';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PinnedBar } from '../../components/Page';
import { Text } from '../../components/Text';
import { useStaff } from '../../store/session';
import { askToConfirm } from '../actions/action';
import { ActionTrigger } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import { counted, useMoneyFormat } from '../payments/wording';
import type { BillQuery } from './filters';

const NONE_CHOSEN = 'Tap the failed bills to act on';

const wording: Record<BillAction, { label: string; effect: string }> = {
  retry: { label: 'Retry', effect: 'Each goes to its biller again and uses one attempt.' },
  refund: { label: 'Refund', effect: "Each goes to its customer's wallet. This is final." },
};

/** Also those that the list has not been scrolled to. */
async function everyFailedBill(query: BillQuery, cursor?: string): Promise<BillPayment[]> {
  const { items, nextCursor } = await call('listBillPayments', {
    query: { ...query, status: 'failed', limit: limits.rowsPerPage, cursor },
  });
  return nextCursor ? [...items, ...(await everyFailedBill(query, nextCursor))] : items;
}

interface Props {
  query: BillQuery;
  /** As the person saw them when choosing. Undefined until they start to choose. */
  chosen: readonly BillPayment[] | undefined;
  onChoose: (bills: BillPayment[] | undefined) => void;
  onStart: (action: BillAction, bills: readonly BillPayment[]) => void;
}

export function BulkBar({ query, chosen, onChoose, onStart }: Props): ReactElement {
  const { role } = useStaff();
  const money = useMoneyFormat();
  const { send, busy } = useToastedSend();
  const total = (bills: readonly BillPayment[]) =>
    money(sumMoney(bills.map(({ amount }) => amount)));
  const chooseAll = () =>
    send(async () => {
      onChoose(await everyFailedBill(query));
      return undefined;
    });

  if (!chosen) {
    return (
      <PinnedBar>
        <View className="flex-row gap-2">
          <Button
            compact
            kind="outline"
            label="Select"
            className="flex-1"
            onPress={() => onChoose([])}
          />
          <ActionTrigger
            compact
            label="Select all failed"
            className="flex-1"
            busy={busy}
            onPress={chooseAll}
          />
        </View>
      </PinnedBar>
    );
  }

  const trigger = (action: BillAction) => {
    const { label, effect } = wording[action];
    const verdicts = chosen.map((bill) => judgeBillAction(action, bill, role));
    const bills = chosen.filter((_, index) => verdicts[index]?.allowed);
    const refusals = verdicts.flatMap((verdict) => (verdict.allowed ? [] : verdict.message));
    const leftOut = [...new Set(refusals)].map((reason) => {
      const count = refusals.filter((other) => other === reason).length;
      return <Notice key={reason} message={`${counted(count, 'bill')} left out: ${reason}`} />;
    });
    const ask = () =>
      askToConfirm({
        title: `${label} ${counted(bills.length, 'bill')} for ${total(bills)}?`,
        message: effect,
        body: leftOut,
        label,
        send: async () => void onStart(action, bills),
      });
    const message = refusals[0] ?? NONE_CHOSEN;
    return (
      <ActionTrigger
        kind={action === 'retry' ? 'primary' : 'outline'}
        label={`${label} ${bills.length}`}
        verdict={bills.length > 0 ? undefined : refuse('blocked', message)}
        className="flex-1"
        onPress={ask}
      />
    );
  };

  return (
    <PinnedBar>
      <View className="flex-row items-center gap-2">
        <Text variant="label" aria-live="polite" className="flex-1">
          {chosen.length > 0 ? `${chosen.length} selected · ${total(chosen)}` : NONE_CHOSEN}
        </Text>
        <Button compact kind="soft" label="Cancel" onPress={() => onChoose(undefined)} />
      </View>
      <View className="flex-row gap-2">
        {trigger('refund')}
        {trigger('retry')}
      </View>
    </PinnedBar>
  );
}
