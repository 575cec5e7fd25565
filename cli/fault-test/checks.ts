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

function unevenIds(expected, found) {
  const surplus = new Map();
  for (const id of found) surplus.set(id, (surplus.get(id) ?? 0) + 1);
  for (const id of expected) surplus.set(id, (surplus.get(id) ?? 0) - 1);
  return [...surplus].filter(([, count]) => count !== 0).map(([id]) => id);
}

/** Once all is quiet, holds the database against what the clients were told. */
export async function inspect(deployment, { acknowledged, earnings }, reader) {
  const idsOf = async (text) => (await deployment.query(text)).map(({ id }) => id);
  const { violations, counts } = await findViolations({ node: deployment, earnings });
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
  const feed = await idsOf("select position || '-' || seq as id from changes");
  report('the feed gives each change once', unevenIds(feed, reader.ids));
  return { violations, counts: { ...counts, changes: feed.length } };
}

/** The changes since a moment, as a phone would hear of them. */
export async function changesSince({ query }, moment) {
  const rows = await query(`
    select replace(type, '.changed', 's') as topic, entity_id as id, extract(epoch from at) * 1000 as at
    from changes where at >= to_timestamp(${moment / 1000})
      and type in ('order.changed', 'billPayment.changed', 'withdrawal.changed')`);
  return rows.map((row) => ({ ...row, at: Number(row.at) }));
}
