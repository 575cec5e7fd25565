import { verticals, type Dashboard } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '../../components/RowGroup';
import { StatusChip } from '../../components/StatusChip';
import { useNavigator } from '../../services/navigation';
import { useCan } from '../../store/session';
import { verticalLook } from '../orders/looks';

export function OrdersByVertical({ counts }: { counts: Dashboard['ordersToday'] }): ReactElement {
  const navigator = useNavigator();
  const readsOrders = useCan('orders.read');
  return (
    <RowGroup caption="Today by vertical">
      {verticals.map((vertical) => {
        const look = verticalLook(vertical);
        const open = () => navigator.navigate('Orders', { date: 'today', vertical });
        return (
          <Row key={vertical} {...look} onPress={readsOrders ? open : undefined}>
            <StatusChip tone={look.tone} label={counts[vertical].toLocaleString('en')} />
          </Row>
        );
      })}
    </RowGroup>
  );
}
