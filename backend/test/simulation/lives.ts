import { Refusal } from '../../src/core/errors';
import { actOnBill, checkBill } from '../../src/services/bill-payments/actions';
import { receiveBill } from '../../src/services/bill-payments/intake';
import { readBill } from '../../src/services/bill-payments/queries';
import { closeCase } from '../../src/services/payments/cases';
import { saveRider } from '../../src/services/riders/intake';
import { submitStore } from '../../src/services/stores/profile';
import { receiveEarning } from '../../src/services/withdrawals/balances';
import { approveWithdrawal, rejectWithdrawal } from '../../src/services/withdrawals/decisions';
import { receiveWithdrawal } from '../../src/services/withdrawals/intake';
import { readWithdrawal } from '../../src/services/withdrawals/queries';
import { newBill } from '../support/payments';

export const finance = {
  staff: { id: 'financeLead', role: 'financeLead', withdrawalLimit: '500.00' },
};
const admin = { staff: { id: 'superAdmin', role: 'superAdmin' } };
const LATER_STATES = {
  open: ['failed', 'delivered'],
  failed: ['delivered'],
  delivered: ['reversed'],
};

/** Events that bills and payouts share. Each takes the record as it was last seen. */
function eventsOf(run, { pick }) {
  const { context, provider } = run.node;
  return {
    closeFirstCase: ({ cases: [first] }) =>
      first && closeCase(context, finance, first.id, { outcome: 'recovered', note: 'Simulated' }),
    async providerMoves({ attemptLog }) {
      const record = attemptLog.length > 0 && (await provider.find(pick(attemptLog).ref));
      if (!LATER_STATES[record?.state]) return;
      const state = pick(LATER_STATES[record.state]);
      if (record.state === 'failed' || state === 'failed') run.everFailed.add(record.ref);
      await provider.rewrite(record.ref, state);
      const callback = pick(['lost', 'late', 'once', 'twice']);
      if (callback === 'late') run.lateCallbacks.push(record.ref);
      const times = { once: 1, twice: 2 }[callback] ?? 0;
      await Promise.all(Array.from({ length: times }, () => provider.notify(record.ref)));
    },
  };
}

async function atOnce(run, subject, happenings) {
  for (const { reason } of await Promise.allSettled(happenings)) {
    if (reason && !(reason instanceof Refusal))
      run.violations.push(`${subject}: threw ${reason.message}`);
  }
}

/** One bill: handed in, then up to four moments at which one or two things happen at once. */
export async function liveAsBill(run, id, chance) {
  const { context } = run.node;
  const { pick, happens } = chance;
  const { closeFirstCase, providerMoves } = eventsOf(run, chance);
  const bill = newBill({ id, amount: pick(['0.10', '120.00', '999999999999.99']) });
  const staff = (action) => (seen) =>
    actOnBill(context, finance, action, { id, version: happens(0.5) ? seen.version : undefined });
  const staffEvents = [staff('retry'), staff('retry'), staff('refund'), closeFirstCase];
  const anyEvent = [
    ...staffEvents,
    providerMoves,
    providerMoves,
    providerMoves,
    () => checkBill(context, finance, { id }),
    () => receiveBill(context, bill),
  ];

  await receiveBill(context, bill);
  for (let moments = pick([1, 2, 3, 4]); moments > 0; moments -= 1) {
    // Mostly after the sends under way, and sometimes racing them.
    if (happens(0.8)) await context.background.settled();
    const seen = await readBill(context.database.db, id);
    const events = pick([[pick(anyEvent)], [pick(anyEvent), pick(staffEvents)]]);
    const happenings = events.map((event) => event(seen));
    await atOnce(run, id, happenings);
  }
}

/** Hands in an owner's profile, an earning and requests, and notes what the platform has said. */
export async function enrol(run, context, { ownerType, ownerId }, amounts) {
  const owner = { ownerType, ownerId };
  const saveAccount = (accountNumber) =>
    ({ store: submitStore, rider: saveRider })[ownerType](context, ownerId, {
      name: ownerId,
      phone: '+2348000000002',
      bank: { bankCode: '058', accountNumber },
      ...(ownerType === 'rider'
        ? { vehicle: 'bike' }
        : { verticals: [], commissionPct: 10, address: { lat: 6.5, lng: 3.3, text: 'Yaba' } }),
    });
  const earn = (name, amount) => {
    const earning = { id: `${ownerId}/${name}`, ...owner, amount };
    run.earnings.set(earning.id, earning);
    return receiveEarning(context, earning);
  };
  const ask = (request) => receiveWithdrawal(context, { ...request, ...owner, currency: 'NGN' });
  const requests = amounts.map((amount, place) => ({ id: `${ownerId}/${place}`, amount }));
  await saveAccount('0123456789');
  await earn('pay', '700.00');
  for (const request of requests) await ask(request);
  return { requests, saveAccount, earn, ask };
}

/** A store or rider whose three requests compete for one balance, over three moments. */
export async function liveAsOwner(run, ownerId, chance) {
  const { context } = run.node;
  const { pick, happens } = chance;
  const { closeFirstCase, providerMoves } = eventsOf(run, chance);
  const amounts = [1, 2, 3].map(() => pick(['0.10', '120.00', '350.55', '500.00', '500.01']));
  const owner = { ownerType: pick(['store', 'rider']), ownerId };
  const { requests, saveAccount, earn, ask } = await enrol(run, context, owner, amounts);
  const approve = ({ id }) => approveWithdrawal(context, pick([finance, finance, admin]), id);
  const reject = ({ id }) => rejectWithdrawal(context, finance, id, 'Simulated');
  const sideEvents = [
    approve,
    reject,
    closeFirstCase,
    ({ id, amount }) => ask({ id, amount }),
    () => earn(pick(['tip', 'bonus']), '25.55'),
    () => saveAccount('9999990000'),
  ];
  const readAll = () =>
    Promise.all(requests.map(({ id }) => readWithdrawal(context.database.db, id)));

  let seen = await readAll();
  for (let moment = 0; moment < 3; moment += 1) {
    const before = seen;
    const happenings = before.flatMap((one) => [
      happens(0.7) && (one.status === 'pending' ? approve : providerMoves)(one),
      happens(0.4) && pick(sideEvents)(one),
    ]);
    await atOnce(run, ownerId, happenings);
    if (happens(0.8)) await context.background.settled();
    seen = await readAll();
    const stayedOpen = openCasesIn(before).some((id) => openCasesIn(seen).includes(id));
    if (stayedOpen && approvalsIn(seen) > approvalsIn(before))
      run.violations.push(`${ownerId}: an open case blocks approvals`);
  }
}

const approvalsIn = (requests) => requests.flatMap(({ attemptLog }) => attemptLog).length;
const openCasesIn = (requests) =>
  requests.flatMap(({ cases }) => cases.filter(({ closedAt }) => !closedAt)).map(({ id }) => id);
