import { eq } from 'drizzle-orm';
import { preparedRowQuery, preparedQuery, type Slots } from '../database/prepared-query';
import { storedReplies } from '../database/tables/stored-replies';

export const replaceStoredReply = preparedQuery(
  (db, { keyDigest, reply }: Slots<{ keyDigest: string; reply: object }>) =>
    db.update(storedReplies).set({ reply }).where(eq(storedReplies.keyDigest, keyDigest)),
);

export const findStoredReply = preparedRowQuery((db, slots: Slots<{ keyDigest: string }>) =>
  db.select().from(storedReplies).where(eq(storedReplies.keyDigest, slots.keyDigest)),
);
