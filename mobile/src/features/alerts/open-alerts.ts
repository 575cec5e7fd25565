import { limits, type Page, type StaffAlert } from '@delivery-ops/domain';
import { useRead } from '../../api/reads';
import { usePushSettings } from '../../store/push-settings';
import { useCan } from '../../store/session';

const MOST_REMEMBERED = 5 * limits.rowsPerPage;

/** The newest open alerts, kept current by the live channel. */
export function useOpenAlerts(): Page<StaffAlert> | undefined {
  const enabled = useCan('alerts.receive');
  return useRead('listAlerts', { query: { limit: limits.rowsPerPage } }, { enabled }).data;
}

/** A server restored from a backup gives out some ids again. */
const episodeOf = ({ id, raisedAt }: StaffAlert): string => `${id} ${raisedAt}`;

/** Those that this person has not been told of, oldest first. Each is given out once. */
export function takeUntold(staffId: string, open: StaffAlert[]): StaffAlert[] {
  const { told } = usePushSettings.getState();
  const known = new Set(told[staffId]);
  const untold = open.filter((alert) => !known.has(episodeOf(alert)));
  if (untold.length > 0) {
    const episodes = [...new Set([...open.map(episodeOf), ...known])].slice(0, MOST_REMEMBERED);
    usePushSettings.setState({ told: { ...told, [staffId]: episodes } });
  }
  return untold.reverse();
}
