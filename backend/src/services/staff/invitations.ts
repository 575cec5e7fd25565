import {
  judgeInvitationWithdrawal,
  MINUTE,
  SECOND,
  shift,
  type StaffMember,
} from '@delivery-ops/domain';
import { enforce, found, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transact, transactAsStaff, type Actor, type Write } from '../../kernel/write';
import { isUnknownRecipient, type Mailer } from '../../providers/mail';
import {
  deleteUnsentInvitation,
  lockDueInvitation,
  saveUnsentInvitation,
} from '../../repositories/invitations';
import {
  deleteStaffMemberIfUnaudited,
  findStaffMember,
  lockStaffMember,
} from '../../repositories/staff';

export function withdrawInvitation(
  context: Context,
  actor: Actor,
  id: string,
): Promise<Record<string, never>> {
  return transactAsStaff(context, actor, async ({ db, audit }) => {
    const member = found(await lockStaffMember(db, { id }), 'staff member');
    enforce(judgeInvitationWithdrawal(member));
    await deleteUnsentInvitation(db, { staffId: id });
    if (!(await deleteStaffMemberIfUnaudited(db, { id }))) {
      throw new Refusal(
        'blocked',
        `${member.displayName} is in the audit log. Disable them instead`,
      );
    }
    const detail = `Withdrew the invitation of ${member.email}`;
    audit({ action: 'staff.withdraw', entityType: 'staff', entityId: id, detail });
    return {};
  });
}

/** About two days' worth. */
const MAX_TRIES = 200;

/** Comes before each try, so that one which fails, or dies with its node, is followed by another. */
export async function noteMailTry({ db, now }: Write, staffId: string, tries = 1): Promise<void> {
  const nextTryAt = shift(now, Math.min(30 * SECOND * 2 ** (tries - 1), 15 * MINUTE));
  await saveUnsentInvitation(db, { staffId, tries, nextTryAt });
}

/** Whether the mail server took it. */
export async function mailInvitation(
  { database, log }: Context,
  mailer: Mailer,
  member: StaffMember,
): Promise<boolean> {
  const staffId = member.id;
  try {
    await mailer.invite(member);
  } catch (err) {
    log.warn({ err, staffId }, 'An invitation could not be mailed');
    if (isUnknownRecipient(err)) await deleteUnsentInvitation(database.db, { staffId });
    return false;
  }
  await deleteUnsentInvitation(database.db, { staffId });
  return true;
}

/** Stops at the first that is not sent, and leaves the rest for the next sweep. */
export async function mailDueInvitations(context: Context): Promise<void> {
  const { mailer } = context;
  if (!mailer) return;
  const member = await transact(context, claimDueInvitation);
  if (member && (await mailInvitation(context, mailer, member))) await mailDueInvitations(context);
}

async function claimDueInvitation(write: Write): Promise<StaffMember | undefined> {
  const due = await lockDueInvitation(write.db, { now: write.now });
  if (!due) return undefined;
  const { staffId, tries } = due;
  const member = await findStaffMember(write.db, { id: staffId });
  if (member?.active && member.authSubject === null && tries < MAX_TRIES) {
    await noteMailTry(write, staffId, tries + 1);
    return member;
  }
  await deleteUnsentInvitation(write.db, { staffId });
  return claimDueInvitation(write);
}
