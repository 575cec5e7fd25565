// Runs before anything is installed, so it uses Node's own modules only.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, root } from './npm.js';

/** @param {string} path */
function packagesIn(path) {
  const file = join(root, path);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};
}

// npm writes this record last, so an interrupted install counts as missing.
const installed = packagesIn('node_modules/.package-lock.json');
const isMissing = ([path, wanted]) =>
  path.includes('node_modules/') &&
  !wanted.optional &&
  (!installed[path] || installed[path].version !== wanted.version);

if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
  console.log('Installing the libraries. The first time, this takes a minute or two.');
  npm(['install', '--include=dev', '--no-save']);
}
