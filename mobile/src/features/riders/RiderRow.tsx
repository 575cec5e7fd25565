import { vehicleLabels, type Rider } from '@delivery-ops/domain';
import { memo, type ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { formatRating, riderLook, vehicleIcons } from './looks';

export const RiderRow = memo(function RiderRow({ rider }: { rider: Rider }): ReactElement {
  const navigator = useNavigator();
  return (
    <RecordCard
      mark={{ icon: vehicleIcons[rider.vehicle], tone: 'brand' }}
      title={rider.name}
      subtitle={`${vehicleLabels[rider.vehicle]} · ${rider.activeOrderCount} active`}
      status={riderLook(rider)}
      onPress={() => navigator.navigate('RiderDetail', { id: rider.id })}
    >
      <Remark icon="checkmark-done" text={`${rider.completedCount} completed`} />
      <Remark icon="star-outline" text={formatRating(rider.rating)} />
    </RecordCard>
  );
});
