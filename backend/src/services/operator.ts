import { randomBytes, randomUUID } from 'node:crypto';
import { digestOf, newSecret } from '../core/secrets';
import { insertAuditEntry } from '../repositories/audit';
import { insertKey } from '../repositories/platform-keys';
import { upsertSuperAdmin } from '../repositories/staff';
import type { Surroundings } from './context';

/** What someone with the database's address has, with no server running. */
export type OperatorTools = Pick<Surroundings, 'database' | 'clock'>;

interface AdminGrant {
  /** Lower case. */
  email: string;
  name?: string;
  /** Lets the next account with this verified address take the record over. */
  rebind?: boolean;
}

export function grantSuperAdmin(
  { database, clock }: OperatorTools,
  { email, name, rebind }: AdminGrant,
): Promise<void> {
  return database.transaction(async (db) => {
    const now = clock.now();
    const granted = await upsertSuperAdmin(
      db,
      { id: randomUUID(), email, displayName: name ?? email.replace(/@.*/, ''), createdAt: now },
      { displayName: name, authSubject: rebind ? null : undefined },
    );
    for (const { id } of granted) {
      await insertAuditEntry(db, {
        staffId: id,
        action: 'staff.grant',
        entityType: 'staff',
        entityId: id,
        detail: `${email} was made a super admin from the command line`,
        at: now,
      });
    }
  });
}

/** Only the key's digest is kept, so this is the one time that it can be shown. */
export async function createPlatformKey(
  { database, clock }: OperatorTools,
  name: string,
): Promise<{ id: string; key: string }> {
  const id = randomBytes(4).toString('hex');
  const key = `dok_${newSecret()}`;
  await insertKey(database.db, { id, name, digest: digestOf(key), createdAt: clock.now() });
  return { id, key };
}
