import { caseOutcomes } from '@delivery-ops/domain';
import { Refusal } from '../../src/core/errors';
import { receiveEarning } from '../../src/services/balances/earnings';
import { actOnBill, checkBill } from '../../src/services/bill-payments/actions';
import { receiveBill } from '../../src/services/bill-payments/intake';
import { readBill } from '../../src/services/bill-payments/queries';
import { closeCase } from '../../src/services/payments/actions';
import { saveRider } from '../../src/services/riders/intake';
import { submitStore } from '../../src/services/stores/intake';
import { approveWithdrawal, rejectWithdrawal } from '../../src/services/withdrawals/actions';
import { receiveWithdrawal } from '../../src/services/withdrawals/intake';
import { readWithdrawal } from '../../src/services/withdrawals/queries';
import { newBill } from '../support/payments';
import { changeRecord } from './provider';

// A life has `handIn`, which sends all that the platform knows of it, and `goOn`, which lets a few
// things happen to it. Both can be called again, as after a restore.

export const finance = {
  staff: { id: 'financeLead', role: 'financeLead', withdrawalLimit: '500.00' },
};
const admin = { staff: { id: 'superAdmin', role: 'superAdmin' } };

/** Events that bills and payouts share. Each takes the record as it was last seen. */
function eventsOf(run, chance) {
  const refsOf = ({ id, attemptLog }) => [
    ...attemptLog.map(({ ref }) => ref),
    ...(run.beforeRestore.refs.get(id) ?? []),
  ];
  return {
    refsOf,
    providerMoves: (seen) =>
      refsOf(seen).length > 0 && changeRecord(run, chance.pick(refsOf(seen)), chance),
    closeOpenCase({ cases }) {
      const open = cases.find(({ closedAt }) => !closedAt);
      const closing = { outcome: chance.pick([...caseOutcomes, 'corrected']), note: 'Simulated' };
      return open && closeCase(run.node.context, finance, open.id, closing);
    },
  };
}

async function atOnce(run, subject, happenings) {
  for (const { reason } of await Promise.allSettled(happenings)) {
    if (reason && !(reason instanceof Refusal))
      run.violations.push(`${subject}: threw ${reason.cause?.message ?? reason.message}`);
  }
}

/** A bill goes on by up to five moments, at which one or two things happen at once. */
export function billLife(run, id, chance) {
  const { pick, happens } = chance;
  const { refsOf, closeOpenCase, providerMoves } = eventsOf(run, chance);
  const bill = newBill({ id, amount: pick(['0.10', '120.00', '999999999999.99']) });
  const handIn = () =>
    receiveBill(run.node.context, { ...bill, refunded: run.beforeRestore.credits.has(id) });

  async function deliveredRefsOf(seen) {
    const records = await Promise.all(refsOf(seen).map((ref) => run.node.provider.find(ref)));
    return records.filter((record) => record?.state === 'delivered').map(({ ref }) => ref);
  }
  const staff = (action) => async (seen) => {
    const version = happens(0.5) ? seen.version : undefined;
    const before = await deliveredRefsOf(seen);
    await actOnBill(run.node.context, finance, action, { id, version });
    if ((await deliveredRefsOf(seen)).some((ref) => before.includes(ref)))
      run.violations.push(`${id}: no action commits while the provider shows a delivery`);
  };
  const staffEvents = [staff('retry'), staff('retry'), staff('refund'), closeOpenCase];
  const check = () => checkBill(run.node.context, finance, { id });
  const anyEvent = [...staffEvents, providerMoves, providerMoves, providerMoves, check, handIn];

  async function goOn() {
    const { background, database } = run.node.context;
    for (let moments = pick([1, 2, 3, 5]); moments > 0; moments -= 1) {
      // Mostly after the sends under way, and sometimes racing them.
      if (happens(0.8)) await background.settled();
      const seen = await readBill(database.db, id);
      const events = pick([[pick(anyEvent)], [pick(anyEvent), pick(staffEvents)]]);
      const happenings = events.map((event) => event(seen));
      await atOnce(run, id, happenings);
    }
  }
  return { ids: [id], handIn, goOn };
}

/** A store or rider whose three requests compete for one balance. */
export function ownerLife(run, ownerId, chance) {
  const { pick, happens } = chance;
  const { closeOpenCase, providerMoves } = eventsOf(run, chance);
  const ownerType = pick(['store', 'rider']);
  const claim = (name, amount) => ({ id: `${ownerId}-${name}`, ownerType, ownerId, amount });
  const requests = [1, 2, 3].map((number) =>
    claim(number, pick(['0.10', '120.00', '350.55', '500.00', '500.01'])),
  );
  const earnings = [claim('pay', '700.00')];

  const saveAccount = (accountNumber) =>
    ({ store: submitStore, rider: saveRider })[ownerType](run.node.context, ownerId, {
      name: ownerId,
      phone: '+2348000000002',
      bank: { bankCode: '058', accountNumber },
      ...(ownerType === 'rider'
        ? { vehicle: 'bike' }
        : { verticals: [], commissionPct: 10, address: { lat: 6.5, lng: 3.3, text: 'Yaba' } }),
    });
  const earn = (earning) => {
    run.earnings.set(earning.id, earning);
    return receiveEarning(run.node.context, earning);
  };
  const ask = ({ id, amount }) =>
    receiveWithdrawal(run.node.context, { id, ownerType, ownerId, amount, currency: 'NGN' });
  const approve = ({ id }) =>
    approveWithdrawal(run.node.context, pick([finance, finance, admin]), id);
  const sideEvents = [
    approve,
    ({ id }) => rejectWithdrawal(run.node.context, finance, id, 'Simulated'),
    closeOpenCase,
    closeOpenCase,
    ask,
    () => {
      earnings.push(claim(pick(['tip', 'bonus']), '25.55'));
      return earn(earnings.at(-1));
    },
    () => saveAccount('9999990000'),
  ];

  async function handIn() {
    await saveAccount('0123456789');
    for (const earning of earnings) await earn(earning);
    for (const request of requests) await ask(request);
  }

  async function goOn() {
    const { background, database } = run.node.context;
    const readAll = () => Promise.all(requests.map(({ id }) => readWithdrawal(database.db, id)));
    let seen = await readAll();
    for (let moment = 0; moment < 3; moment += 1) {
      const before = seen;
      const happenings = before.flatMap((one) => [
        happens(0.7) && (one.status === 'pending' ? approve : providerMoves)(one),
        happens(0.5) && pick(sideEvents)(one),
      ]);
      await atOnce(run, ownerId, happenings);
      if (happens(0.8)) await background.settled();
      seen = await readAll();
      const stayedOpen = openCasesIn(before).some((id) => openCasesIn(seen).includes(id));
      if (stayedOpen && approvalsIn(seen) > approvalsIn(before))
        run.violations.push(`${ownerId}: an open case blocks approvals`);
    }
  }
  const approveFirst = () => approveWithdrawal(run.node.context, admin, requests[0].id);
  return { ids: requests.map(({ id }) => id), handIn, goOn, approveFirst };
}

const approvalsIn = (requests) =>
  requests.flatMap(({ attemptLog }) => attemptLog).filter(({ staffName }) => staffName).length;
const openCasesIn = (requests) =>
  requests.flatMap(({ cases }) => cases.filter(({ closedAt }) => !closedAt)).map(({ id }) => id);
