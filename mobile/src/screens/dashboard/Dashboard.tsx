import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Columns } from '../../components/Columns';
import { CountTile } from '../../components/CountTile';
import { Greeting } from '../../features/dashboard/Greeting';
import { StuckOrders } from '../../features/dashboard/StuckOrders';
import { LoadedPage } from '../../features/loading/Loaded';
import { stuckPolling } from '../../features/orders/filters';
import { useCan } from '../../store/session';
import type { ScreenParams, ScreenProps } from '../../types/screens';

export function Dashboard({ navigation }: ScreenProps<'Dashboard'>): ReactElement {
  const reading = useRead('getDashboard', {}, stuckPolling);
  const readsOrders = useCan('orders.read');
  const openOrders = (filters: ScreenParams['Orders']) =>
    readsOrders ? () => navigation.navigate('Orders', filters) : undefined;

  return (
    <LoadedPage reading={reading}>
      {({ ordersToday, stuckOrders, onlineRiders }) => {
        const total = Object.values(ordersToday).reduce((sum, count) => sum + count, 0);
        return (
          <>
            <Greeting summary={`${total} ${total === 1 ? 'order' : 'orders'} today`} />
            <Columns>
              <CountTile
                label="Orders today"
                icon="receipt-outline"
                tone="brand"
                figure={total}
                onPress={openOrders({ date: 'today' })}
              />
              {stuckOrders !== undefined && (
                <CountTile
                  label="Stuck orders"
                  icon="hourglass-outline"
                  tone={stuckOrders > 0 ? 'red' : 'grey'}
                  figure={stuckOrders}
                  onPress={openOrders({ status: 'stuck' })}
                />
              )}
              {onlineRiders !== undefined && (
                <CountTile
                  label="Online riders"
                  icon="bicycle-outline"
                  tone="green"
                  figure={onlineRiders}
                />
              )}
            </Columns>
            {readsOrders && <StuckOrders />}
          </>
        );
      }}
    </LoadedPage>
  );
}
