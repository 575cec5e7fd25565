import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';

const NEEDED = ['glewlwyd', 'mailpit', 'nginx', 'openssl', 'pgbouncer', 'sqlite3'];

/** The tests' process starts after this, and so finds the programs and trusts the certificate. */
export default function setup({ provide }) {
  const unpacked = ['glewlwyd/usr/bin', 'mailpit/bin'].map((path) =>
    resolve('node_modules/.cache/neighbours', path),
  );
  const folders = [...process.env.PATH.split(delimiter), '/usr/sbin', ...unpacked];
  const folderOf = (program) => folders.find((folder) => existsSync(join(folder, program)));
  const missing = NEEDED.filter((program) => !folderOf(program));
  if (missing.length > 0) {
    throw new Error(`Install ${missing.join(', ')}. On Debian, run cli/neighbour-test/install.sh`);
  }
  process.env.PATH = folders.join(delimiter);
  provide('glewlwydModules', join(folderOf('glewlwyd'), '../lib/glewlwyd'));

  const folder = mkdtempSync(join(tmpdir(), 'delivery-ops-tls-'));
  execSync(
    'openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost' +
      ' -addext subjectAltName=DNS:localhost,IP:127.0.0.1 -out server.crt -keyout server.key',
    { cwd: folder, stdio: 'ignore' },
  );
  const tls = { certificate: join(folder, 'server.crt'), key: join(folder, 'server.key') };
  process.env.NODE_EXTRA_CA_CERTS = tls.certificate;
  provide('tls', tls);
  return () => rmSync(folder, { recursive: true });
}
