import {
  changesHeardBy,
  limits,
  liveListOf,
  moveOf,
  outdates,
  readNamed,
  routes,
  type Instant,
  type ChangeNotice,
  type RouteName,
  type TopicChange,
  type RiderLocation,
} from '@delivery-ops/domain';
import { Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import type { Actor } from '../../kernel/write';
import { handlers } from '../handlers';
import { serializerOf } from '../schemas';
import type { Listener } from './listener';

type ReadHandler = (context: Context, call: object) => Promise<unknown>;

function remembered<Value>(known: Map<string, Value>, key: string, make: () => Value): Value {
  const value = known.get(key) ?? make();
  known.set(key, value);
  return value;
}

/** An object's JSON, from members that are JSON already. */
function joinJson(members: [name: string, json: string | undefined][]): string {
  const present = members.filter(([, json]) => json !== undefined);
  return `{${present.map(([name, json]) => `${JSON.stringify(name)}:${json}`).join()}}`;
}

/**
 * The messages that tell of some changes. Records come from their route's own handler and schema,
 * so a phone is sent only what it could have fetched. Each is read and written out once.
 */
export class Announcement {
  private readonly at: Instant;
  private readonly messages = new Map<string, Promise<Buffer | undefined>>();
  private readonly updates = new Map<string, Promise<string | undefined>>();

  constructor(
    private readonly context: Context,
    private readonly notices: ChangeNotice[],
    private readonly moved: (RiderLocation & { id: string })[],
  ) {
    this.at = context.clock.now();
  }

  messageFor({ actor, watched }: Listener): Promise<Buffer | undefined> {
    const reader = `${actor.staff.role} ${actor.staff.withdrawalLimit}`;
    return remembered(this.messages, `${reader} ${watched.join()}`, async () => {
      const changes = changesHeardBy(actor.staff.role, this.notices);
      if (changes.length === 0) return undefined;
      const updates = await Promise.all(
        watched.map((name) =>
          remembered(this.updates, `${reader} ${name}`, () => this.updateOf(name, actor, changes)),
        ),
      );
      const json = joinJson([
        ['type', '"changed"'],
        ['at', JSON.stringify(this.at)],
        ['changes', JSON.stringify(changes)],
        ['updates', joinJson(watched.map((name, index) => [name, updates[index]]))],
      ]);
      return Buffer.from(json);
    });
  }

  /** None where the read is not outdated, or where the phone must fetch it. */
  private async updateOf(
    name: string,
    actor: Actor,
    heard: TopicChange[],
  ): Promise<string | undefined> {
    const { route, id } = readNamed(name) ?? {};
    const changes = heard.filter((change) => route && outdates(change, routes[route], id));
    if (!route || changes.length === 0) return undefined;
    const ofRecords = changes.filter(({ topic }) => topic !== 'positions');
    const moved = ofRecords.length < changes.length ? this.moved : [];

    try {
      const list = liveListOf(route);
      if (!list) {
        const hasChanged = ofRecords.length > 0 || moved.some((rider) => rider.id === id);
        const call = { actor, params: { id }, query: {} };
        return joinJson([['reply', hasChanged ? await this.read(route, call) : undefined]]);
      }
      if (ofRecords.some(({ topic, ids }) => topic !== list.topic || !ids)) return undefined;
      const query = { ids: ofRecords[0]?.ids, limit: limits.rowsPerPage };
      const moves = moved.map((rider) => moveOf(rider, this.at));
      return joinJson([
        ['reply', query.ids && (await this.read(route, { actor, query }))],
        ['moves', moves.length > 0 ? JSON.stringify(moves) : undefined],
      ]);
    } catch (err) {
      if (!(err instanceof Refusal)) this.context.log.error({ err }, `Reading ${route} failed`);
      return undefined;
    }
  }

  private async read(route: RouteName, call: object): Promise<string> {
    const handler = handlers[route as keyof typeof handlers] as ReadHandler;
    return serializerOf(routes[route].output)(await handler(this.context, call));
  }
}
