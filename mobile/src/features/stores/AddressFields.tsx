import type { Coordinates } from '@delivery-ops/domain';
import { useMemo, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormSetValue } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { useList } from '../../api/reads';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FormField, Labelled } from '../../components/TextField';
import { AddressMap } from './AddressMap';
import { splitCoordinates, typedCoordinates, type StoreControl, type StoreDraft } from './form';

/** Six decimals are about a tenth of a metre. */
const DECIMALS = 6;

const hint = `Tap the map to place it, or paste the coordinates.${Platform.OS === 'web' ? ' Rings mark active stores.' : ''}`;

interface Props {
  control: StoreControl;
  setValue: UseFormSetValue<StoreDraft>;
}

export function AddressFields({ control, setValue }: Props): ReactElement {
  const [lat, lng] = useWatch({ control, name: ['address.lat', 'address.lng'] });
  const { isSubmitted } = useFormState({ control });
  const { data: stores } = useList('listStores', { query: { reviewStatus: 'active' } });
  const neighbours = useMemo(() => stores?.map(({ address }) => address), [stores]);

  function fill(typed: Record<keyof Coordinates, string>): void {
    for (const axis of ['lat', 'lng'] as const) {
      setValue(`address.${axis}`, typed[axis], { shouldDirty: true, shouldValidate: true });
    }
  }

  function placePin(place: Coordinates): void {
    fill({ lat: place.lat.toFixed(DECIMALS), lng: place.lng.toFixed(DECIMALS) });
  }

  /** A pasted pair fills both fields at once. One that is being typed waits until it is left. */
  function takingPairs(axis: keyof Coordinates): TextInputProps {
    const before = { lat, lng }[axis];
    return {
      keyboardType: 'numbers-and-punctuation',
      onChangeText(typed) {
        const isKeystroke = typed.slice(0, -1) === before || before.slice(0, -1) === typed;
        const pair = !isKeystroke && splitCoordinates(typed);
        if (pair) fill(pair);
        else setValue(`address.${axis}`, typed, { shouldDirty: true, shouldValidate: isSubmitted });
      },
      onBlur() {
        const pair = splitCoordinates(before);
        if (pair) fill(pair);
      },
    };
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
          onPressMap={placePin}
        />
      </Labelled>
      <Columns>
        <FormField control={control} name="address.lat" label="Latitude" {...takingPairs('lat')} />
        <FormField control={control} name="address.lng" label="Longitude" {...takingPairs('lng')} />
      </Columns>
    </Card>
  );
}
