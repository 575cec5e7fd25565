import type { ReactElement, ReactNode } from 'react';
import { createContext, use, useEffect, useState } from 'react';
import { RefreshControl, ScrollView, View, type RefreshControlProps } from 'react-native';
import { usePalette } from '../theme/use-palette';
import { useScrollToField } from './use-scroll-to-field';
import { WrongFieldNotice } from './WrongFieldNotice';

/** Spins for a pull only: a live refresh must not push the content down. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [refreshing, setRefreshing] = useState(false);
  const { brand, card } = usePalette().colors;
  return (
    refresh && (
      <RefreshControl
        refreshing={refreshing}
        tintColor={brand}
        colors={[brand]}
        progressBackgroundColor={card}
        onRefresh={() => {
          setRefreshing(true);
          void refresh().finally(() => setRefreshing(false));
        }}
      />
    )
  );
}

/** Told the height of a screen's pinned bar, so that what floats can keep clear of it. */
export const NotePinnedHeight = createContext<(height: number) => void>(() => undefined);

/** Stays at the bottom of a screen, in reach of a thumb and above the keyboard. */
export function PinnedBar({ children }: { children: ReactNode }): ReactElement {
  const noteHeight = use(NotePinnedHeight);
  useEffect(() => () => noteHeight(0), [noteHeight]);
  return (
    <View
      onLayout={({ nativeEvent }) => noteHeight(nativeEvent.layout.height)}
      className="gap-2 border-t border-line bg-card px-4 py-3"
    >
      {children}
    </View>
  );
}

interface Props {
  /** Shown under the scrolling content: an `ActionBar` or a `PinnedBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a detail, form or menu screen. */
export function Page({ footer, onRefresh, children }: Props): ReactElement {
  return (
    <View className="flex-1">
      <WrongFieldNotice>
        <ScrollView
          {...useScrollToField()}
          tabIndex={0}
          className="flex-1"
          contentContainerClassName="w-full max-w-page gap-3 self-center p-4"
          keyboardShouldPersistTaps="handled"
          refreshControl={usePullToRefresh(onRefresh)}
        >
          {children}
        </ScrollView>
      </WrongFieldNotice>
      {footer}
    </View>
  );
}
