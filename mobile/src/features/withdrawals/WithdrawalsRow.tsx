import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Row } from '../../components/RowGroup';
import { StatusChip } from '../../components/StatusChip';
import { useNavigator } from '../../services/navigation';

export function WithdrawalsRow(): ReactElement {
  const navigator = useNavigator();
  const pending = useRead('getDashboard', {}).data?.pendingWithdrawals;
  return (
    <Row
      icon="wallet-outline"
      tone="blue"
      label="Withdrawals"
      detail="Stores and riders"
      onPress={() => navigator.navigate('Withdrawals')}
    >
      {pending ? <StatusChip label={`${pending} pending`} tone="amber" /> : null}
    </Row>
  );
}
