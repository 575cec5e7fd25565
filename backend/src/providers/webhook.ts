import { SECOND, type FeedChange } from '@delivery-ops/domain';
import { Webhook } from 'standardwebhooks';

export interface WebhookReceiver {
  /** Rejects unless the receiver says that it has taken the change. */
  deliver(change: FeedChange): Promise<void>;
}

export const WEBHOOK_TIMEOUT_MS = 10 * SECOND;

export function httpWebhookReceiver(url: string, secret: string): WebhookReceiver {
  const signer = new Webhook(secret);
  return {
    async deliver(change) {
      // `timestamp` is the name that Standard Webhooks gives to `at`.
      const body = JSON.stringify({ ...change, timestamp: change.at });
      // Wall time, which the receiver holds against its own.
      const sentAt = new Date();
      const reply = await fetch(url, {
        method: 'POST',
        body,
        headers: {
          'content-type': 'application/json',
          'webhook-id': change.id,
          'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
          'webhook-signature': signer.sign(change.id, sentAt, body),
        },
        // Following one would turn the POST into a GET, whose 200 would pass for a delivery.
        redirect: 'manual',
        signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
      }).catch((error: Error) => {
        // Its own message is only "fetch failed".
        throw error.cause ?? error;
      });
      await reply.body?.cancel();
      if (!reply.ok) throw new Error(`The receiver answered ${reply.status}`);
    },
  };
}
