import type { ReactElement } from 'react';
import { useList } from '../../api/reads';
import { Row, RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../services/navigation';
import { Loaded } from '../loading/Loaded';

const STORES_SHOWN = 3;

/** Of the newest page of submissions, those that have waited longest. */
export function StoresToReview(): ReactElement {
  const navigator = useNavigator();
  const stores = useList('listStores', { query: { reviewStatus: 'pendingReview' } });
  return (
    <Loaded read={stores}>
      {(newestFirst) => (
        <RowGroup caption="To review">
          {newestFirst
            .slice(-STORES_SHOWN)
            .reverse()
            .map(({ id, name, address }) => (
              <Row
                key={id}
                icon="storefront-outline"
                tone="cyan"
                label={name}
                detail={address.text}
                onPress={() => navigator.navigate('StoreDetail', { id })}
              />
            ))}
          {newestFirst.length === 0 && (
            <Row icon="checkmark-done-outline" tone="green" label="No store is waiting for you" />
          )}
        </RowGroup>
      )}
    </Loaded>
  );
}
