import type { LiveList } from '../live/lists';
import type { Instant } from '../time';
import type { RiderFilter } from './routes';
import type { Rider } from './schemas';

export const liveRiders: LiveList<Rider & { createdAt: Instant }, RiderFilter> = {
  topic: 'riders',
  filters: {
    status: (rider, statuses) => statuses.includes(rider.status),
    online: (rider, online) => rider.online === online,
  },
  sortOf: () => ({ time: 'createdAt', newestFirst: true }),
};
