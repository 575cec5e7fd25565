import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { devices } from '../database/tables/alerts';
import { sessions } from '../database/tables/sessions';

/** Replaces the sign-in's earlier token, and takes this token from whoever had the device before. */
export async function saveDevice(db: Db, device: typeof devices.$inferInsert): Promise<void> {
  const { sessionId } = device;
  const held = await db.select().from(sessions).where(eq(sessions.id, sessionId)).for('update');
  if (held.length === 0) return;
  await db.delete(devices).where(eq(devices.sessionId, sessionId));
  await db
    .insert(devices)
    .values(device)
    .onConflictDoUpdate({ target: devices.token, set: device });
}
