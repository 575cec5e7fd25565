// `prepare` is the only script that npm runs for an install from git. It also runs after a plain
// `npm install` in the checkout, which has no use for the package.
import { resolve } from 'node:path';
import { npm, root } from './npm.js';

const { npm_command: command, npm_config_local_prefix: installedInto } = process.env;
const isPacking = command === 'pack' || command === 'publish';

if (isPacking || resolve(installedInto) !== resolve(root)) npm(['run', 'build']);
