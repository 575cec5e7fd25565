import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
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

// The server sends these copies. They take seconds to make, so they are kept with the build.
const web = join(root, 'mobile/dist');
const files = readdirSync(web, { recursive: true });
for (const file of files) {
  if (!/\.(js|css|ttf)$/.test(file) || files.includes(`${file}.br`)) continue;
  const content = readFileSync(join(web, file));
  writeFileSync(join(web, `${file}.gz`), gzipSync(content));
  writeFileSync(join(web, `${file}.br`), brotliCompressSync(content));
}
