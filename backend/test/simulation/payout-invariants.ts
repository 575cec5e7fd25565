import { finance } from './lives';
import { cents } from './provider';

const NEXT_STATUSES = {
  pending: ['processing', 'rejected'],
  processing: ['paid', 'failed'],
  paid: ['failed'],
  failed: ['paid'],
};
const STATUS_AFTER = { open: 'processing', delivered: 'paid' };

const total = (rows) => rows.reduce((sum, { amount }) => sum + cents(amount), 0n);
const isSpent = ({ status }) => status === 'processing' || status === 'paid';

/** `operations` count also what a restore has made us forget. */
export function payoutRules(request, traces) {
  const { status, amount, recipientRef, decidedBy } = request;
  const { attempts, operations, entries, cases, feed, wasRestored, audited, alerted } = traces;
  const [approvals, rejections] = [audited('withdrawal.approve'), audited('withdrawal.reject')];
  const unpaid = rejections > 0 ? 'rejected' : attempts.length > 0 ? 'failed' : 'pending';
  const history = feed
    .filter(({ type }) => type === 'withdrawal.changed')
    .map(({ data }) => data.status);
  const wasReturned = entries.some(({ kind }) => kind === 'release');

  return {
    'a payout is sent at most once': operations.length <= 1,
    'an approved payout reaches the provider': operations.length >= approvals,
    'only an approval starts a payout': wasRestored || operations.length <= approvals,
    'it goes to the account that it was asked for': attempts.every(
      ({ request }) => request.destination.recipientRef === recipientRef,
    ),
    'the status follows the attempt': status === (STATUS_AFTER[attempts[0]?.state] ?? unpaid),
    'the amount is off the balance while the payout is open or delivered':
      total(entries) === (isSpent(request) ? -cents(amount) : 0n),
    'paid after a return, or without an approval, has a case':
      status !== 'paid' ||
      (approvals > 0 && !wasReturned) ||
      cases.some(({ cause }) => cause.startsWith('delivered')),
    'the status only moves on':
      wasRestored ||
      history
        .slice(1)
        .every((is, place) => is === history[place] || NEXT_STATUSES[history[place]]?.includes(is)),
    'the feed ends on the status': history.at(-1) === status,
    'approvals keep to the limit':
      approvals === 0 ||
      decidedBy !== finance.staff.id ||
      cents(amount) <= cents(finance.staff.withdrawalLimit),
    'one decision is audited': approvals + rejections === Number(decidedBy !== null),
    'alerts match the state':
      alerted('withdrawalRequested') === Number(status === 'pending') &&
      alerted('payoutPending') <= Number(status === 'processing') &&
      alerted('payoutFailed') <= Number(status === 'failed') &&
      alerted('withdrawalCase') === cases.filter(({ closedAt }) => !closedAt).length,
  };
}

/** `earnings` are as the platform sent them, and `entries` in the ledger's order. */
export function balanceRules({ balance }, earnings, requests, entries, feed) {
  const withoutDebits = entries.filter(({ kind }) => kind !== 'debit');
  return {
    'the balance is the sum of its entries': cents(balance) === total(entries),
    'the balance is what was earned less what is open or delivered':
      cents(balance) === total(earnings) - total(requests.filter(isSpent)),
    'only a debit takes the balance below zero': withoutDebits.every(
      (_, place) => total(withoutDebits.slice(0, place + 1)) >= 0n,
    ),
    'the feed ends on the balance': feed.at(-1).data.balance === balance,
  };
}
