import { SECOND } from '@delivery-ops/domain';

/** A silent rider goes offline by time alone, which no live message reports. */
export const riderPolling = { refetchInterval: 30 * SECOND };
