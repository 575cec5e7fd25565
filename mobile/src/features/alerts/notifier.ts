import { MINUTE, type AlertGroup } from '@delivery-ops/domain';
import { pushChannel } from '../../services/push/local-channel';
import { tray } from '../../services/push/tray';
import type { TrayItem, Unsubscribe } from '../../services/push/types';
import { pushSettingOf } from '../../store/push-settings';
import { TEST_ALERT_ID } from './test-alert';

const BURST_WINDOW_MS = MINUTE;
const MOST_SHOWN_SINGLY = 3;
const SUMMARY_ID = 'summary';

function single({
  id,
  title,
  message,
  category,
  entityType,
  entityId,
  group,
}: AlertGroup): TrayItem {
  return { id, title, body: message, target: { category, entityType, entityId, group } };
}

function summary(alerts: AlertGroup[]): TrayItem {
  const counts = new Map<string, number>();
  for (const { title } of alerts) counts.set(title, (counts.get(title) ?? 0) + 1);
  const body = [...counts].map(([title, count]) => `${title} (${count})`).join(', ');
  const title = `${alerts.length} new ${alerts.length === 1 ? 'alert' : 'alerts'}`;
  return { id: SUMMARY_ID, title, body, target: {} };
}

/** The summary only points to the list of alerts, so it goes when that list opens. */
export function dismissSummary(): void {
  void tray.dismiss(SUMMARY_ID);
}

/**
 * Shows a person the alerts that they have switched on. More than a few in a minute become one
 * summary, which sounds once a minute for as long as alerts keep coming.
 */
export function startNotifying(staffId: string): Unsubscribe {
  /** This round's alerts that have made a sound, and those that wait for the round's end. */
  let sounded: AlertGroup[] = [];
  let waiting: AlertGroup[] = [];
  let isRush = false;
  let round: ReturnType<typeof setTimeout> | undefined;
  let trayWork: Promise<unknown> = Promise.resolve();
  const inTurn = (work: () => Promise<void>) => void (trayWork = trayWork.then(work, work));

  function soundSummary(alerts: AlertGroup[]): void {
    [sounded, waiting, isRush] = [alerts, [], true];
    clearTimeout(round);
    round = setTimeout(endRound, BURST_WINDOW_MS);
    inTurn(() => tray.show(summary(alerts)));
  }

  function endRound(): void {
    if (waiting.length > 0) soundSummary(waiting);
    else [sounded, isRush, round] = [[], false, undefined];
  }

  function notify(alerts: AlertGroup[]): void {
    const thisRound = [...sounded, ...waiting, ...alerts];
    if (isRush) {
      waiting = [...waiting, ...alerts];
      inTurn(() => tray.show({ ...summary(thisRound), quiet: true }));
    } else if (thisRound.length > MOST_SHOWN_SINGLY) {
      for (const { id } of sounded) inTurn(() => tray.dismiss(id));
      soundSummary(thisRound);
    } else {
      sounded = thisRound;
      round ??= setTimeout(endRound, BURST_WINDOW_MS);
      for (const alert of alerts) inTurn(() => tray.show(single(alert)));
    }
  }

  const stopReceiving = pushChannel.onReceive((received) => {
    // A test comes alone, and whoever asked for it is waiting to see it, rush or not.
    if (received[0]?.id === TEST_ALERT_ID) return void tray.show(single(received[0]));
    const { categories } = pushSettingOf(staffId);
    const wanted = received.filter(({ category }) => categories[category] !== false);
    if (wanted.length > 0) notify(wanted);
  });
  return () => {
    stopReceiving();
    clearTimeout(round);
  };
}
