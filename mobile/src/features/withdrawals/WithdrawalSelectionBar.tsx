import {
  concernsAbout,
  judgeWithdrawalApproval,
  sumMoney,
  type RouteInput,
  type Withdrawal,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { call } from '../../api/client';
import { Notice } from '../../components/Notice';
import { serverNow } from '../../store/clock';
import { useStaff } from '../../store/session';
import type { Confirmation } from '../actions/action';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { batchSender } from '../selection/batch-sender';
import { bulkOutcome } from '../selection/bulk-outcome';
import { everyRow } from '../selection/every-row';
import { SelectionBar } from '../selection/SelectionBar';
import type { Selection } from '../selection/use-selection';

interface Props {
  selection: Selection<Withdrawal>;
  query: RouteInput<'listWithdrawals'>['query'];
}

const noun = 'withdrawal';

export function WithdrawalSelectionBar({ selection, query }: Props): ReactElement {
  const staff = useStaff();
  const money = useMoneyFormat();
  const totalOf = (chosen: readonly Withdrawal[]) =>
    money(sumMoney(chosen.map(({ amount }) => amount)));
  const nameOf = ({ ownerName, amount }: Withdrawal) => `${money(amount)} for ${ownerName}`;
  const needsALook = (one: Withdrawal) => concernsAbout(one, staff, serverNow()).length > 0;

  const allUnmarked = () =>
    everyRow(async (page) => {
      const { items, nextCursor } = await call('listWithdrawals', { query: { ...query, ...page } });
      return { items: items.filter((one) => !needsALook(one)), nextCursor };
    });

  function confirm(chosen: readonly Withdrawal[]): Confirmation {
    const send = batchSender(chosen.map(({ id }) => ({ id })));
    const marked = chosen.filter(needsALook).length;
    return {
      title: `Approve ${counted(chosen.length, noun)}?`,
      message: `${totalOf(chosen)} is paid out. This cannot be undone.`,
      body: marked > 0 && (
        <Notice message={`Includes ${counted(marked, noun)} marked for a look`} />
      ),
      label: 'Approve',
      send: async (write) => {
        const results = await send((items) =>
          write('approveWithdrawals', { body: { action: 'approve', items } }),
        );
        return selection.finish(bulkOutcome(chosen, results, { done: 'Approved', noun, nameOf }));
      },
    };
  }

  return (
    <SelectionBar
      selection={selection}
      noun={noun}
      all={allUnmarked}
      summary={totalOf}
      actions={[{ label: 'Approve', judge: (one) => judgeWithdrawalApproval(one, staff), confirm }]}
    />
  );
}
