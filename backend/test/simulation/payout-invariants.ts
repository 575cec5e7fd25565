import { isDeepStrictEqual as same } from 'node:util';
import { exceeds } from '@delivery-ops/domain';
import { finance } from './lives';

const NEXT_STATUSES = {
  pending: ['processing', 'rejected'],
  processing: ['paid', 'failed'],
  paid: ['failed'],
};
const STATUS_AFTER = {
  open: 'processing',
  delivered: 'paid',
  failed: 'failed',
  reversed: 'failed',
};

const cents = (money) => BigInt(money.replace('.', ''));
const total = (rows) => rows.reduce((sum, { amount }) => sum + cents(amount), 0n);

/** `record` is the provider's own record of the withdrawal's payout, if it has one. */
export function payoutRules(request, { attempts, entries, cases, audit, alerts, feed }, record) {
  const { status, amount, recipientRef, decidedBy } = request;
  const isApproved = status !== 'pending' && status !== 'rejected';
  const moved = (kind) =>
    entries.filter((entry) => entry.kind === kind).map((entry) => entry.amount);
  const history = feed
    .filter(({ type }) => type === 'withdrawal.changed')
    .map(({ data }) => data.status);
  const decisions = audit
    .map(({ action }) => action)
    .filter((action) => action.startsWith('withdrawal.'));
  const alerted = (category) => alerts.filter((alert) => alert.category === category).length;
  const isPaidAndReturned = record?.state === 'delivered' && moved('release').length > 0;

  return {
    'an approval makes one attempt, and nothing else does': attempts.length === Number(isApproved),
    'an approved payout reaches the provider in full': !isApproved || record?.amount === amount,
    'it goes to the account that it was asked for': attempts.every(
      ({ request }) => request.destination.recipientRef === recipientRef,
    ),
    "the attempt ends as the provider's record": attempts[0]?.state === record?.state,
    "the status follows the provider's record":
      !record || status === (isPaidAndReturned ? 'failed' : STATUS_AFTER[record.state]),
    'an approval reserves the amount once': same(
      moved('reserve'),
      isApproved ? [`-${amount}`] : [],
    ),
    'the amount is returned once, and only on failure': same(
      moved('release'),
      status === 'failed' ? [amount] : [],
    ),
    'paid and returned has a case': !isPaidAndReturned || cases.length > 0,
    'the status only moves on': history
      .slice(1)
      .every((is, place) => is === history[place] || NEXT_STATUSES[history[place]]?.includes(is)),
    'the feed ends on the status': history.at(-1) === status,
    'approvals keep to the limit':
      !isApproved ||
      decidedBy !== finance.staff.id ||
      !exceeds(amount, finance.staff.withdrawalLimit),
    'one decision is audited': same(
      decisions,
      status === 'pending' ? [] : [isApproved ? 'withdrawal.approve' : 'withdrawal.reject'],
    ),
    'alerts match the state':
      alerted('withdrawalRequested') === Number(status === 'pending') &&
      alerted('withdrawalCase') === cases.filter(({ closedAt }) => !closedAt).length,
  };
}

/** `earnings` are as the platform sent them, and `entries` in the ledger's order. */
export function balanceRules({ balance }, earnings, requests, entries, feed) {
  const standing = requests.filter(({ status }) => status === 'processing' || status === 'paid');
  return {
    'the balance is the sum of its entries': cents(balance) === total(entries),
    'the balance is what was earned less what stands paid or reserved':
      cents(balance) === total(earnings) - total(standing),
    'the balance is never negative': entries.every(
      (_, place) => total(entries.slice(0, place + 1)) >= 0n,
    ),
    'the feed ends on the balance': feed.at(-1).data.balance === balance,
  };
}
