/** The lane of calls that a person waits for. It goes first, and may fill every slot. */
export const URGENT = Symbol('urgent');
export type LaneName = string | typeof URGENT;

/**
 * A lane may hold up to this many slots for each one that is still free. Of 64, one stalled lane
 * takes 52 and a second 10, so there is room left for the lanes that move.
 */
const HELD_PER_FREE_SLOT = 4;

interface Lane {
  running: number;
  waiting: Set<() => void>;
}

/** Limits how many calls run at once, and shares the slots so that no slow lane takes them all. */
export class CallQueue {
  private readonly lanes = new Map<LaneName, Lane>();

  constructor(private freeSlots: number) {}

  /** Rejects without calling if the signal aborts before the call's turn. */
  run<Result>(name: LaneName, call: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    const lane = this.lanes.get(name) ?? { running: 0, waiting: new Set() };
    this.lanes.set(name, lane);

    return new Promise((resolve, reject) => {
      const start = (): void => {
        lane.waiting.delete(start);
        lane.running += 1;
        this.freeSlots -= 1;
        resolve(call().finally(end));
      };
      const end = (): void => {
        lane.running -= 1;
        this.freeSlots += 1;
        this.fillSlots();
      };
      signal?.addEventListener('abort', () => lane.waiting.delete(start) && reject(signal.reason));
      lane.waiting.add(start);
      this.fillSlots();
    });
  }

  private fillSlots(): void {
    while (this.freeSlots > 0) {
      const [start] = this.nextLane()?.waiting ?? [];
      if (!start) return;
      start();
    }
  }

  /** After the urgent lane, the one with the fewest calls under way. */
  private nextLane(): Lane | undefined {
    let next: Lane | undefined;
    for (const [name, lane] of this.lanes) {
      if (lane.waiting.size === 0) {
        if (lane.running === 0) this.lanes.delete(name);
      } else if (name === URGENT) {
        return lane;
      } else if (lane.running < (next?.running ?? this.freeSlots * HELD_PER_FREE_SLOT)) {
        next = lane;
      }
    }
    return next;
  }
}
