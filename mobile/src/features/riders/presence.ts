import { SECOND } from '@delivery-ops/domain';

/** A silent rider goes offline by time alone, which no live message reports. */
export const presencePolling = { refetchInterval: 30 * SECOND };
