import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './npm.js';

const NOT_SOURCE = /^(node_modules|dist|subsets|test|\..*|.*\.tsbuildinfo)$/;

/**
 * When anything under a path last changed. A folder's own time shows a deletion.
 * @param {string} path
 * @returns {number}
 */
function lastChange(path) {
  const stats = statSync(path);
  return stats.isDirectory() ? Math.max(stats.mtimeMs, lastChangeWithin(path)) : stats.mtimeMs;
}

/** @param {string} folder */
function lastChangeWithin(folder) {
  const names = readdirSync(folder).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(...names.map((name) => lastChange(join(folder, name))));
}

const built = statSync(join(root, 'mobile/dist/index.html'), { throwIfNoEntry: false });
const changed = Math.max(
  lastChangeWithin(join(root, 'mobile')),
  lastChangeWithin(join(root, 'domain')),
  lastChange(join(root, 'package-lock.json')),
);

if (!built || built.mtimeMs < changed) {
  console.log('Building the web app. The first time, this takes a minute or two.');
  npm(['run', '--silent', '--workspace=mobile', 'build:web'], { quiet: true });
}
