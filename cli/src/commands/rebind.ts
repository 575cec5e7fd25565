import { rebindStaff } from '@delivery-ops/backend/services/staff/recovery';
import { emailAddress } from '@delivery-ops/domain';
import { Command } from 'commander';
import { checkedBy } from '../arguments';
import { withDatabase } from '../database';

export const rebindCommand: Command = new Command('rebind')
  .description(
    'let staff sign in with new accounts at the identity provider, in the roles that they have',
  )
  .argument('[email]', 'the address of one colleague', checkedBy(emailAddress))
  .option('--all', 'everyone, as for a move to another provider')
  .addHelpText('after', '\nNeeds DATABASE_URL.')
  .action((email: string | undefined, { all = false }: { all?: boolean }) => {
    if (all === Boolean(email)) rebindCommand.error('Give one address, or --all');
    return withDatabase(async (tools) => {
      const addresses = await rebindStaff(tools, email);
      if (addresses.length === 0)
        throw new Error(`Nobody has signed in${email ? ` as ${email}` : ''}`);
      for (const address of addresses)
        console.log(`${address} is signed out, and open to a new account.`);
    });
  });
