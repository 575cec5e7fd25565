import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { booksInMemory } from '@delivery-ops/sandbox/payments/books';
import { SandboxProvider } from '@delivery-ops/sandbox/payments/provider';
import { MovableClock } from '@delivery-ops/sandbox/stand-in/movable-clock';
import { expect, onTestFinished, test } from 'vitest';
import { newBill } from '../../backend/test/support/payments';
import { clientFor, ok } from '../../backend/test/support/world';
import { signInAt } from '../../sandbox/test/sign-in';
import { guide } from './support/guides';
import { emptyDatabaseUrl, runCli, settingsFor, startServe } from './support/serve';

const [backUp, restore] = guide('deploying.md').examples['Backup and restore'];

test.runIf(process.env.TEST_DATABASE_URL)(
  "the guide's restore pays and refunds nothing twice",
  { timeout: 180_000 },
  async () => {
    const cwd = await mkdtemp(join(tmpdir(), 'delivery-ops-restore-'));
    onTestFinished(() => rm(cwd, { recursive: true }));
    const env = { ...(await settingsFor()), RESTORED_DATABASE_URL: await emptyDatabaseUrl() };
    const shell = (script) =>
      promisify(execFile)('sh', ['-ec', script], { cwd, env: { ...process.env, ...env } });

    const provider = new SandboxProvider({
      books: booksInMemory(),
      clock: new MovableClock(),
      timeZone: env.TIME_ZONE,
      origin: env.PUBLIC_URL,
    });
    const { url, key, callbackSecret } = await provider.start();
    onTestFinished(() => provider.close());
    Object.assign(env, { PAYMENTS_URL: url, PAYMENTS_KEY: key });
    env.PAYMENTS_CALLBACK_SECRET = callbackSecret;

    const [server, { stdout: platformKey }] = await Promise.all([
      startServe(env),
      runCli(['key', 'create', 'Platform'], env),
      runCli(['admin', 'ada@example.test'], env),
    ]);
    const platform = clientFor(`${server.origin}/api/v1/platform`, platformKey.trim());
    const ada = await signInAt(server.origin, 'ada@example.test');
    const act = (route, id) => ada(route, { params: { id }, body: {} });
    const billBecomes = (id, status) =>
      expect.poll(() => ada('getBillPayment', { params: { id } })).toMatchObject({ status });
    const payoutBecomes = (expected) =>
      expect.poll(() => ada('getWithdrawal', { params: { id: 'pay' } })).toMatchObject(expected);
    const sendBill = (id, more) => ok(platform.post('/bill-payments', newBill({ id, ...more })));
    const claim = { id: 'pay', ownerType: 'rider', ownerId: 'musa', amount: '300.00' };
    const sendWithdrawal = () => ok(platform.post('/withdrawals', { ...claim, currency: 'NGN' }));

    provider.script = ['fail', 'fail'];
    for (const id of ['retried', 'refunded'])
      await sendBill(id).then(() => billBecomes(id, 'failed'));
    const bank = { bankCode: '058', accountNumber: '0123456789' };
    const profile = { name: 'Musa', phone: '+2348000000002', vehicle: 'bike', bank };
    await ok(platform.put('/riders/musa', profile));
    await ok(platform.post('/earnings', claim));
    await sendWithdrawal();
    await shell(backUp);

    await sendBill('lost');
    await act('retryBillPayment', 'retried');
    await act('refundBillPayment', 'refunded');
    await act('approveWithdrawal', 'pay');
    await expect.poll(() => provider.list()).toHaveLength(5);
    const operations = await provider.list();

    await server.stop();
    await shell(restore);
    const restored = await startServe({ ...env, DATABASE_URL: env.RESTORED_DATABASE_URL });
    await expect(ada('getBillPayment', { params: { id: 'lost' } })).rejects.toThrow('404');
    await sendBill('lost');
    await sendBill('retried');
    await sendBill('refunded', { refunded: true });
    await sendWithdrawal();

    await billBecomes('lost', 'success');
    await billBecomes('retried', 'success');
    await billBecomes('refunded', 'refunded');
    const cases = [{ cause: 'deliveredWithoutApproval' }];
    await payoutBecomes({ status: 'paid', availableBalance: '0.00', cases });
    const { items } = await ok(platform.get('/changes'));
    expect(items.map(({ type }) => type)).not.toContain('wallet.credited');
    await restored.stop();
    expect(await provider.list()).toEqual(operations);
  },
);
