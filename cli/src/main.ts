#!/usr/bin/env node
import { errorOf } from '@delivery-ops/backend/core/thrown';
import { program } from 'commander';
import { version } from '../../package.json';
import { adminCommand } from './commands/admin';
import { demoCommand } from './commands/demo';
import { keyCommand } from './commands/key';
import { rebindCommand } from './commands/rebind';
import { serveCommand } from './commands/serve';

/** The message and what first caused it. A refused connection has only a code. */
function explain(thrown: unknown): string {
  const error = errorOf(thrown);
  const { code, address, port } = error as Error & Record<'code' | 'address' | 'port', unknown>;
  if (code === 'EADDRINUSE') {
    const setting = port === Number(process.env.METRICS_PORT) ? 'METRICS_PORT' : 'PORT';
    return `Port ${port} on ${address} is taken. Set ${setting} to another.`;
  }
  const message = error.message || String(code);
  return error.cause ? `${message}: ${explain(error.cause)}` : message;
}

program
  .name('delivery-ops')
  .description('The operations console of a delivery platform, with its backend')
  .version(version)
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(adminCommand)
  .addCommand(rebindCommand)
  .addCommand(keyCommand);

await program.parseAsync().catch((error: unknown) => program.error(explain(error)));
