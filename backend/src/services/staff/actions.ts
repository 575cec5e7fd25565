import { randomUUID } from 'node:crypto';
import {
  formatMoney,
  judgeStaffChange,
  roleLabels,
  type RouteReply,
  type StaffChange,
  type StaffInvitation,
  type StaffMember,
} from '@delivery-ops/domain';
import { enforce, found, invalidInput } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor } from '../../kernel/write';
import { deleteSessionsOfStaff } from '../../repositories/sessions';
import { insertStaffMember, lockWithSuperAdmins, saveStaffAccess } from '../../repositories/staff';
import { replaceStoredReply } from '../../repositories/stored-replies';
import { mailInvitation, noteMailTry } from './invitations';
import { readStaffMember } from './queries';

type Invited = RouteReply<'inviteStaffMember'>;

/** The record stands whether or not the mail goes: its text can be sent by hand. */
export async function inviteStaffMember(
  context: Context,
  actor: Actor,
  invitation: StaffInvitation,
): Promise<Invited> {
  const { database, mailer } = context;
  const unmailed = await addStaffMember(context, actor, invitation);
  if (!mailer || !(await mailInvitation(context, mailer, unmailed))) return unmailed;
  const reply: Invited = { ...unmailed, mail: 'sent' };
  if (actor.requestKey) await replaceStoredReply(database.db, { ...actor.requestKey, reply });
  return reply;
}

function addStaffMember(
  context: Context,
  actor: Actor,
  invitation: StaffInvitation,
): Promise<Invited> {
  const { mailer, settings } = context;
  const { email, role, displayName = email.replace(/@.*/, '') } = invitation;
  return transactAsStaff(context, actor, async (write) => {
    const { db, now, audit } = write;
    const id = randomUUID();
    const member = await insertStaffMember(db, {
      ...invitation,
      id,
      displayName,
      createdAt: now,
    });
    if (!member) throw invalidInput({ field: 'email', message: 'Already on the staff list' });

    const limit = formatMoney(member.withdrawalLimit, settings.currency);
    const detail = `Invited ${email} as ${roleLabels[role].toLowerCase()}${invitation.withdrawalLimit ? `, withdrawal limit ${limit}` : ''}`;
    audit({ action: 'staff.invite', entityType: 'staff', entityId: id, detail });
    if (mailer) await noteMailTry(write, id);
    return { ...member, mail: mailer ? 'failed' : 'none' };
  });
}

function differences(before: StaffMember, after: StaffMember, currency: string): string[] {
  const aspects: Record<string, (member: StaffMember) => string> = {
    role: ({ role }) => roleLabels[role].toLowerCase(),
    'withdrawal limit': ({ withdrawalLimit }) => formatMoney(withdrawalLimit, currency),
    access: ({ active }) => (active ? 'enabled' : 'disabled'),
  };
  return Object.entries(aspects)
    .filter(([, of]) => of(before) !== of(after))
    .map(([aspect, of]) => `${aspect} from ${of(before)} to ${of(after)}`);
}

export function changeStaffMember(
  context: Context,
  actor: Actor,
  id: string,
  change: StaffChange,
): Promise<StaffMember> {
  return transactAsStaff(context, actor, async ({ db, audit }) => {
    const locked = await lockWithSuperAdmins(db, id);
    const before = found(
      locked.find((member) => member.id === id),
      'staff member',
    );
    const after = { ...before, ...change };
    const others = locked.filter((member) => member !== before);
    enforce(judgeStaffChange(before, after, others));

    const changed = differences(before, after, context.settings.currency);
    if (changed.length === 0) return before;
    await saveStaffAccess(db, id, change);
    // A disabled person's sign-ins are kept only so that their devices can say why they are refused.
    if (after.active && !before.active) await deleteSessionsOfStaff(db, id);
    const detail = `Changed ${before.displayName}'s ${changed.join(', ')}`;
    audit({ action: 'staff.change', entityType: 'staff', entityId: id, detail });
    return after;
  });
}

export function signOutEverywhere(
  context: Context,
  actor: Actor,
  id: string,
): Promise<StaffMember> {
  return transactAsStaff(context, actor, async ({ db, audit }) => {
    const member = await readStaffMember(db, id);
    await deleteSessionsOfStaff(db, id);
    const detail = `Signed ${member.displayName} out everywhere`;
    audit({ action: 'staff.signOut', entityType: 'staff', entityId: id, detail });
    return member;
  });
}
