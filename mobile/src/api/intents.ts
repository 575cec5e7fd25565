import { HOUR, type RouteName } from '@delivery-ops/domain';
import { randomUUID } from 'expo-crypto';
import { useSession } from '../store/session';

/** Something that the person has asked for, and has not yet seen done. */
interface Intent {
  key: string;
  sendings: number;
  askedAt: number;
  recordId?: string;
  /** After this, the same request is a new intent. */
  fulfil: () => void;
}

const KEPT_FOR = HOUR;
const intents = new Map<string, Intent>();

useSession.subscribe(({ staff }) => staff ?? intents.clear());

/** The same request keeps its idempotency key, from whichever dialog or form it is sent again. */
export function intentOf(name: RouteName, input: object): Intent {
  const request = JSON.stringify([name, input]);
  const known = intents.get(request);
  if (known && Date.now() - known.askedAt < KEPT_FOR) return known;

  const recordId = (input as { params?: { id?: string } }).params?.id;
  function fulfil(): void {
    intents.delete(request);
    // Suspend, reactivate, suspend: the third is no repeat of the first, even if that went unanswered.
    for (const [earlier, intent] of intents) {
      if (recordId && intent.recordId === recordId) intents.delete(earlier);
    }
  }
  const intent = { key: randomUUID(), sendings: 0, askedAt: Date.now(), recordId, fulfil };
  intents.set(request, intent);
  return intent;
}
