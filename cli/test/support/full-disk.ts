// Loaded before a command, this makes its writes to files fail as they do on a full disk.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { writeSync } = fs;
fs.writeSync = (descriptor, ...content) => {
  if (!fs.fstatSync(descriptor).isFile()) return writeSync(descriptor, ...content);
  throw Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' });
};
syncBuiltinESMExports();
