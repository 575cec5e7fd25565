import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { onTestFinished } from 'vitest';

/** A platform's receiver, for this test. It answers with `status`, and 200 takes the change. */
export async function startWebhookReceiver() {
  const secret = `whsec_${'B'.repeat(32)}`;
  const receiver = { secret, status: 200, offered: [], taken: [] };
  const server = createServer(async (request, reply) => {
    const body = await text(request).catch(() => undefined);
    if (!body) return reply.end();
    const change = new Webhook(secret).verify(body, request.headers);
    receiver.offered.push(request.headers['webhook-id']);
    if (receiver.status === 200) receiver.taken.push(change);
    reply.writeHead(receiver.status, { location: '/' }).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return Object.assign(receiver, { url: `http://127.0.0.1:${server.address().port}/changes` });
}
