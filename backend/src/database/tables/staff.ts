import { roles } from '@delivery-ops/domain';
import { boolean, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instant, money, sequence } from '../columns';

export const staff = pgTable(
  'staff',
  {
    id: text().primaryKey(),
    seq: sequence(),
    /** A subject names an account only at the provider that issued it. */
    authIssuer: text(),
    authSubject: text(),
    displayName: text().notNull(),
    /** Lower case. */
    email: text().notNull().unique('staff_email'),
    role: text({ enum: roles }).notNull(),
    withdrawalLimit: money().notNull().default('0.00'),
    active: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [unique('staff_account').on(table.authSubject, table.authIssuer)],
);
