import {
  alertCategoriesOf,
  alertKinds,
  areaOfAlert,
  isOverLimit,
  type AlertCategory,
  type Money,
  type Page,
  type PageQuery,
  type StaffAlert,
  type StaffMember,
} from '@delivery-ops/domain';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import type { Write } from '../../kernel/write';
import {
  deleteAlert,
  insertAlertIfNew,
  searchAlerts,
  type AlertRow,
} from '../../repositories/alerts';

type NewAlert = {
  category: AlertCategory;
  /** One sentence, with its full stop, that names the record. */
  message: string;
  /** A reader whose withdrawal limit is below this is told that it needs a super admin. */
  amountToApprove?: Money;
} & ({ entityId: string; caseId?: undefined } | { entityId: string | null; caseId: string });

/** Does nothing while the same cause has an open alert, so an episode alerts once. */
export async function raiseAlert(write: Write, alert: NewAlert): Promise<void> {
  const { category, entityId, message, amountToApprove } = alert;
  const causeId = alert.caseId === undefined ? alert.entityId : alert.caseId;
  const raised = await insertAlertIfNew(write.db, {
    category,
    causeId,
    entityId,
    message,
    amountToApprove,
    raisedAt: write.now,
  });
  if (!raised) return;
  await write.addToFeed('alert.raised', entityId ?? causeId, describeAlert(raised));
  write.notifyStaff(areaOfAlert(category), { topic: 'alerts' });
}

/** Ends the episode, if there is one. `causeId` is the case's id, or else the record's. */
export async function resolveAlert(
  write: Write,
  category: AlertCategory,
  causeId: string,
): Promise<void> {
  const resolved = await deleteAlert(write.db, { category, causeId });
  if (resolved) write.notifyStaff(areaOfAlert(category), { topic: 'alerts' });
}

export async function listAlerts(
  { database }: Context,
  reader: StaffMember,
  query: PageQuery,
): Promise<Page<StaffAlert>> {
  const categories = alertCategoriesOf(reader.role);
  const page = await readPage<'raisedAt', AlertRow>(query, 'raisedAt', (window) =>
    searchAlerts(database.db, { ...window, categories }),
  );
  const items = page.items.map((row) => describeAlert({ ...row, message: wordedFor(reader, row) }));
  return { ...page, items };
}

function describeAlert({ seq, category, entityId, message, raisedAt }: AlertRow): StaffAlert {
  return { id: String(seq), category, ...alertKinds[category], entityId, message, raisedAt };
}

function wordedFor(reader: StaffMember, { message, amountToApprove }: AlertRow): string {
  return amountToApprove && isOverLimit(amountToApprove, reader)
    ? `${message} It is over your limit and needs a super admin.`
    : message;
}
