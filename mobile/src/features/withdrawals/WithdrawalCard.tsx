import { formatMoney, isOverLimit, NEEDS_SUPER_ADMIN, type Withdrawal } from '@delivery-ops/domain';
import { memo, type ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useStaff } from '../../store/session';
import { useAge } from '../time/hooks';
import { ownerLooks, withdrawalStatusLook } from './looks';

interface Props {
  withdrawal: Withdrawal;
}

export const WithdrawalCard = memo(function WithdrawalCard({ withdrawal }: Props): ReactElement {
  const { id, amount, availableBalance, currency, status } = withdrawal;
  const navigator = useNavigator();
  const staff = useStaff();
  const age = useAge(withdrawal.createdAt);
  const owner = ownerLooks[withdrawal.ownerType];
  return (
    <RecordCard
      mark={owner}
      title={formatMoney(amount, currency)}
      subtitle={`${withdrawal.ownerName} · ${owner.label}`}
      status={withdrawalStatusLook(status)}
      onPress={() => navigator.navigate('WithdrawalDetail', { id })}
    >
      <Remark icon="wallet-outline" text={`${formatMoney(availableBalance, currency)} available`} />
      <Remark icon="time-outline" text={age} />
      {status === 'pending' && isOverLimit(amount, staff) && (
        <Remark icon="lock-closed-outline" tone="amber" text={NEEDS_SUPER_ADMIN} />
      )}
    </RecordCard>
  );
});
