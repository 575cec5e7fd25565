import { isDeepStrictEqual } from 'node:util';
import { withoutBlanks } from '@delivery-ops/domain';
import type { z } from 'zod';

/**
 * Whether a creation repeats a stored record. The record is read through the same schema, since it
 * may have been stored with marks or spellings that the schema now removes.
 */
export function isStoredAs<Sent>(schema: z.ZodType<Sent>, sent: Sent, stored: object): boolean {
  return isDeepStrictEqual(schema.safeParse(withoutBlanks(schema, stored)).data, sent);
}
