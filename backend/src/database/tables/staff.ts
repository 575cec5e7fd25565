import { roles } from '@delivery-ops/domain';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';

export const staff = pgTable('staff', {
  id: text().primaryKey(),
  seq: sequence(),
  authSubject: text().unique('staff_auth_subject'),
  displayName: text().notNull(),
  /** Lower case. */
  email: text().notNull().unique('staff_email'),
  role: text({ enum: roles }).notNull(),
  withdrawalLimit: money().notNull().default('0.00'),
  active: boolean().notNull().default(true),
  createdAt: instant().notNull(),
});
