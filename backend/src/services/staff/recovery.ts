import { randomUUID } from 'node:crypto';
import type { Instant } from '@delivery-ops/domain';
import type { Db } from '../../database/database';
import type { OperatorTools } from '../../kernel/context';
import { insertAuditEntry } from '../../repositories/audit';
import { deleteSessionsOfStaff } from '../../repositories/sessions';
import { clearAccount, lockBoundStaff, upsertSuperAdmin } from '../../repositories/staff';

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
    const invited = {
      id: randomUUID(),
      email,
      displayName: name ?? email.replace(/@.*/, ''),
      createdAt: now,
    };
    for (const { id } of await upsertSuperAdmin(db, invited, name)) {
      // It may have been disabled, and a lost phone must not come back with it.
      await (rebind ? unbind(db, id) : deleteSessionsOfStaff(db, id));
      await audit(db, id, now, 'staff.grant', `${email} was made a super admin`);
    }
  });
}

/** Opens one record, or all, to the next account with its verified address. Gives their addresses. */
export function rebindStaff({ database, clock }: OperatorTools, email?: string): Promise<string[]> {
  return database.transaction(async (db) => {
    const members = await lockBoundStaff(db, { email });
    for (const member of members) {
      await unbind(db, member.id);
      await audit(
        db,
        member.id,
        clock.now(),
        'staff.rebind',
        `${member.email} was opened to a new account`,
      );
    }
    return members.map((member) => member.email);
  });
}

/** Sign-ins are found through the account, so they go first. */
async function unbind(db: Db, id: string): Promise<void> {
  await deleteSessionsOfStaff(db, id);
  await clearAccount(db, { id });
}

/** The command line has no person behind it, so the entry stands under the one whom it concerns. */
async function audit(db: Db, id: string, at: Instant, action: string, done: string): Promise<void> {
  const detail = `${done} from the command line`;
  await insertAuditEntry(db, {
    staffId: id,
    action,
    entityType: 'staff',
    entityId: id,
    detail,
    at,
  });
}
