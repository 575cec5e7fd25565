import { concernsAbout, formatMoney, type Withdrawal } from '@delivery-ops/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { serverNow } from '../../store/clock';
import { useStaff } from '../../store/session';
import type { RowChoice } from '../selection/use-selection';
import { useAge } from '../time/hooks';
import { ownerLooks, withdrawalStatusLook } from './looks';

interface Props {
  withdrawal: Withdrawal;
  choice?: RowChoice;
}

export const WithdrawalRow = memo(function WithdrawalRow({
  withdrawal,
  choice,
}: Props): ReactElement {
  const { id, amount, availableBalance, currency, status } = withdrawal;
  const navigator = useNavigator();
  const concerns = concernsAbout(withdrawal, useStaff(), serverNow());
  const age = useAge(withdrawal.createdAt);
  const owner = ownerLooks[withdrawal.ownerType];
  return (
    <RecordCard
      mark={choice ? { icon: choice.chosen ? 'checkbox' : 'square-outline', tone: 'brand' } : owner}
      title={formatMoney(amount, currency)}
      subtitle={`${withdrawal.ownerName} · ${owner.label}`}
      status={withdrawalStatusLook(status)}
      checked={choice?.chosen}
      onPress={choice?.toggle ?? (() => navigator.navigate('WithdrawalDetail', { id }))}
    >
      <Remark icon="wallet-outline" text={`${formatMoney(availableBalance, currency)} available`} />
      <Remark icon="time-outline" text={age} />
      {concerns.length > 0 && (
        <View className="w-full flex-row flex-wrap gap-x-3 gap-y-1">
          {concerns.map((concern) => (
            <Remark key={concern} icon="alert-circle-outline" tone="amber" text={concern} />
          ))}
        </View>
      )}
    </RecordCard>
  );
});
