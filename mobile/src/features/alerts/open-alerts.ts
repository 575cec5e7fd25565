import { SECOND, type AlertGroup } from '@delivery-ops/domain';
import { useRead } from '../../api/reads';
import { changePushSetting, pushSettingOf } from '../../store/push-settings';
import { useCan } from '../../store/session';

/** Past this, the bell says only that there are more. */
export const MOST_COUNTED = 99;
const RETRY_AFTER_MS = 5 * SECOND;
const MOST_REMEMBERED = 1000;

/** The newest open alerts, kept current by the live channel. */
export function useOpenAlerts(): AlertGroup[] | undefined {
  const enabled = useCan('alerts.receive');
  return useRead(
    'listAlertGroups',
    { query: { limit: MOST_COUNTED + 1 } },
    { enabled, retryDelay: RETRY_AFTER_MS },
  ).data?.items;
}

/** Those that this person has not been told of, oldest first. Each is given out once. */
export function takeUntold(staffId: string, open: AlertGroup[]): AlertGroup[] {
  const { told } = pushSettingOf(staffId);
  const isTold = ({ id, raisedAt }: AlertGroup): boolean => raisedAt <= (told[id] ?? '');
  if (open.every(isTold)) return [];

  const openIds = new Set(open.map(({ id }) => id));
  const earlier = Object.entries(told).filter(([id]) => !openIds.has(id));
  const latest = open.map((each) => [each.id, isTold(each) ? told[each.id] : each.raisedAt]);
  const remembered = [...latest, ...earlier].slice(0, MOST_REMEMBERED);
  changePushSetting(staffId, { told: Object.fromEntries(remembered) as typeof told });

  // When a long list shortens, older alerts come into view at its end. They are no news.
  const lastTold = open.length > MOST_COUNTED ? open.findLastIndex(isTold) : -1;
  const news = lastTold < 0 ? open : open.slice(0, lastTold);
  return news.filter((each) => !isTold(each)).reverse();
}
