import { joinNotices, SECOND, type ChangeNotice } from '@delivery-ops/domain';
import type { Context } from '../../kernel/context';
import { followMoves } from '../../services/riders/moves';
import { Announcement } from './announcement';
import type { Listener } from './listener';

/** In a rush a phone gets a few messages a second, however many changes there are. */
const REST_MS = 150;
const POSITIONS_EVERY_MS = SECOND;

/**
 * Tells this node's phones of the bus's notices, one announcement at a time, so that no record is
 * ever followed by an older copy.
 */
export function startAnnouncing(context: Context, listeners: Set<Listener>): void {
  const ridersMoved = followMoves(context);
  let due: ChangeNotice[] = [];
  let afterGap = false;
  let isBusy = false;
  let positions: NodeJS.Timeout | undefined;

  async function announce(): Promise<void> {
    const notices = joinNotices(due);
    const audience = [...listeners];
    if (afterGap) for (const listener of audience) listener.send({ type: 'resync' });
    [due, afterGap] = [[], false];
    if (audience.length === 0) return;

    try {
      const moved = notices.some(({ topic }) => topic === 'positions') ? await ridersMoved() : [];
      const announcement = new Announcement(context, notices, moved);
      await Promise.all(
        audience.map(async (listener) => {
          const message = await announcement.messageFor(listener);
          if (message) listener.send(message);
        }),
      );
    } catch (error) {
      afterGap = true;
      throw error;
    }
  }

  function announceWhatIsDue(): void {
    if (isBusy || (due.length === 0 && !afterGap)) return;
    isBusy = true;
    const rested = new Promise((resume) => setTimeout(resume, REST_MS));
    void Promise.all([context.background.run('Telling phones', announce), rested]).then(() => {
      isBusy = false;
      announceWhatIsDue();
    });
  }

  function holdBack(notice: ChangeNotice): void {
    positions ??= setTimeout(() => {
      positions = undefined;
      due.push(notice);
      announceWhatIsDue();
    }, POSITIONS_EVERY_MS).unref();
  }

  context.live.on('notices', (notices) => {
    for (const notice of notices) {
      if (notice.topic === 'positions') holdBack(notice);
      else due.push(notice);
    }
    announceWhatIsDue();
  });
  context.live.on('gap', () => {
    afterGap = true;
    announceWhatIsDue();
  });
}
