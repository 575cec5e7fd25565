import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Page } from '../../components/Page';
import { Missing } from '../../features/loading/Loaded';
import { StoreForm } from '../../features/stores/StoreForm';
import type { ScreenProps } from '../../types/screens';

export function EditStore({ route }: ScreenProps<'EditStore'>): ReactElement {
  const reading = useRead('getStore', { params: { id: route.params.id } });
  if (!reading.data) {
    return (
      <Page>
        <Missing reading={reading} />
      </Page>
    );
  }
  return <StoreForm key={reading.data.id} store={reading.data} />;
}

export function NewStore(): ReactElement {
  return <StoreForm />;
}
