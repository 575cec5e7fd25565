import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { joinNotices, LIVE_BEAT_MS, type ChangeNotice } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import type { Background } from '../core/background';
import type { Database } from '../database/database';

interface BusMessage {
  node: string;
  notices: ChangeNotice[];
  /** This node may have missed changes or left some unsent, or may replace one that did. */
  afterGap: boolean;
}

const CHANNEL = 'delivery_ops_live';
const GATHER_MS = 50;
/** NOTIFY carries 8,000 bytes. */
const MAX_NOTICE_BYTES = 7800;
const SILENT_BEATS = 2;

/**
 * Carries notices of committed changes to every node, this one included. They are gathered and
 * sent after commit, because NOTIFY inside transactions makes them commit one at a time. The price
 * is that a node can die with some unsent, so a node that falls silent counts as a gap.
 */
export class LiveBus extends EventEmitter<{ notices: [ChangeNotice[]]; gap: []; beat: [] }> {
  private readonly node = randomUUID();
  private gathered: ChangeNotice[] = [];
  private readonly beatsSinceHeard = new Map<string, number>();
  private afterGap = true;
  private gathering?: NodeJS.Timeout;

  constructor(
    private readonly database: Database,
    private readonly background: Background,
  ) {
    super();
  }

  /** Resolves to a function that stops the bus. */
  async start(): Promise<() => Promise<void>> {
    const unlisten = await this.database.listen(CHANNEL, {
      onMessage: (payload) => this.hear(JSON.parse(payload) as BusMessage),
      // Every node is told, since a commit whose answer was lost with the connection went unsent.
      onGap: () => {
        this.afterGap = true;
        void this.send();
      },
    });
    const beating = setInterval(() => this.beat(), LIVE_BEAT_MS);
    await this.send();
    return async () => {
      clearInterval(beating);
      await this.send();
      await unlisten();
    };
  }

  notifyStaff({ area, topic, id }: Omit<ChangeNotice, 'ids'> & { id?: string }): void {
    this.gathered.push({ area, topic, ids: id === undefined ? undefined : [id] });
    this.gathering ??= setTimeout(() => void this.send(), GATHER_MS);
  }

  private send(): Promise<unknown> {
    clearTimeout(this.gathering);
    this.gathering = undefined;
    const { node, afterGap } = this;
    const message: BusMessage = { node, afterGap, notices: fitted(joinNotices(this.gathered)) };
    this.gathered = [];
    this.afterGap = false;
    return this.background.run('Announcing changes', async () => {
      try {
        await this.database.db.execute(
          sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`,
        );
      } catch (error) {
        this.afterGap = true;
        throw error;
      }
    });
  }

  private hear({ node, notices, afterGap }: BusMessage): void {
    // A new node must hear of this one, to notice if it falls silent.
    if (node !== this.node && !this.beatsSinceHeard.has(node)) void this.send();
    this.beatsSinceHeard.set(node, 0);
    if (afterGap) this.emit('gap');
    if (notices.length > 0) this.emit('notices', notices);
  }

  private beat(): void {
    for (const [node, beats] of this.beatsSinceHeard) {
      this.beatsSinceHeard.set(node, beats + 1);
      if (beats < SILENT_BEATS) continue;
      this.beatsSinceHeard.delete(node);
      this.emit('gap');
    }
    void this.send();
    this.emit('beat');
  }
}

/** Drops the longest lists of ids until the notices fit in a message. */
function fitted(notices: ChangeNotice[]): ChangeNotice[] {
  const bytesOf = (value: object): number => Buffer.byteLength(JSON.stringify(value));
  for (const longest of notices.toSorted((a, b) => bytesOf(b) - bytesOf(a))) {
    if (bytesOf(notices) > MAX_NOTICE_BYTES) longest.ids = undefined;
  }
  return notices;
}
