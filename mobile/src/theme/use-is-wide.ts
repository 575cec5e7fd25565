import { Dimensions, useWindowDimensions } from 'react-native';

/** From here on, the tabs are a side rail and a list sits beside its record. */
const WIDE_FROM = 1024;

export function isWide(): boolean {
  return Dimensions.get('window').width >= WIDE_FROM;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
