import { z } from 'zod';
import { instant, nameText, pastedText } from '../fields';
import { amountOrZero, money } from '../money';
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

export const emailAddress = pastedText
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'Use an address such as ada@example.com');

export const staffInvitation = z.object({
  email: emailAddress,
  role,
  displayName: nameText.optional(),
  withdrawalLimit: amountOrZero.optional(),
});
export type StaffInvitation = z.output<typeof staffInvitation>;

export const staffChange = z
  .object({ role, active: z.boolean(), withdrawalLimit: amountOrZero })
  .partial();
export type StaffChange = z.output<typeof staffChange>;
