// Makes dist/, which is all that the installed package holds.
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './npm.js';

const dist = join(root, 'dist');
const { dependencies } = JSON.parse(await readFile(join(root, 'package.json'), 'utf8'));

await rm(dist, { recursive: true, force: true });
await build({
  entryPoints: [join(root, 'cli/src/main.ts')],
  outdir: join(dist, 'cli/src'),
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  bundle: true,
  // The sandbox becomes a file of its own, which only `demo` loads.
  splitting: true,
  // The rest is bundled so that operators run the versions in the lock file.
  external: Object.keys(dependencies),
  banner: {
    js: `import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url), __dirname = import.meta.dirname;`,
  },
});

// Each goes where the bundled code looks for it, relative to itself.
const swaggerFiles = 'node_modules/@fastify/swagger-ui/static';
const copies = {
  migrations: 'backend/migrations',
  'mobile/dist': 'mobile/dist',
  'cli/static': swaggerFiles,
  'cli/src/static/logo.svg': `${swaggerFiles}/logo.svg`,
};
for (const [to, from] of Object.entries(copies)) {
  await cp(join(root, from), join(dist, to), { recursive: true });
}
