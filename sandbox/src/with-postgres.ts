import { spawnSync } from 'node:child_process';
import { startPostgresCluster } from './postgres-cluster';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Name a command: npm run with-postgres -- vitest run backend/test');

// Ctrl+C ends the command, and this process stays to remove the cluster.
process.on('SIGINT', () => undefined);

const cluster = await startPostgresCluster({ max_connections: 300 });
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const { status, error } = spawnSync(command, args, { env, stdio: 'inherit' });
await cluster.remove();
if (error) throw error;
process.exitCode = status ?? 1;
