import { UNPLACED } from '@delivery-ops/backend/database/tables/change-feed';
import { expect } from 'vitest';
import { findViolations } from '../../backend/test/simulation/invariants';
import { contradictions } from '../../backend/test/support/contradictions';

/** Where each kind of acknowledged write must have left exactly one row. */
const traces = {
  created: `select id from orders union all select id from bill_payments
    union all select id from withdrawals
    union all select entity_id from ledger_entries where kind = 'earning'`,
  staffActions: `select entity_id as id from audit_entries
    where entity_type in ('order', 'billPayment', 'withdrawal')`,
  steps: 'select order_id as id from order_events',
  notes: 'select order_id as id from order_notes',
};

/** Each case and each failure of a bill is an episode. All else happens to a record once here. */
const doubledAlerts = `
  select entity_id as id from changes raised where type = 'alert.raised'
  group by entity_id, data->>'category'
  having count(*) > 1 and count(*) > case min(data->>'category')
    when 'billPaymentCase' then (select count(*) from payment_cases where entity_id = raised.entity_id)
    when 'billPaymentFailed' then (
      select count(*) from (
        select data->>'status' as status, lag(data->>'status') over (order by position, seq) as was
        from changes where type = 'billPayment.changed' and entity_id = raised.entity_id
      ) steps where status = 'failed' and was <> 'failed')
    else 1 end`;

/** What is left of `ids` once each of `others` has been taken out. */
function without(ids, others) {
  const counts = new Map();
  const add = (id, change) => counts.set(id, (counts.get(id) ?? 0) + change).get(id);
  for (const id of others) add(id, -1);
  return ids.filter((id) => add(id, 1) > 0);
}

const unevenIds = (some, others) => [...without(some, others), ...without(others, some)];
const idsFrom = async (query, text) => (await query(text)).map(({ id }) => id);

export const feedIds = ({ query }) =>
  idsFrom(query, 'select id from changes order by position, seq');

/**
 * A restore must keep all that was acknowledged before its backup. What it lost is no longer
 * expected, except for the records, which the platform sends again.
 */
export async function forgetWhatWasLost({ query, traffic, reader, receiver }, backedUp) {
  for (const [kind, trace] of Object.entries(traces)) {
    const kept = await idsFrom(query, trace);
    expect(without(backedUp[kind], kept), `${kind} lost`).toEqual([]);
    expect(without(kept, traffic.acknowledged[kind]), `${kind} doubled`).toEqual([]);
    if (kind !== 'created') traffic.acknowledged[kind] = kept;
  }
  const placed = new Set(
    await idsFrom(query, `select id from changes where position < ${UNPLACED}`),
  );
  expect(placed.has(reader.ids.at(-1)), 'the reader is not ahead of the restored feed').toBe(false);
  reader.ids = reader.ids.filter((id) => placed.has(id));
  receiver.taken = receiver.taken.filter(({ id }) => placed.has(id));
}

/** Once all is quiet, holds the database against what the clients were told. */
export async function inspect(run) {
  const { traffic, reader, receiver, beforeRestore } = run;
  const idsOf = (text) => idsFrom(run.query, text);
  const { earnings, acknowledged } = traffic;
  const { violations, counts } = await findViolations({ node: run, earnings, beforeRestore });
  const report = (rule, ids) => violations.push(...ids.map((id) => `${id}: ${rule}`));

  for (const [kind, trace] of Object.entries(traces)) {
    report(
      `acknowledged ${kind} are there once`,
      unevenIds(acknowledged[kind], await idsOf(trace)),
    );
  }
  for (const [rule, from] of Object.entries(contradictions)) {
    report(rule, await idsOf(`select 'dispatch' as id from ${from}`));
  }
  report('no alert is doubled', await idsOf(doubledAlerts));
  const feed = await feedIds(run);
  report('the feed gives each change once', unevenIds(feed, reader.ids));
  const relayed = [...new Set(receiver.taken.map(({ id }) => id))];
  const misplaced = feed.filter((id, place) => relayed[place] !== id);
  report('webhooks bring each change in order', misplaced.slice(0, 1));
  const repeatedWebhooks = receiver.taken.length - relayed.length;
  return { violations, counts: { ...counts, changes: feed.length, repeatedWebhooks } };
}

/** The changes since a moment, as a phone would hear of them. */
export async function changesSince({ query }, moment) {
  const rows = await query(`
    select replace(type, '.changed', 's') as topic, entity_id as id, extract(epoch from at) * 1000 as at
    from changes where at >= to_timestamp(${moment / 1000})
      and type in ('order.changed', 'billPayment.changed', 'withdrawal.changed')`);
  return rows.map((row) => ({ ...row, at: Number(row.at) }));
}
