import type { Glyph } from '../components/Icon';
import type { ScreenName } from '../types/screens';

export interface Tab {
  /** Its first screen, which also gives the tab its label and its permission. */
  root: ScreenName;
  icon: Glyph;
  chosenIcon: Glyph;
}

export const tabs: readonly Tab[] = [
  { root: 'Dashboard', icon: 'grid-outline', chosenIcon: 'grid' },
  { root: 'Orders', icon: 'receipt-outline', chosenIcon: 'receipt' },
  { root: 'Riders', icon: 'bicycle-outline', chosenIcon: 'bicycle' },
  { root: 'Stores', icon: 'storefront-outline', chosenIcon: 'storefront' },
  { root: 'Finance', icon: 'wallet-outline', chosenIcon: 'wallet' },
  {
    root: 'More',
    icon: 'ellipsis-horizontal-circle-outline',
    chosenIcon: 'ellipsis-horizontal-circle',
  },
];

export const tabRoute = (root: ScreenName): string => `${root}Tab`;
