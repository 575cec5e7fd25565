import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, limits } from '@delivery-ops/domain';
import { chanceFrom } from '@delivery-ops/sandbox/demo/chance';
import { beforeAll, expect, test, vi } from 'vitest';
import { awkwardValuesFor, toJson, toUrlPart } from './support/awkward-values';
import { allRoutes } from './support/route-table';
import { callerOf, validRequests } from './support/valid-requests';
import { useWorld } from './support/world';

/** Of the values for one field. INPUT_VALUES=100 tries them all. */
const VALUES_TRIED = Number(process.env.INPUT_VALUES ?? 3);

const world = useWorld({ settings: { logLevel: 'silent' } });
const httpRoutes = allRoutes.filter(({ repliesWith }) => repliesWith !== 'socket');
const execute = async (statement) => (await world.database.db.execute(statement)).rows;
let validRequestFor;

beforeAll(async () => {
  validRequestFor = validRequests(world);
  world.scheduler.stop();
  vi.spyOn(world.context.payments, 'hasSigned').mockReturnValue(true);
  const tables = await execute("select tablename from pg_tables where schemaname = 'public'");
  await execute('create table rows_written (seq serial primary key)');
  await execute(`create function note_write() returns trigger language plpgsql
    as 'begin insert into rows_written default values; return null; end'`);
  for (const { tablename } of tables) {
    await execute(`create trigger note_write after insert or update or delete on ${tablename}
      for each row execute function note_write()`);
  }
  // The one thing that a refusal may write.
  await execute(`create or replace trigger note_write after insert or update on order_notes
    for each row when (new.kind <> 'refusedReport') execute function note_write()`);
});

async function lastWrite() {
  await world.context.background.settled();
  return (await execute('select max(seq) from rows_written'))[0].max;
}

function send(route, { params, query = {}, body, headers, text = toJson(body) }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => toUrlPart(params[name]));
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => `${name}=${toUrlPart(value)}`),
  );
  return world.app.inject({
    method: route.method,
    url: `/api/v1${path}?${pairs.join('&')}`,
    payload: text,
    headers: {
      authorization: `Bearer ${callerOf(world, route).token}`,
      ...(route.body && { 'content-type': 'application/json', [IDEMPOTENCY_HEADER]: randomUUID() }),
      ...headers,
    },
  });
}

/** The path to each part of the value, at every depth, with that part. */
function* partsOf(value, path = []) {
  if (typeof value !== 'object') return;
  for (const [key, part] of Object.entries(value)) {
    yield [[...path, key], part];
    yield* partsOf(part, [...path, key]);
  }
}

function replaced(whole, [key, ...deeper], value) {
  const part = deeper.length > 0 ? replaced(whole[key], deeper, value) : value;
  return Object.assign(Array.isArray(whole) ? [] : {}, whole, { [key]: part });
}

/** Changes that no field's schema sees, each as `[path, value]`. */
const transportChanges = [
  ...['', '{"a":', '[]', '7', 'null', '{"__proto__":{}}', '\0'].map((text) => [['text'], text]),
  [['text'], Buffer.of(0x22, 0xff, 0x22)],
  [['text'], `"${'x'.repeat(limits.bodyBytes)}"`],
  ...[
    'text/plain',
    'application/xml',
    'multipart/form-data',
    ';',
    'application/json; charset=utf-16',
  ].map((type) => [['headers'], { 'content-type': type }]),
  ...['', 'ÿ'.repeat(255), 'k'.repeat(256)].map((key) => [
    ['headers'],
    { [IDEMPOTENCY_HEADER]: key },
  ]),
  [['headers'], { 'content-length': '1' }],
];
const credentialChanges = ['', 'Bearer', 'Basic YTpi', `Bearer ${'ÿ'.repeat(5000)}`].map(
  (authorization) => [['headers'], { authorization }],
);

function changesTo(route, request) {
  const chance = chanceFrom(route.name);
  const some = (changes) =>
    changes
      .map((change) => [chance.between(0, 1), change])
      .sort(([one], [other]) => one - other)
      .slice(0, VALUES_TRIED)
      .map(([, change]) => change);
  const fields = [...partsOf(request)].filter(([path]) => path.length > 1);
  return [
    ...fields.flatMap(([path, valid]) => {
      const changes = awkwardValuesFor(path.at(-1), valid).map((value) => [path, value]);
      const parses = (change) =>
        route[path[0]].safeParse(replaced(request, ...change)[path[0]]).success;
      // Drawn apart, or few would be values that get past the schema and reach the database.
      return [...some(changes.filter(parses)), ...some(changes.filter((one) => !parses(one)))];
    }),
    ...some(route.body ? transportChanges : []),
    ...some(credentialChanges),
  ];
}

test.each(httpRoutes)(
  '$method $path takes or cleanly refuses each changed request',
  async (route) => {
    let request = await validRequestFor(route);
    const changes = changesTo(route, request);
    let before = await lastWrite();
    for (const [path, value] of changes) {
      const reply = await send(route, replaced(request, path, value));
      const label = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 80)}: ${reply.body.slice(0, 200)}`;
      expect.soft(reply.statusCode, label).toBeLessThan(500);
      const isRefused = reply.statusCode >= 400;
      if (isRefused) expect.soft(reply.json().message, label).toMatch(/\w/);
      if (reply.statusCode === 400 && path[0] === 'query')
        expect.soft(reply.body, label).toContain(path[1]);
      if ((await lastWrite()) === before) continue;
      expect.soft(isRefused, `Data changed by ${label}`).toBe(false);
      request = await validRequestFor(route);
      before = await lastWrite();
    }
    const unchanged = await send(route, request);
    expect(unchanged.statusCode, unchanged.body).toBeLessThan(400);
  },
);

test('nothing that was taken breaks a worker or a list', async () => {
  const logged = vi.spyOn(world.app.log, 'error');
  await world.advance(2 * 24 * 3600);
  expect(logged.mock.calls).toEqual([]);
  for (const route of httpRoutes.filter((one) => one.method === 'GET' && !one.params)) {
    if (route.access === 'open') continue;
    const needsQuery = route.query?.safeParse({}).success === false;
    const query = needsQuery
      ? (await validRequestFor(route)).query
      : route.query?.shape?.limit && { limit: limits.rowsPerPage };
    expect((await send(route, { query })).statusCode, route.path).toBe(200);
  }
});
