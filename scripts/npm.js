import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs the npm that started this script, in the checkout, and exits if it fails.
 * @param {string[]} args
 * @param {{ quiet?: boolean }} [options] `quiet` shows its output only if it fails.
 */
export function npm(args, { quiet } = {}) {
  const { status, output } = spawnSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd: root,
    stdio: quiet ? 'pipe' : 'inherit',
    maxBuffer: Infinity,
  });
  if (status === 0) return;
  if (quiet) console.error(output?.join(''));
  process.exit(status ?? 1);
}
