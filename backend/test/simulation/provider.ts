// How the sandbox's provider misbehaves here, and what we may then make of its records.

const OUTCOMES = { deliver: 2, fail: 3, hold: 1, deliverSilently: 1, loseRequest: 1 };
const LATER_STATES = {
  open: ['failed', 'delivered'],
  failed: ['delivered'],
  delivered: ['reversed', 'failed'],
};
const CARELESS_FIELDS = [
  ({ amount }) => ({ amount: Number(amount) }),
  () => ({ amount: 'n/a', providerRef: null }),
  () => ({ providerRef: 12345678901234567890123456n }),
  () => ({ reason: 'Timed out. '.repeat(500) }),
  () => ({ token: '', reason: { code: 91 } }),
];

/** The refs whose record has been something other than it is now. */
export const newRewrites = () => ({
  everFailed: new Set(),
  deniedDelivery: new Set(),
  changedAmount: new Set(),
});

export function misbehave(provider, { weighted, happens, pick }) {
  provider.script = Array.from({ length: 1000 }, () => weighted(OUTCOMES));
  provider.mangle = (record) => ({ ...record, ...(happens(0.3) && pick(CARELESS_FIELDS)(record)) });
}

/** Moves a record on, now and then for another amount. The callback may be lost, late or doubled. */
export async function changeRecord(run, ref, { pick, happens }) {
  const { provider } = run.node;
  const { everFailed, deniedDelivery, changedAmount } = run.rewrites;
  const { state: was } = (await provider.find(ref)) ?? {};
  if (!LATER_STATES[was]) return;
  const state = pick(LATER_STATES[was]);
  const amount = happens(0.15) ? '99.00' : undefined;
  if (was === 'failed' || state === 'failed') everFailed.add(ref);
  if (was === 'delivered' && state === 'failed') deniedDelivery.add(ref);
  if (amount) changedAmount.add(ref);
  await provider.rewrite(ref, state, amount);

  const callback = pick(['lost', 'late', 'once', 'twice']);
  if (callback === 'late') run.lateCallbacks.push(ref);
  const times = { once: 1, twice: 2 }[callback] ?? 0;
  await Promise.all(Array.from({ length: times }, () => provider.notify(ref)));
}

export const cents = (money) => BigInt(money.replace('.', ''));

/** `record` is the provider's own, if it has one, and `cases` are those about the attempt. */
export function attemptRules(attempt, record, cases, { deniedDelivery, changedAmount }) {
  const { ref, state, request } = attempt;
  const caseOf = (cause) => cases.find((one) => one.cause === cause);
  const denial = record?.state === 'failed' && caseOf('failedAfterDelivery');
  const afterDenial = denial?.outcome === 'corrected' ? ['reversed', 'delivered'] : ['delivered'];
  const gap = cents(record?.amount ?? request.amount) - cents(request.amount);
  const isFounded = {
    failedAfterDelivery: deniedDelivery.has(ref),
    amountDiffers: changedAmount.has(ref),
    forgottenByProvider: false,
    deliveredAfterReversal: false,
  };
  const unfounded = cases.map(({ cause }) => cause).filter((cause) => isFounded[cause] === false);
  return {
    "it ends as the provider's record, but a delivery stands until it is corrected": denial
      ? afterDenial.includes(state)
      : state === (record?.state ?? 'open'),
    'another amount has a case for the difference':
      gap === 0n || [gap, -gap].includes(cents(caseOf('amountDiffers')?.amount ?? '0')),
    'its token is kept': attempt.token === (record?.token ?? null),
    [`no case is unfounded: ${unfounded.join()}`]: unfounded.length === 0,
  };
}
