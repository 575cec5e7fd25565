import type { Coordinates } from '@delivery-ops/domain';
import { useMemo, type ReactElement } from 'react';
import { useWatch, type UseFormSetValue } from 'react-hook-form';
import { Platform } from 'react-native';
import { useList } from '../../api/reads';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FormField, Labelled } from '../../components/TextField';
import { AddressMap } from './AddressMap';
import { typedCoordinates, type StoreControl, type StoreDraft } from './form';

/** Six decimals are about a tenth of a metre. */
const DECIMALS = 6;

const hint = `Tap the map to place it, or type the coordinates.${Platform.OS === 'web' ? ' Rings mark active stores.' : ''}`;

interface Props {
  control: StoreControl;
  setValue: UseFormSetValue<StoreDraft>;
}

export function AddressFields({ control, setValue }: Props): ReactElement {
  const [lat, lng] = useWatch({ control, name: ['address.lat', 'address.lng'] });
  const { data: stores } = useList('listStores', { query: { reviewStatus: 'active' } });
  const neighbours = useMemo(() => stores?.map(({ address }) => address), [stores]);

  function placePin(place: Coordinates): void {
    for (const axis of ['lat', 'lng'] as const) {
      setValue(`address.${axis}`, place[axis].toFixed(DECIMALS), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return (
    <Card caption="Address">
      <FormField control={control} name="address.text" label="Street address" />
      <Labelled label="Pin" hint={hint}>
        <AddressMap
          // A map with no pin opens on the other stores, once they are known.
          key={neighbours ? 'among stores' : 'alone'}
          label="Map to place the pin"
          pin={typedCoordinates.safeParse({ lat, lng }).data}
          landmarks={neighbours}
          onPressGround={placePin}
        />
      </Labelled>
      <Columns>
        <FormField
          control={control}
          name="address.lat"
          label="Latitude"
          keyboardType="numbers-and-punctuation"
        />
        <FormField
          control={control}
          name="address.lng"
          label="Longitude"
          keyboardType="numbers-and-punctuation"
        />
      </Columns>
    </Card>
  );
}
