import { closeBanner, useBanner } from './banner';
import type { Tray } from './types';

/** A banner inside the page needs no permission. */
export const tray: Tray = {
  askPermission: async () => undefined,
  isDenied: async () => false,
  async show(item) {
    useBanner.setState(({ queue }) => {
      const isShown = queue.some(({ id }) => id === item.id);
      if (isShown) return { queue: queue.map((each) => (each.id === item.id ? item : each)) };
      return { queue: item.quiet ? queue : [item, ...queue] };
    });
  },
  dismiss: async (id) => closeBanner(id),
  clear: async () => useBanner.setState({ queue: [] }),
  onTap: (handler) =>
    useBanner.subscribe(({ tapped }, before) => {
      if (tapped && tapped !== before.tapped) handler(tapped.target);
    }),
};
