import { fileURLToPath } from 'node:url';

/** scripts/bundle.js keeps the web build at the same distance from the bundle. */
export const webDir = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
