import { statusesUnderReview } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Notice } from '../../components/Notice';
import { RecordHeading } from '../../components/RecordHeading';
import { ActionBar } from '../../features/actions/ActionBar';
import { LoadedPage } from '../../features/loading/Loaded';
import { storeActions } from '../../features/stores/actions';
import { LikelyDuplicates } from '../../features/stores/LikelyDuplicates';
import { reviewStatusLook } from '../../features/stores/looks';
import {
  AddressCard,
  BankCard,
  DocumentsCard,
  HistoryCard,
  HoursCard,
  ProfileCard,
} from '../../features/stores/StoreCards';
import type { ScreenProps } from '../../types/screens';

export function StoreDetail({ route, navigation }: ScreenProps<'StoreDetail'>): ReactElement {
  const { id } = route.params;
  const read = useRead('getStore', { params: { id } });
  const edit = (): void => navigation.navigate('EditStore', { id });
  return (
    <LoadedPage read={read} footer={(store) => <ActionBar actions={storeActions(store, edit)} />}>
      {(store) => {
        const status = reviewStatusLook(store.reviewStatus);
        return (
          <>
            <RecordHeading caption="Partner store" title={store.name} status={status} />
            {store.reviewNote ? (
              <Notice
                tone={status.tone}
                icon="chatbox-outline"
                message={`Review note: ${store.reviewNote}`}
              />
            ) : null}
            {statusesUnderReview.includes(store.reviewStatus) && <LikelyDuplicates store={store} />}
            <ProfileCard store={store} />
            <AddressCard store={store} />
            <HoursCard store={store} />
            <BankCard store={store} />
            <DocumentsCard store={store} />
            <HistoryCard store={store} />
          </>
        );
      }}
    </LoadedPage>
  );
}
