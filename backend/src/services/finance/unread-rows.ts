import type { UnreadRows } from '@delivery-ops/domain';

const ROWS_SHOWN = 50;
const CHARACTERS_SHOWN = 300;

/** Counts every row that could not be read, and keeps the first few to show. */
export function noteUnread(found: UnreadRows, problem: string, text: string): void {
  found.unread += 1;
  if (found.unread <= ROWS_SHOWN)
    found.unreadRows.push({ problem, text: text.slice(0, CHARACTERS_SHOWN) });
}
