import { formatMoney, verticalLabels, type Money, type Rider } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Fact } from '../../components/Fact';
import { RecordHeading } from '../../components/RecordHeading';
import { Row, RowGroup } from '../../components/RowGroup';
import { ActionBar } from '../../features/actions/ActionBar';
import { LoadedPage } from '../../features/loading/Loaded';
import { riderActions } from '../../features/riders/actions';
import { formatRating, riderLook } from '../../features/riders/looks';
import { riderPolling } from '../../features/riders/presence';
import { ActiveOrders, VehicleAndLastSeen } from '../../features/riders/RiderFacts';
import { useStaff } from '../../store/session';
import type { ScreenProps } from '../../types/screens';

function RiderSummary({ rider }: { rider: Rider & { balance?: Money } }): ReactElement {
  const { currency } = useStaff();
  return (
    <>
      <RecordHeading caption="Rider" title={rider.name} status={riderLook(rider)} />
      <Card className="gap-3 p-4">
        <Fact label="Phone" value={rider.phone}>
          <CallButton name={rider.name} phone={rider.phone} />
        </Fact>
        <VehicleAndLastSeen rider={rider} />
        <Columns>
          <Fact label="Completed" value={String(rider.completedCount)} />
          <Fact label="Rating" value={formatRating(rider.rating)} />
          <Fact
            label="Serves"
            value={
              rider.verticals.map((kind) => verticalLabels[kind]).join(', ') || 'All verticals'
            }
          />
          {rider.balance !== undefined && (
            <Fact label="Balance" value={formatMoney(rider.balance, currency)} />
          )}
        </Columns>
      </Card>
    </>
  );
}

export function RiderDetail({ route, navigation }: ScreenProps<'RiderDetail'>): ReactElement {
  const read = useRead('getRider', { params: { id: route.params.id } }, riderPolling);
  return (
    <LoadedPage
      read={read}
      summary={(rider) => <RiderSummary rider={rider} />}
      footer={(rider) => <ActionBar actions={riderActions(rider)} />}
    >
      {(rider) => (
        <>
          <RiderSummary rider={rider} />
          <ActiveOrders
            orders={rider.activeOrders}
            onOpen={(id) => navigation.push('OrderDetail', { id })}
          />
          <RowGroup>
            <Row
              icon="receipt-outline"
              label="All their orders"
              onPress={() => navigation.navigate('Orders', { riderId: rider.id, of: rider.name })}
            />
          </RowGroup>
        </>
      )}
    </LoadedPage>
  );
}
