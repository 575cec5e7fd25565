import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { LIVE_BEAT_MS, type Notice } from '@delivery-ops/domain';
import { sql } from 'drizzle-orm';
import type { Background } from '../core/background';
import type { Database } from '../database/database';

interface Bulletin {
  node: string;
  notices: Notice[];
  /** This node may have missed changes or left some unsent, or may replace one that did. */
  afterGap: boolean;
}

const CHANNEL = 'delivery_ops_live';
const GATHER_MS = 50;
/** Keeps a bulletin under NOTIFY's 8,000 bytes. */
const MAX_IDS = 15;
const SILENT_BEATS = 2;

/**
 * Carries notices of committed changes to every node, this one included. They are gathered and
 * sent after commit, because NOTIFY inside transactions makes them commit one at a time. The price
 * is that a node can die with some unsent, so a node that falls silent counts as a gap.
 */
export class LiveBus extends EventEmitter<{ notices: [Notice[]]; gap: []; beat: [] }> {
  private readonly node = randomUUID();
  private readonly gathered = new Map<string, Notice>();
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
      onMessage: (payload) => this.hear(JSON.parse(payload) as Bulletin),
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

  notifyStaff({ area, topic, id }: Omit<Notice, 'ids'> & { id?: string }): void {
    const key = `${area} ${topic}`;
    const { ids } = this.gathered.get(key) ?? { ids: [] };
    const isListable = id !== undefined && ids !== undefined && ids.length < MAX_IDS;
    this.gathered.set(key, {
      area,
      topic,
      ids: isListable ? [...new Set([...ids, id])] : undefined,
    });
    this.gathering ??= setTimeout(() => void this.send(), GATHER_MS);
  }

  private send(): Promise<unknown> {
    clearTimeout(this.gathering);
    this.gathering = undefined;
    const { node, afterGap } = this;
    const bulletin: Bulletin = { node, afterGap, notices: [...this.gathered.values()] };
    this.gathered.clear();
    this.afterGap = false;
    return this.background.run('Announcing changes', async () => {
      try {
        await this.database.db.execute(
          sql`select pg_notify(${CHANNEL}, ${JSON.stringify(bulletin)})`,
        );
      } catch (error) {
        this.afterGap = true;
        throw error;
      }
    });
  }

  private hear({ node, notices, afterGap }: Bulletin): void {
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
