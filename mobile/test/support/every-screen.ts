import { billAfter } from './bills';
import { acceptedOrder, onlineRider, placeOrder } from './dispatch';
import { requestWithdrawal, submitStore } from './partners';
import type { StandIn } from './stand-in';

const LARGEST = '999999999999.99';
const LONG_WORD = 'Oluwadamilareoluwafunmilayochukwuemekababatunde';
const long = (name: string) => `${name} ${LONG_WORD} International Holdings and Sons Limited`;

/** For each screen, words that it shows once it has its data, and the record to open it on. */
export type Visits = Record<string, [words: RegExp, id?: string]>;

/**
 * Gives every screen something to show, with long names and the largest amounts. Beside each
 * record that a tile counts there is one that it must not.
 */
export async function fillEveryScreen(standIn: StandIn): Promise<Visits> {
  const admin = (route: string, body?: object) => standIn.as('superAdmin', route, body);
  const ids: Record<string, string> = {};
  await placeOrder(standIn);
  const unwanted = await placeOrder(standIn, {
    code: 'FD-8888',
    paymentState: 'paid',
    total: LARGEST,
  });
  await standIn.platform(`POST /orders/${unwanted.id}/transition`, {
    to: 'cancelled',
    reason: 'Unwanted',
  });
  await standIn.control('POST /clock', { advanceSeconds: 86_400 });
  ids.order = (
    await acceptedOrder(standIn, {
      code: 'FD-7777',
      customerName: long('Amaka Nwosu'),
      items: [{ name: long('Jollof rice'), qty: 1, price: LARGEST }],
      total: LARGEST,
    })
  ).id;
  await standIn.control('POST /clock', { advanceSeconds: 660 });
  await Promise.all([placeOrder(standIn), placeOrder(standIn)]);
  ids.rider = (await onlineRider(standIn, { name: long('Musa Bello') })).id;

  for (const id of ['waiting', 'refused']) {
    await submitStore(standIn, id, long('Palm & Pantry'));
    await requestWithdrawal(standIn, id, '120.00', LARGEST);
  }
  await admin('POST /stores/refused/review', { decision: 'reject', note: long('A duplicate') });
  await admin('POST /withdrawals/refused/reject', { reason: long('A duplicate') });

  const names = { customerName: long('Ngozi Eze'), billerName: long('Lagoon Power') };
  ids.bill = (await billAfter(standIn, ['fail'], { ...names, amount: LARGEST })).id;
  const disputed = await billAfter(standIn, ['fail']);
  const items = [{ id: disputed.id }, { id: 'no-such-bill' }];
  ids.run = (await admin('POST /bill-payments/bulk', { action: 'refund', items })).id;
  await standIn.control(`POST /provider/operations/${disputed.attemptLog[0].ref}`, {
    state: 'delivered',
    notify: true,
  });
  await standIn.control('POST /clock', { advanceSeconds: 0 });
  ids.case = (await admin(`GET /bill-payments/${disputed.id}`)).cases[0].id;
  const statement = `${disputed.attemptLog[0].ref},${disputed.amount}\n${LONG_WORD}1,${LARGEST}`;
  ids.file = (
    await admin(
      `POST /statement-files?name=${encodeURIComponent(long('March'))}`,
      Buffer.from(statement),
    )
  ).id;
  await standIn.control('POST /clock', { advanceSeconds: 30 });
  ids.staff = (
    await admin('POST /staff', {
      displayName: long('Kelechi Obi'),
      email: `${LONG_WORD}@example.test`,
      role: 'financeLead',
    })
  ).id;

  return {
    Dashboard: [/FD-7777/],
    Alerts: [/FD-7777 has waited/],
    Analytics: [/^Order count by day.*Highest: [1-9]/],
    Orders: [/FD-7777/],
    OrderDetail: [/Jollof rice/, ids.order],
    AssignRider: [/Musa Bello/, ids.order],
    Dispatch: [/Musa Bello/],
    Riders: [/Musa Bello/],
    RidersMap: [/Idle · 1/],
    RiderDetail: [/Musa Bello/, ids.rider],
    Finance: [/Resolve 2 bills/],
    BillPayments: [/Ngozi Eze/],
    BillPaymentDetail: [/Attempt 1 failed/, ids.bill],
    BulkRunDetail: [/Refunded 1 of 2 bills/, ids.run],
    Billers: [/Lagoon Power/],
    Report: [/999,999\.99|1,000,000,000,/],
    Statements: [/^March /],
    StatementFile: [/which we never sent/, ids.file],
    RefundsDue: [/FD-8888/],
    PaymentCases: [/Delivered after a refund/],
    PaymentCaseDetail: [/Delivered after a refund/, ids.case],
    Stores: [/Palm & Pantry/],
    NewStore: [/Commission/],
    StoreDetail: [/4 Market Road/, 'waiting'],
    EditStore: [/Commission/, 'waiting'],
    Withdrawals: [/Musa Danjuma/],
    WithdrawalDetail: [/999,999\.99/, 'waiting'],
    More: [/admin@example\.test/],
    Staff: [/analyst@example\.test/],
    InviteStaff: [/E-mail/],
    StaffDetail: [/Kelechi Obi/, ids.staff],
    AuditEntries: [/A duplicate/],
    NotificationSettings: [/Order unassigned/],
  };
}
