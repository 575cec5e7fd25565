import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { choosePort } from '@delivery-ops/sandbox/ports';
import { expect, inject, onTestFinished } from 'vitest';
import { guide } from '../test/support/guides';
import { startProcess } from '../test/support/serve';

export const freeAddress = async () => `127.0.0.1:${await choosePort('127.0.0.1')}`;

/** A folder for this test, holding one file named `config`. */
export async function folderWith(config) {
  const folder = await mkdtemp(join(tmpdir(), 'delivery-ops-neighbour-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'config'), config);
  return folder;
}

export const printedInGuide = (language) =>
  new RegExp(`^\`\`\`${language}\n(.*?)^\`\`\``, 'ms').exec(guide('deploying.md').text)[1];

/** With the guide's configuration, of which only the addresses and file names are changed. */
export async function startNginx({ PUBLIC_URL, PORT }) {
  const site = printedInGuide('nginx')
    .replace('listen 443', `listen ${new URL(PUBLIC_URL).host}`)
    .replace('127.0.0.1:4000', `127.0.0.1:${PORT}`)
    .replace(/\S+\.crt/, inject('tls').certificate)
    .replace(/\S+\.key/, inject('tls').key);
  const folder = await folderWith(`
    daemon off; master_process off; pid pid; error_log stderr notice;
    events {}
    http { access_log off; client_body_temp_path bodies; proxy_temp_path replies; ${site} }`);
  await startProcess('nginx', ['-p', folder, '-c', 'config', '-e', 'stderr'], {}, /nginx\//);
}

/** Gives the address of a database through PgBouncer. */
export async function startPgBouncer(databaseUrl, mode) {
  const { port, username } = new URL(databaseUrl);
  const pooled = Object.assign(new URL(databaseUrl), { host: await freeAddress() });
  const cwd = await folderWith(`
    [databases]
    * = host=127.0.0.1 port=${port} user=${username}
    [pgbouncer]
    listen_addr = 127.0.0.1
    listen_port = ${pooled.port}
    unix_socket_dir =
    auth_type = any
    pool_mode = ${mode}`);
  // It refuses to run as root.
  const user = process.getuid() === 0 ? ['--user=nobody'] : [];
  await startProcess('pgbouncer', [...user, 'config'], { cwd }, /process up/);
  return pooled.href;
}

export async function startMailpit(smtpAddress) {
  const address = await freeAddress();
  const flags = [`--smtp=${smtpAddress}`, `--listen=${address}`, '--database=mail.db'];
  const staysLocal = ['--disable-version-check', '--smtp-disable-rdns'];
  const cwd = await folderWith('');
  const { stop } = await startProcess('mailpit', [...flags, ...staysLocal], { cwd }, /accessible/);
  const read = async (path) => (await fetch(`http://${address}/api/v1/${path}`)).json();
  await expect.poll(() => read('messages')).toBeDefined();
  const inbox = async () =>
    Promise.all((await read('messages')).messages.map(({ ID }) => read(`message/${ID}`)));
  return { inbox, stop };
}
