import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { orders } from '../src/database/tables/orders';
import { openTestDatabase } from './support/database';

test('a time is read back as written, whatever the time zone of the database', async () => {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  const times = ['000', '500', '120', '007'].map((ms) => `2030-12-31T23:59:00.${ms}Z`);

  for (const zone of ['UTC', 'Europe/London', 'Asia/Kathmandu', 'America/St_Johns']) {
    const rows = await database.transaction(async (db) => {
      await db.execute(sql`select set_config('timezone', ${zone}, true)`);
      return db
        .select({ at: sql`at`.mapWith(orders.createdAt) })
        .from(sql`unnest(string_to_array(${times.join()}, ',')::timestamptz[]) as at`);
    });
    expect(rows, zone).toEqual(times.map((at) => ({ at })));
  }
});
