import { MINUTE, type StaffAlert } from '@delivery-ops/domain';
import { tray } from '../../services/push/tray';
import type { TrayItem } from '../../services/push/types';
import { isCategoryOn } from '../../store/push-settings';
import { TEST_ALERT_ID } from './test-alert';

const BURST_WINDOW_MS = MINUTE;
const MOST_SHOWN_SINGLY = 3;
const SUMMARY_ID = 'summary';

function single({ id, title, message, entityType, entityId }: StaffAlert): TrayItem {
  return { id, title, body: message, target: { entityType, entityId } };
}

function summary(alerts: StaffAlert[]): TrayItem {
  const counts = new Map<string, number>();
  for (const { title } of alerts) counts.set(title, (counts.get(title) ?? 0) + 1);
  const body = [...counts].map(([title, count]) => `${title} (${count})`).join(', ');
  return { id: SUMMARY_ID, title: `${alerts.length} new alerts`, body, target: {} };
}

/** The summary only points to the list of alerts, so it goes when that list opens. */
export function dismissSummary(): void {
  void tray.dismiss(SUMMARY_ID);
}

/** Shows the alerts that are switched on. More than a few in a minute become one summary. */
export function createNotifier(): (alerts: StaffAlert[]) => void {
  let recent: { alert: StaffAlert; at: number }[] = [];
  let showing: Promise<unknown> = Promise.resolve();

  return (received) => {
    // A test comes alone, and whoever asked for it is waiting to see it, burst or not.
    if (received[0]?.id === TEST_ALERT_ID) return void tray.show(single(received[0]));
    const wanted = received.filter(({ category }) => isCategoryOn(category));
    if (wanted.length === 0) return;
    const at = Date.now();
    const earlier = recent.filter((each) => each.at > at - BURST_WINDOW_MS);
    recent = [...earlier, ...wanted.map((alert) => ({ alert, at }))];
    const burst = recent.map(({ alert }) => alert);

    async function show(): Promise<void> {
      if (burst.length <= MOST_SHOWN_SINGLY) {
        for (const alert of wanted) await tray.show(single(alert));
        return;
      }
      const quiet = earlier.length > MOST_SHOWN_SINGLY;
      if (!quiet) for (const { alert } of earlier) await tray.dismiss(alert.id);
      await tray.show({ ...summary(burst), quiet });
    }
    showing = showing.then(show, show);
  };
}
