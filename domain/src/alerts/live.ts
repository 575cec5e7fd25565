import type { LiveList } from '../live/lists';
import type { AlertFilter } from './routes';
import type { AlertGroup } from './schemas';

export const liveAlertGroups: LiveList<AlertGroup, AlertFilter> = {
  topic: 'alerts',
  filters: { category: (alert, category) => alert.category === category },
  sortOf: () => ({ time: 'raisedAt', newestFirst: true }),
};
