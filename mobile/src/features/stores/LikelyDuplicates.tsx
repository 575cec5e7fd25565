import {
  labelTable,
  reviewStatusLabels,
  type Likeness,
  type Store,
  type StoreProfile,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Notice } from '../../components/Notice';

const shared = labelTable<Likeness>({ phone: 'phone number', nameAndPlace: 'name and place' });

type Candidate = Pick<StoreProfile, 'name' | 'phone' | 'address'> & Partial<Pick<Store, 'id'>>;

/** Warns of the stores that this one is likely to repeat. It shows nothing when there are none. */
export function LikelyDuplicates({ store }: { store: Candidate }): ReactElement {
  const { id: exceptId, name, phone, address } = store;
  const query = { name, phone, lat: address.lat, lng: address.lng, exceptId };
  const { data } = useRead('listLikelyDuplicateStores', { query });
  return (
    <>
      {data?.items.map((other) => (
        <Notice
          key={other.id}
          icon="copy-outline"
          message={`May be a duplicate: ${other.name} (${reviewStatusLabels[other.reviewStatus]}) has the same ${shared[other.likeness]}.`}
        />
      ))}
    </>
  );
}
