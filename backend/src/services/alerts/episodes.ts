import { alertKinds, type AlertCategory, type Money } from '@delivery-ops/domain';
import type { Write } from '../../kernel/write';
import { deleteAlert, insertNewAlerts } from '../../repositories/alerts';
import { describeAlert } from './queries';

/** The cause is the record, unless there is none or one record can have several: a case, say. */
type Cause =
  { entityId: string; causeId?: undefined } | { entityId?: string | null; causeId: string };

export type NewAlert = Cause & {
  category: AlertCategory;
  /** One sentence, with its full stop, that names the record. */
  message: string;
  /** The open alerts of a category that share this, such as a biller, are one row in the bell. */
  group?: string;
  /** A reader whose withdrawal limit is below this is told that it needs a super admin. */
  amountToApprove?: Money;
};

/** Does nothing while the same cause has an open alert, so an episode alerts once. */
export function raiseAlert(write: Write, alert: NewAlert): Promise<void> {
  return raiseAlerts(write, [alert]);
}

export async function raiseAlerts(write: Write, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  const rows = alerts.map((alert) => ({
    ...alert,
    causeId: alert.causeId === undefined ? alert.entityId : alert.causeId,
    groupName: alert.group,
  }));
  for (const row of await insertNewAlerts(write.db, rows, write.now)) {
    write.addToFeed('alert.raised', row.entityId ?? row.causeId, describeAlert(row));
    announce(write, row.category, row.groupId);
  }
}

/** Ends the episode, if there is one. */
export async function resolveAlert(
  write: Write,
  category: AlertCategory,
  causeId: string,
): Promise<void> {
  const resolved = await deleteAlert(write.db, { category, causeId });
  if (resolved) announce(write, category, resolved.groupId);
}

function announce(write: Write, category: AlertCategory, groupId: string): void {
  write.notifyStaff(alertKinds[category].area, { topic: 'alerts', id: groupId });
}
