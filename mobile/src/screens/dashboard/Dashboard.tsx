import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { SideBySide } from '../../components/SideBySide';
import { AnalyticsRow } from '../../features/analytics/AnalyticsRow';
import { Greeting } from '../../features/dashboard/Greeting';
import { NextSteps } from '../../features/dashboard/NextSteps';
import { OrdersByVertical } from '../../features/dashboard/OrdersByVertical';
import { TileGrid } from '../../features/dashboard/TileGrid';
import { DispatchButton } from '../../features/dispatch/DispatchButtons';
import { LoadedPage } from '../../features/loading/Loaded';
import { counted } from '../../features/numbers/counted';
import { orderPolling } from '../../features/orders/filters';

export function Dashboard(): ReactElement {
  const read = useRead('getDashboard', {}, orderPolling);
  return (
    <LoadedPage read={read}>
      {({ ordersToday, ...counts }) => {
        const total = Object.values(ordersToday).reduce((sum, count) => sum + count, 0);
        return (
          <>
            <Greeting summary={`${counted(total, 'order')} today`} />
            <SideBySide>
              <>
                <DispatchButton waiting={counts.waitingOrders} />
                <NextSteps {...counts} />
                <TileGrid counts={{ ...counts, ordersToday: total }} />
              </>
              <>
                <AnalyticsRow />
                <OrdersByVertical counts={ordersToday} />
              </>
            </SideBySide>
          </>
        );
      }}
    </LoadedPage>
  );
}
