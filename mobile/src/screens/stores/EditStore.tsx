import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Page } from '../../components/Page';
import { LoadPlaceholder } from '../../features/loading/Loaded';
import { StoreForm } from '../../features/stores/StoreForm';
import type { ScreenProps } from '../../types/screens';

export function EditStore({ route }: ScreenProps<'EditStore'>): ReactElement {
  const read = useRead('getStore', { params: { id: route.params.id } });
  if (!read.data) {
    return (
      <Page>
        <LoadPlaceholder read={read} />
      </Page>
    );
  }
  return <StoreForm key={read.data.id} store={read.data} />;
}

export function NewStore(): ReactElement {
  return <StoreForm />;
}
