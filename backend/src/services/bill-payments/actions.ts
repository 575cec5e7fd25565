import {
  judgeBillAction,
  judgeVersion,
  type BillAction,
  type BillPaymentDetail,
} from '@delivery-ops/domain';
import { isNewlyReopened } from '@delivery-ops/domain/payments/observations';
import { enforce, Refusal } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { transactAsStaff, type Actor, type StaffWrite, type Write } from '../../kernel/write';
import { ProviderUnreachable } from '../../providers/payments';
import { sendAgain, startAttempt } from '../payments/attempts';
import { askAboutPayment, type Answer } from '../payments/questions';
import { lockPayment, readHistory, recomputePayment } from '../payments/recompute';
import { addLedgerEntry, type Payments } from '../payments/records';
import { billAudit, refundAudit, retryAudit } from './audit';
import { describeCheck } from './check-result';
import { readBill } from './queries';

type Bill = Payments['billPayment'];

interface SeenBill {
  id: string;
  version?: number;
}

interface ActionOptions {
  /** False when no person waits for the reply. */
  urgent?: boolean;
  /** Commits with the action. */
  alsoWrite?: (write: StaffWrite) => Promise<void>;
}

const keyOf = (entityId: string) => ({ entityType: 'billPayment', entityId }) as const;

const STALE = 'This bill has changed since you opened it. Look again';

function requireEveryAnswer(answers: Answer[]): void {
  if (answers.some(({ operation }) => operation === undefined)) throw new ProviderUnreachable();
}

/** An attempt keeps its highest state, so a failed bill can still be under way or delivered there. */
async function requireUnpaidAtProvider(write: Write, bill: Bill, answers: Answer[]): Promise<void> {
  for (const { attempt, operation } of answers) {
    if (operation?.state === 'delivered') {
      throw new Refusal('blocked', 'The provider still shows this bill as delivered');
    }
    if (operation?.state !== 'open') continue;
    const { observations } = await readHistory(write, bill);
    const ofAttempt = observations.filter(({ ref }) => ref === attempt.ref);
    if (isNewlyReopened(ofAttempt, write.now)) {
      throw new Refusal(
        'blocked',
        'The provider is working on this bill again. Wait for its outcome, or for a day',
      );
    }
  }
}

export async function actOnBill(
  context: Context,
  actor: Omit<Actor, 'sessionId'>,
  action: BillAction,
  { id, version }: SeenBill,
  { urgent = true, alsoWrite }: ActionOptions = {},
): Promise<BillPaymentDetail> {
  const answers = await askAboutPayment(context, keyOf(id), { urgent });
  const attemptsAskedAbout =
    answers.findLastIndex(({ attempt, operation }) => attempt.state ?? operation) + 1;

  return transactAsStaff(context, actor, async (write) => {
    const bill = await lockPayment(context, write, keyOf(id));
    enforce(judgeBillAction(action, bill, actor.staff.role));
    enforce(judgeVersion(bill, version, STALE));
    if (bill.attempts !== attemptsAskedAbout) throw new Refusal('stale_version', STALE);
    requireEveryAnswer(answers);
    await requireUnpaidAtProvider(write, bill, answers);
    await (action === 'retry' ? retry(context, write, bill) : refund(write, bill));
    await recomputePayment(write, bill);
    await alsoWrite?.(write);
    return readBill(write.db, id);
  });
}

async function retry(context: Context, write: StaffWrite, bill: Bill): Promise<void> {
  await startAttempt(context, write, bill, bill.attempts + 1, write.staff.id);
  write.audit(retryAudit(bill, bill.attempts + 1));
}

async function refund(write: StaffWrite, bill: Bill): Promise<void> {
  const { id, customerId, amount, currency } = bill;
  await addLedgerEntry(write, bill, 'refund', write.staff.id);
  write.addToFeed('wallet.credited', id, { billPaymentId: id, customerId, amount, currency });
  write.audit(refundAudit(bill, currency));
}

export async function checkBill(
  context: Context,
  actor: Actor,
  { id, version }: SeenBill,
): Promise<BillPaymentDetail & { finding: string }> {
  const before = await readBill(context.database.db, id);
  enforce(judgeVersion(before, version, STALE));
  const answers = await askAboutPayment(context, keyOf(id), { urgent: true });
  requireEveryAnswer(answers);

  return transactAsStaff(context, actor, async (write) => {
    for (const { attempt, operation } of answers) {
      if (attempt.state !== 'open' || operation) continue;
      write.afterCommit('Sending a payment again', () => sendAgain(context, attempt));
    }
    const bill = await readBill(write.db, id);
    write.audit(billAudit(id, 'check', `Asked the provider about ${bill.customerName}'s bill`));
    return { ...bill, finding: describeCheck(before, bill, answers) };
  });
}
