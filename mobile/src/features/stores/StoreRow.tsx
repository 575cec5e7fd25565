import { missingForApproval, statusesUnderReview, type Store } from '@delivery-ops/domain';
import { memo, type ReactElement } from 'react';
import { RecordCard, Remark } from '../../components/RecordCard';
import { useNavigator } from '../../services/navigation';
import { useAge } from '../time/hooks';
import { reviewStatusLook, verticalsOf } from './looks';

export const StoreRow = memo(function StoreRow({ store }: { store: Store }): ReactElement {
  const navigator = useNavigator();
  const age = useAge(store.createdAt);
  const isIncomplete =
    statusesUnderReview.includes(store.reviewStatus) && missingForApproval(store).length > 0;
  return (
    <RecordCard
      mark={{ icon: 'storefront-outline', tone: 'brand' }}
      title={store.name}
      subtitle={`${verticalsOf(store)} · ${store.address.text}`}
      status={reviewStatusLook(store.reviewStatus)}
      onPress={() => navigator.navigate('StoreDetail', { id: store.id })}
    >
      {isIncomplete ? (
        <Remark icon="alert-circle-outline" tone="amber" text="Details missing" />
      ) : (
        <Remark icon="pricetag-outline" text={`${store.commissionPct}% commission`} />
      )}
      <Remark icon="time-outline" text={age} />
    </RecordCard>
  );
});
