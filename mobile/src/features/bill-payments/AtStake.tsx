import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { counted } from '../numbers/counted';
import { useMoneyFormat } from '../numbers/use-money-format';
import { billPolling } from './filters';

export function AtStake(): ReactElement | null {
  const money = useMoneyFormat();
  const { data } = useRead('getBillAttention', {}, billPolling);
  const navigator = useNavigator();
  if (!data) return null;
  return (
    <View className="items-start gap-2">
      <Text variant="label" tone="red">
        {`${money(data.amount)} at stake in ${counted(data.count, 'bill')}`}
      </Text>
      {/* Cases of payouts and of unknown operations have no bill to list. */}
      {data.openCases > 0 && (
        <Button
          compact
          kind="soft"
          icon="flag-outline"
          label={`${counted(data.openCases, 'open case')} · ${money(data.amountInCases)}`}
          onPress={() => navigator.navigate('PaymentCases')}
        />
      )}
    </View>
  );
}
