import { randomUUID } from 'node:crypto';
import type { OperatorTools } from '../../kernel/context';
import { insertAuditEntry } from '../../repositories/audit';
import { deleteSessionsOfStaff } from '../../repositories/sessions';
import { upsertSuperAdmin } from '../../repositories/staff';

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
      // It may have been disabled, and a lost phone must not come back with it.
      await deleteSessionsOfStaff(db, id);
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
