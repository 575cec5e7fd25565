import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { openLiveSocket } from '../../backend/test/support/live';
import { clientFor } from '../../backend/test/support/world';

const PATIENCE_MS = 90_000;

/** Asks until the answer is truthy, and gives it. */
export async function eventually(what, ask) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(100)) {
    const answer = await ask();
    if (answer) return answer;
  }
  throw new Error(`Gave up waiting until ${what}`);
}

/** Callers that repeat a request on the next node until it is done (its body) or refused (null). */
export function callersOf({ nodes, session, platformKey }) {
  const tally = { answered: 0, repeated: 0 };
  let turn = 0;

  async function insist(token, method, path, body, headers) {
    const reply = await eventually(`${method} ${path} is answered`, async () => {
      const client = clientFor(`${nodes[turn++ % nodes.length].origin}/api/v1`, token());
      const answer = await client.call(method, path, body, headers).catch(() => undefined);
      const isFinal = answer && answer.status !== 503;
      tally[isFinal ? 'answered' : 'repeated'] += 1;
      return isFinal && answer;
    });
    if (reply.status === 200) return reply.body;
    if (reply.status === 409) return null;
    throw new Error(`${method} ${path} gave ${reply.status} ${JSON.stringify(reply.body)}`);
  }

  return {
    tally,
    platform: (...request) => insist(() => platformKey, ...request),
    staff: (method, path, body) =>
      insist(() => session.accessToken, method, path, body, { 'idempotency-key': randomUUID() }),
  };
}

/** Follows the change feed through either node, as the platform does. */
export function feedReader({ platform }) {
  const reader = { ids: [], credits: new Map(), catchUp };
  let after = '';
  async function catchUp() {
    const { items, nextCursor } = await platform('GET', `/platform/changes?limit=200${after}`);
    for (const { id, type, entityId } of items) {
      reader.ids.push(id);
      if (type !== 'wallet.credited') continue;
      if ((reader.credits.get(entityId) ?? id) !== id)
        throw new Error(`${entityId}: credited twice`);
      reader.credits.set(entityId, id);
    }
    after = `&cursor=${nextCursor}`;
    if (items.length > 0) await catchUp();
  }
  return reader;
}

/** Listens on one node as the app does, and knows when it was last told to fetch each record. */
export function phoneOn(node, session) {
  const toldAt = new Map();
  const tell = (subject) => toldAt.set(subject, Date.now());
  let socket;

  function hear({ type, changes = [] }) {
    if (type === 'resync') tell('everything');
    for (const { topic, ids = [topic] } of changes) ids.forEach(tell);
  }

  function connect() {
    socket = openLiveSocket(node.origin, session.accessToken)
      .on('open', () => tell('everything'))
      .on('message', (text) => hear(JSON.parse(text)))
      .on('error', () => undefined)
      .on('close', () => setTimeout(() => socket && connect(), 200));
  }
  connect();

  return {
    knowsOf: ({ topic, id, at }) =>
      ['everything', topic, id].some((subject) => toldAt.get(subject) >= at),
    hangUp() {
      socket.terminate();
      socket = undefined;
    },
  };
}
