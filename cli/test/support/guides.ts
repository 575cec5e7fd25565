import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './serve';

/** A page of docs/, with its shell examples by heading. */
export function guide(name) {
  const text = readFileSync(join(root, 'docs', name), 'utf8');
  const sections = text
    .split(/^#+ /m)
    .map((section) => [
      section.split('\n')[0],
      [...section.matchAll(/^```sh\n(.*?)^```/gms)].map(([, script]) => script),
    ]);
  return { text, examples: Object.fromEntries(sections) };
}
