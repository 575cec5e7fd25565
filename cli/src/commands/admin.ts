import { grantSuperAdmin } from '@delivery-ops/backend/services/staff/recovery';
import { emailAddress, nameText } from '@delivery-ops/domain';
import { Command } from 'commander';
import { checkedBy } from '../arguments';
import { withDatabase } from '../database';

export const adminCommand = new Command('admin')
  .description('create the first super admin, or restore access to one')
  .argument(
    '<email>',
    'the address that the identity provider has verified',
    checkedBy(emailAddress),
  )
  .option('--name <name>', 'the name that colleagues see', checkedBy(nameText))
  .option('--rebind', 'let a new account at the identity provider take this record over')
  .addHelpText('after', '\nNeeds DATABASE_URL.')
  .action((email: string, flags: { name?: string; rebind?: boolean }) =>
    withDatabase(async (tools) => {
      await grantSuperAdmin(tools, { email, ...flags });
      console.log(`${email} is a super admin, and can sign in.`);
    }),
  );
