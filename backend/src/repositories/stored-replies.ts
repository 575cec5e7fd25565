import { eq } from 'drizzle-orm';
import { rowStatement, statement, type Slots } from '../database/statement';
import { storedReplies } from '../database/tables/stored-replies';

export const insertStoredReply = statement((db, slots: Slots<typeof storedReplies.$inferInsert>) =>
  db.insert(storedReplies).values(slots),
);

export const replaceStoredReply = statement(
  (db, { keyDigest, reply }: Slots<{ keyDigest: string; reply: object }>) =>
    db.update(storedReplies).set({ reply }).where(eq(storedReplies.keyDigest, keyDigest)),
);

export const findStoredReply = rowStatement((db, slots: Slots<{ keyDigest: string }>) =>
  db.select().from(storedReplies).where(eq(storedReplies.keyDigest, slots.keyDigest)),
);
