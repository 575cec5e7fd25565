import { groupBy } from '../groups';
import { limits } from '../limits';
import { areas, areasOf, can, seesTileOf, type Area, type Role } from '../permissions';

/** What a live message can say has changed. A route's `refreshOn` names those that outdate it. */
export const topics = [...areas, 'positions', 'alerts', 'dashboard'] as const;
export type Topic = (typeof topics)[number];

/** Without `ids`, any record of the topic may have changed. */
export interface TopicChange {
  topic: Topic;
  ids?: string[];
}

/** A committed change, and the area whose staff may hear of it. */
export interface ChangeNotice extends TopicChange {
  area: Area;
}

/** One change in place of several of a topic. More than a page of ids says no more than none. */
function joinChanges<Change extends TopicChange>(changes: [Change, ...Change[]]): Change {
  const ids = [...new Set(changes.flatMap((change) => change.ids ?? []))];
  const isListable = changes.every((change) => change.ids) && ids.length <= limits.rowsPerPage;
  return { ...changes[0], ids: isListable ? ids : undefined };
}

function joinBy<Change extends TopicChange>(
  changes: Change[],
  keyOf: (change: Change) => string,
): Change[] {
  return [...groupBy(changes, keyOf).values()].map(joinChanges);
}

export function joinNotices(notices: ChangeNotice[]): ChangeNotice[] {
  return joinBy(notices, ({ area, topic }) => `${area} ${topic}`);
}

/** What a role is told of some changes: only what it may read, and that its tiles are outdated. */
export function changesHeardBy(role: Role, notices: ChangeNotice[]): TopicChange[] {
  const mayRead = ({ area, topic }: ChangeNotice): boolean =>
    areasOf[role].includes(area) || (topic === 'orders' && can(role, 'orders.read'));
  const movesTile = ({ area, topic }: ChangeNotice): boolean =>
    topic === area && (area === 'orders' || seesTileOf(role, area));

  const heard = notices.filter(mayRead).map(({ topic, ids }) => ({ topic, ids }));
  const changes = joinBy(heard, ({ topic }) => topic);
  return notices.some(movesTile) ? [...changes, { topic: 'dashboard' }] : changes;
}
