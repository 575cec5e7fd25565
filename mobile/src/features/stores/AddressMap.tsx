import type { Coordinates } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MarkerMap } from '../../components/maps/MarkerMap';
import type { MarkerMapProps } from '../../components/maps/markers';

interface Props extends Pick<MarkerMapProps, 'label' | 'landmarks' | 'onPressMap'> {
  pin: Coordinates | undefined;
}

export function AddressMap({ pin, ...map }: Props): ReactElement {
  return (
    <View className={`overflow-hidden rounded-md bg-muted ${map.onPressMap ? 'h-64' : 'h-44'}`}>
      <MarkerMap
        {...map}
        inPage
        followed={pin && [pin]}
        markers={pin ? [{ ...pin, id: 'store', label: "The store's pin", tone: 'brand' }] : []}
      />
    </View>
  );
}
