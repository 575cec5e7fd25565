/** For each rule of dispatch, the rows that break it. */
export const contradictions = {
  "a rider's count is their active orders": `riders r where active_order_count <>
    (select count(*) from orders where rider_id = r.id and status in ('assigned', 'pickedUp'))`,
  "a rider's total is their completed orders": `riders r where completed_count <>
    (select count(*) from orders where rider_id = r.id and status = 'completed')`,
  'each version of an order has its event or amendment': `orders o where version <> 1
    + (select count(*) from order_events where order_id = o.id)
    + (select count(*) from order_notes where order_id = o.id and kind = 'amendment')`,
  "an order's status is its last event's": `orders o where status <> coalesce(
    (select to_status from order_events where order_id = o.id order by seq desc limit 1), 'pending')`,
  'each step by staff is audited': `order_events e where staff_id is not null and not exists
    (select from audit_entries a where a.entity_id = e.order_id and a.at = e.at)`,
};
