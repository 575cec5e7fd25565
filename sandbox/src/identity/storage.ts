import { SECOND } from '@delivery-ops/domain';
import type { AdapterFactory, AdapterPayload } from 'oidc-provider';

/** Keeps the provider's records in memory until they expire. */
export const keepInMemory: AdapterFactory = (kind) => {
  const records = new Map<string, AdapterPayload>();
  return {
    async upsert(id, payload, expiresIn) {
      // With no session to leave, a person can change accounts without a sign-out page.
      if (kind === 'Session') return;
      records.set(id, payload);
      setTimeout(() => records.delete(id), expiresIn * SECOND).unref();
    },
    async consume(id) {
      const record = records.get(id);
      if (record) record.consumed = Math.floor(Date.now() / SECOND);
    },
    async destroy(id) {
      records.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id);
    },
    find: async (id) => records.get(id),
    findByUid: async () => undefined,
    findByUserCode: async () => undefined,
  };
};
