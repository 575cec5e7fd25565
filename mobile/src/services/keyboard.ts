import { useEffect, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';

/** Takes the focus from a field of the screen beneath. */
export function useTakesFocus(isOpened: boolean): RefObject<View | null> | undefined {
  useEffect(() => {
    if (isOpened) Keyboard.dismiss();
  }, [isOpened]);
  return undefined;
}

/** A phone has Back for that. */
export const useEscape = (_onEscape: (() => void) | undefined): void => undefined;
