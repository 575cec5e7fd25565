import { z } from 'zod';
import { mapTiles } from '../places';
import { staffMember } from '../staff/schemas';

export const APP_CLIENT_ID = 'delivery-ops-app';
export const APP_REDIRECT_PATH = 'signed-in';

export const secret = z.string().min(1).max(512);

export const sessionTokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type SessionTokens = z.infer<typeof sessionTokens>;

export const signedInStaff = staffMember.extend({
  currency: z.string().describe("The business's one currency"),
  timeZone: z.string().describe('The zone in which business days are counted'),
  minAppVersion: z.string().optional().describe('An older app asks for an update'),
  mapTiles: mapTiles.optional().describe("The operator's streets for the browser's maps"),
});
export type SignedInStaff = z.infer<typeof signedInStaff>;
