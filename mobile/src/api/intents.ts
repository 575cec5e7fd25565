import { HOUR, routes, type RouteName, type RouteSpec } from '@delivery-ops/domain';
import { randomUUID } from 'expo-crypto';
import { useSession } from '../store/session';

/** Something that the person has asked for, and has not yet seen done. */
interface Intent {
  key: string;
  sendings: number;
  askedAt: number;
  /** What it acts on: the record in its path, or else those that its body names. */
  subject: string;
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

  const { params, body } = input as { params?: object; body?: object };
  const subject = JSON.stringify(params ?? body ?? name);
  function fulfil(): void {
    // Suspend, reactivate, suspend: the third is no repeat of the first, even if that went unanswered.
    for (const [earlier, intent] of intents) {
      if (intent.subject === subject) intents.delete(earlier);
    }
  }
  const intent = { key: randomUUID(), sendings: 0, askedAt: Date.now(), subject, fulfil };
  const { refusesRepeats }: RouteSpec = routes[name];
  // An old key would only hide that such an action was undone since.
  if (!refusesRepeats) intents.set(request, intent);
  return intent;
}
