import {
  alertCategoriesOf,
  alertKinds,
  isOverLimit,
  type AlertCategory,
  type AlertFilter,
  type AlertGroup,
  type ChangedRows,
  type Page,
  type StaffAlert,
  type StaffMember,
} from '@delivery-ops/domain';
import { readPage } from '../../database/paging';
import type { Context } from '../../kernel/context';
import { searchAlertGroups, searchAlerts, type AlertRow } from '../../repositories/alerts';

export async function listAlerts(
  { database }: Context,
  reader: StaffMember,
  filter: AlertFilter,
): Promise<Page<StaffAlert>> {
  const page = await readPage<'raisedAt', AlertRow>(filter, 'raisedAt', (window) =>
    searchAlerts(database.db, { ...window, categories: categoriesFor(reader, filter) }),
  );
  return { ...page, items: page.items.map((row) => describeTo(reader, row)) };
}

type GroupRow = AlertRow & { count: number };

export async function listAlertGroups(
  { database }: Context,
  reader: StaffMember,
  filter: AlertFilter & ChangedRows,
): Promise<Page<AlertGroup>> {
  const page = await readPage<'raisedAt', GroupRow>(filter, 'raisedAt', (window) =>
    searchAlertGroups(database.db, {
      ...window,
      ids: filter.ids,
      categories: categoriesFor(reader, filter),
    }),
  );
  return { ...page, items: page.items.map((row) => describeGroupTo(reader, row)) };
}

function categoriesFor({ role }: StaffMember, { category }: AlertFilter): AlertCategory[] {
  return alertCategoriesOf(role).filter((each) => !category || each === category);
}

export function describeAlert({
  seq,
  category,
  entityId,
  message,
  raisedAt,
}: AlertRow): StaffAlert {
  const { title, entityType = null } = alertKinds[category];
  return { id: String(seq), category, entityType, title, entityId, message, raisedAt };
}

function describeTo(reader: StaffMember, row: AlertRow): StaffAlert {
  const needsSuperAdmin = row.amountToApprove && isOverLimit(row.amountToApprove, reader);
  const remark = needsSuperAdmin ? ' It is over your limit and needs a super admin.' : '';
  return describeAlert({ ...row, message: row.message + remark });
}

function describeGroupTo(reader: StaffMember, row: GroupRow): AlertGroup {
  const { groupId: id, groupName: group, category, count, seq } = row;
  const newest = { ...describeTo(reader, row), id, group, count, seq };
  if (group === null || count === 1) return newest;
  const message = alertKinds[category].describeGroup?.(count.toLocaleString('en'), group);
  return { ...newest, entityId: null, message: message ?? newest.message };
}
