import { SECOND } from '@delivery-ops/domain';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';

const AT_TOP_PX = 8;
const ROWS_IN_VIEW = 10;
const HANDS_OFF_MS = 3 * SECOND;
/** Lets the list finish holding its place before it is moved on purpose. */
const SETTLE_MS = 150;

interface ScrollAnchor<Item> {
  /** New rows lie above the visible ones. */
  waiting: boolean;
  reveal: () => void;
  listProps: Pick<FlashListProps<Item>, 'onScroll' | 'onTouchStart' | 'onPointerMove'> & {
    ref: RefObject<FlashListRef<Item> | null>;
  };
}

/**
 * New rows land above the visible ones, so nothing moves under a thumb. They slide into view only
 * when the list is at its top and has been left alone.
 */
export function useScrollAnchor<Item extends { id: string }>(
  items: readonly Item[],
  ranked: boolean,
  noteScrolled?: (isScrolled: boolean) => void,
): ScrollAnchor<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const view = useRef({ offset: 0, index: 0, touchedAt: 0 });
  const [waiting, setWaiting] = useState(false);
  const [seen, setSeen] = useState({ topId: items[0]?.id, arrivals: 0 });

  if (items[0]?.id !== seen.topId) {
    const pushedDown = items.some(({ id }) => id === seen.topId);
    setSeen({ topId: items[0]?.id, arrivals: seen.arrivals + Number(pushedDown) });
  }

  useEffect(() => {
    if (seen.arrivals === 0) return;
    const isAtTop = () => view.current.offset < AT_TOP_PX;
    const isWatching = isAtTop() && Date.now() - view.current.touchedAt > HANDS_OFF_MS;
    setTimeout(() => {
      if (isWatching) ref.current?.scrollToOffset({ offset: 0, animated: true });
      else setWaiting(!isAtTop());
    }, SETTLE_MS);
  }, [seen.arrivals]);

  const shown = useRef(items);
  useEffect(() => {
    const [before, list] = [shown.current, ref.current];
    shown.current = items;
    if (ranked || !list || view.current.offset < AT_TOP_PX) return;
    // FlashList loses a row that has left, or that has moved far in a list of the same length.
    const { index } = view.current;
    const wereInView = new Set(before.slice(index, index + ROWS_IN_VIEW).map(({ id }) => id));
    const newIndex = items.findIndex(({ id }) => wereInView.has(id));
    if (newIndex < 0) return;
    view.current.index = newIndex;
    if (Math.abs(newIndex - index) <= 1) return;
    const settling = setTimeout(() => {
      if (list.getFirstVisibleIndex() === index) void list.scrollToIndex({ index: newIndex });
    }, SETTLE_MS);
    return () => clearTimeout(settling);
  }, [items, ranked]);

  const noteTouch = () => (view.current.touchedAt = Date.now());
  return {
    waiting,
    reveal: () => ref.current?.scrollToOffset({ offset: 0, animated: true }),
    listProps: {
      ref,
      onTouchStart: noteTouch,
      onPointerMove: noteTouch,
      onScroll: ({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
        view.current.index = ref.current?.getFirstVisibleIndex() ?? 0;
        noteScrolled?.(view.current.offset >= AT_TOP_PX);
        if (view.current.offset < AT_TOP_PX) setWaiting(false);
      },
    },
  };
}
