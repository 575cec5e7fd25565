import { create } from 'zustand';
import type { TrayItem } from './types';

/** The browser's tray. Its items show one after another, and a phone never has any. */
export const useBanner = create<{ queue: TrayItem[]; tapped?: TrayItem }>(() => ({ queue: [] }));

export function closeBanner(id: string): void {
  useBanner.setState(({ queue }) => ({ queue: queue.filter((item) => item.id !== id) }));
}
