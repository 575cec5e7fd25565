import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sessionTokens } from '../src/database/tables/sessions';
import { staff } from '../src/database/tables/staff';
import { ok, useWorld } from './support/world';

const world = useWorld();

const signIn = () => world.signIn('ops@example.test');
const refresh = ({ refreshToken }) => world.anonymous.post('/auth/refresh', { refreshToken });
const readMe = async ({ accessToken }) => (await world.withToken(accessToken).get('/me')).status;

async function expectEnded(tokens) {
  expect([await readMe(tokens), (await refresh(tokens)).status]).toEqual([401, 401]);
}

test('an access token lasts 15 minutes, and refreshing gives a new pair', async () => {
  const first = await signIn();
  await world.advance(14 * 60);
  expect(await readMe(first)).toBe(200);
  await world.advance(61);
  expect(await readMe(first)).toBe(401);

  const second = await ok(refresh(first));
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(await readMe(second)).toBe(200);
});

test('a refresh whose reply was lost can be sent again', async () => {
  const first = await signIn();
  await ok(world.switches.post('/faults', { path: '/auth/refresh', dropReply: true, times: 1 }));
  await expect(refresh(first)).rejects.toThrow();

  const second = await ok(refresh(first));
  expect(await readMe(await ok(refresh(second)))).toBe(200);
});

test('five refreshes at once all give working tokens', async () => {
  const first = await signIn();
  const pairs = await Promise.all(Array.from({ length: 5 }, () => ok(refresh(first))));
  expect(await Promise.all(pairs.map(readMe))).toEqual(Array(5).fill(200));
});

test('reusing a token after its successor was used ends that sign-in, and no other', async () => {
  const [first, otherPhone] = [await signIn(), await signIn()];
  const third = await ok(refresh(await ok(refresh(first))));

  expect((await refresh(first)).status).toBe(401);
  await expectEnded(third);
  expect(await readMe(otherPhone)).toBe(200);
});

test('of two pairs from one token, using the one makes the other a copy', async () => {
  const first = await signIn();
  const [kept, copy] = [await ok(refresh(first)), await ok(refresh(first))];
  const next = await ok(refresh(kept));

  expect((await refresh(copy)).status).toBe(401);
  await expectEnded(next);
});

test('a refresh token opens no route', async () => {
  expect(await readMe({ accessToken: (await signIn()).refreshToken })).toBe(401);
});

test('an access token does not refresh', async () => {
  const { accessToken } = await signIn();
  expect((await refresh({ refreshToken: accessToken })).status).toBe(401);
});

test('signing out with either token ends both', async () => {
  const [byBearer, byBody] = [await signIn(), await signIn()];
  await ok(byBearer.post('/auth/sign-out'));
  await ok(world.anonymous.post('/auth/sign-out', { refreshToken: byBody.refreshToken }));
  await expectEnded(byBearer);
  await expectEnded(byBody);
});

test('a disabled person can neither read nor refresh', async () => {
  const person = await world.signIn('partners@example.test');
  const { id } = await ok(person.get('/me'));
  await world.database.db.update(staff).set({ active: false }).where(eq(staff.id, id));

  for (const reply of [await person.get('/me'), await refresh(person)]) {
    expect(reply).toMatchObject({ status: 403, body: { message: 'No admin access' } });
  }
});

test("a token's digest ends its sign-in", async () => {
  const person = await signIn();
  const tokenDigest = hash('sha256', person.refreshToken, 'base64');
  await ok(world.anonymous.post('/auth/sign-out', { tokenDigest }));
  await expectEnded(person);
});

test('enabling someone again revives none of their sign-ins', async () => {
  const lostPhone = await signIn();
  const { id } = await ok(lostPhone.get('/me'));
  await ok(world.admin.patch(`/staff/${id}`, { active: false }));
  await ok(world.admin.patch(`/staff/${id}`, { active: true }));
  await expectEnded(lostPhone);
  expect(await readMe(await signIn())).toBe(200);
});

test("Sign out everywhere ends one person's sign-ins, on record", async () => {
  const [phone, laptop] = [await signIn(), await signIn()];
  const { id } = await ok(phone.get('/me'));
  await ok(world.admin.post(`/staff/${id}/sign-out`));
  await expectEnded(phone);
  await expectEnded(laptop);
  const { items } = await ok(world.admin.get(`/audit?entityId=${id}`));
  expect(items[0].action).toBe('staff.signOut');
});

test('tokens are stored only as digests', async () => {
  const { accessToken, refreshToken } = await signIn();
  const stored = JSON.stringify(await world.database.db.select().from(sessionTokens));
  expect(stored).toContain('accessDigest');
  expect(stored).not.toContain(accessToken);
  expect(stored).not.toContain(refreshToken);
});

test('a sign-in ends after 7 days, however lately it was refreshed', async () => {
  const first = await signIn();
  await world.advance(7 * 24 * 3600 - 300);
  const last = await ok(refresh(first));
  await world.advance(301);
  await expectEnded(last);
});
