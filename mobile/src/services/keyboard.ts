import type { RefObject } from 'react';
import type { View } from 'react-native';

// A phone moves the focus by itself, and has Back for Escape.

export const useTakesFocus = (_isOpened: boolean): RefObject<View | null> | undefined => undefined;

export const useEscape = (_onEscape: (() => void) | undefined): void => undefined;
