import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

// react-native-web takes Space as a press on buttons alone.
document.addEventListener('keydown', (event) => {
  const target = event.target as HTMLElement;
  if (event.key !== ' ' || !['checkbox', 'radio', 'switch', 'tab'].includes(target.role ?? ''))
    return;
  event.preventDefault();
  target.click();
});

/** Moves the focus into a view that has just opened, and back to its opener when it closes. */
export function useTakesFocus(isOpened: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isOpened) return;
    const opener = document.activeElement as HTMLElement | null;
    (view.current as HTMLElement | null)?.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [isOpened]);
  return view;
}

export function useEscape(onEscape: (() => void) | undefined): void {
  useEffect(() => {
    const listener = ({ key }: KeyboardEvent) => key === 'Escape' && onEscape?.();
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [onEscape]);
}
