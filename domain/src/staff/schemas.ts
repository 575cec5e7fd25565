import { z } from 'zod';
import { instant } from '../fields';
import { money } from '../money';
import { role } from '../permissions';

export const staffMember = z.object({
  id: z.string(),
  authSubject: z.string().nullable().describe('Null until the invited person first signs in'),
  displayName: z.string(),
  email: z.string(),
  role,
  withdrawalLimit: money,
  active: z.boolean(),
  createdAt: instant,
});
export type StaffMember = z.infer<typeof staffMember>;
