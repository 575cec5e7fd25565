import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from '../src/providers/mail';
import { ok, useWorld } from './support/world';

const world = useWorld();

test('an invited person signs in, and a change holds from their next request', async () => {
  const invitation = { email: ' Ada@Example.test ', role: 'opsLead' };
  expect((await world.ops.post('/staff', invitation)).status).toBe(403);
  const { id, ...invited } = await ok(world.admin.post('/staff', invitation));
  expect(invited).toMatchObject({ email: 'ada@example.test', authSubject: null, mail: 'none' });
  expect((await world.admin.post('/staff', invitation)).body.message).toMatch(/Already on/);

  const ada = await world.signIn('ada@example.test');
  await ok(ada.get('/riders'));
  await ok(world.admin.patch(`/staff/${id}`, { role: 'financeLead', withdrawalLimit: '500' }));
  expect((await ada.get('/riders')).body.code).toBe('forbidden');
  await ok(world.admin.patch(`/staff/${id}`, { active: false }));
  expect((await ada.get('/me')).body.code).toBe('no_admin_access');

  const { items } = await ok(world.admin.get(`/audit?entityId=${id}`));
  expect(items.map(({ detail }) => detail)).toEqual([
    "Changed ada's access from enabled to disabled",
    expect.stringMatching(/role from operations lead to finance lead, withdrawal limit .*500\.00/),
    'Invited ada@example.test as operations lead',
  ]);
});

test('an invitation is mailed once, also when the mail server was down at first', async () => {
  const received = [];
  const options = {
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown') ? new Error('No such mailbox') : null),
    async onData(stream, _session, done) {
      received.push(await text(stream));
      done();
    },
  };
  const server = new SMTPServer(options);
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  const url = `smtp://127.0.0.1:${server.server.address().port}`;
  world.context.mailer = smtpMailer(url, 'ops@example.test', 'https://ops.example.test');
  onTestFinished(() => void (world.context.mailer = undefined));
  const invite = (name) =>
    ok(
      world.admin.post(
        '/staff',
        { email: `${name}@example.test`, role: 'analyst' },
        { 'idempotency-key': name },
      ),
    );

  const invited = await invite('bisi');
  expect(invited.mail).toBe('sent');
  expect(await invite('bisi')).toEqual(invited);
  expect((await invite('unknown')).mail).toBe('failed');
  expect(received).toEqual([expect.stringMatching(/To: bisi@example.test.*https:\/\/ops\./s)]);

  await new Promise((closed) => server.close(closed));
  expect((await invite('chidi')).mail).toBe('failed');
  await ok((await world.signIn('chidi@example.test')).get('/me'));
  expect((await invite('dayo')).mail).toBe('failed');
  await world.advance(60);

  const mended = new SMTPServer({ ...options, onRcptTo: (_address, _session, done) => done() });
  await new Promise((listening) => mended.listen(new URL(url).port, '127.0.0.1', listening));
  onTestFinished(() => new Promise((closed) => mended.close(closed)));
  await world.advance(3600);
  await world.advance(3600);
  expect(received.slice(1)).toEqual([expect.stringContaining('To: dayo@example.test')]);
});

test('the last super admin who has signed in stays, also when two step down at once', async () => {
  const stepDown = async (admin) =>
    admin.patch(`/staff/${(await ok(admin.get('/me'))).id}`, { role: 'analyst' });
  await ok(world.admin.post('/staff', { email: 'second@example.test', role: 'superAdmin' }));
  expect((await stepDown(world.admin)).body.message).toMatch(/last super admin/);

  const second = await world.signIn('second@example.test');
  const replies = await Promise.all([world.admin, second].map(stepDown));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an invitation can be withdrawn until it is taken up', async () => {
  await world.database.db.execute(
    "update staff set role = 'superAdmin', active = true where id = 'superAdmin'",
  );
  const admin = await world.signIn('admin@example.test');
  const invited = (email) => ok(admin.post('/staff', { email, role: 'superAdmin' }));
  const mistyped = await invited('kemi@exampel.test');
  await ok(admin.post(`/staff/${mistyped.id}/withdraw`));
  expect((await admin.get(`/staff/${mistyped.id}`)).status).toBe(404);
  expect((await (await world.signIn(mistyped.email)).get('/me')).body.code).toBe('no_admin_access');
  const { items } = await ok(admin.get(`/audit?entityId=${mistyped.id}`));
  expect(items[0].detail).toBe('Withdrew the invitation of kemi@exampel.test');

  const takenUp = await invited('kemi.ade@example.test');
  await world.signIn(takenUp.email);
  expect((await admin.post(`/staff/${takenUp.id}/withdraw`)).status).toBe(409);
});
