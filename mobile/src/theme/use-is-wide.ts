import { Dimensions, useWindowDimensions } from 'react-native';

/** From here on, the tabs are a side rail and a list sits beside its record. */
const WIDE_FROM = 1024;
/** A narrower screen is a phone's, which stays upright. */
const TABLET_FROM = 600;

export function isWide(): boolean {
  return Dimensions.get('window').width >= WIDE_FROM;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Whether turning or unsplitting this device's screen can make the window wide. */
export function canBecomeWide(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.max(width, height) >= WIDE_FROM && Math.min(width, height) >= TABLET_FROM;
}
