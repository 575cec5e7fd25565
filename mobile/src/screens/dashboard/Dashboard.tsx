import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { AnalyticsRow } from '../../features/analytics/AnalyticsRow';
import { Greeting } from '../../features/dashboard/Greeting';
import { NextSteps } from '../../features/dashboard/NextSteps';
import { OrdersByVertical } from '../../features/dashboard/OrdersByVertical';
import { TileGrid } from '../../features/dashboard/TileGrid';
import { DispatchButton } from '../../features/dispatch/DispatchButtons';
import { LoadedPage } from '../../features/loading/Loaded';
import { delayPolling } from '../../features/orders/filters';
import { useCan } from '../../store/session';

export function Dashboard(): ReactElement {
  const read = useRead('getDashboard', {}, delayPolling);
  const readsOrders = useCan('orders.read');

  return (
    <LoadedPage read={read}>
      {({ ordersToday, ...counts }) => {
        const total = Object.values(ordersToday).reduce((sum, count) => sum + count, 0);
        return (
          <>
            <Greeting summary={`${total} ${total === 1 ? 'order' : 'orders'} today`} />
            <DispatchButton />
            {readsOrders && <NextSteps {...counts} />}
            <TileGrid counts={{ ...counts, ordersToday: total }} />
            <AnalyticsRow />
            <OrdersByVertical counts={ordersToday} />
          </>
        );
      }}
    </LoadedPage>
  );
}
