import {
  formatMoney,
  hasNewAccount,
  type AttemptStep,
  type WithdrawalDetail,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { History, type HistoryEntry } from '../../components/History';
import { Notice } from '../../components/Notice';
import { useClock } from '../../store/clock';
import { useMomentFormat } from '../time/hooks';
import { ownerLooks } from './looks';

interface Props {
  withdrawal: WithdrawalDetail;
}

export function OwnerWarnings({ withdrawal }: Props): ReactElement {
  const { bankChangedAt, ownerIsSuspended, ownerName } = withdrawal;
  const formatMoment = useMomentFormat();
  const isAccountNew = useClock((now) => hasNewAccount(withdrawal, now));
  return (
    <>
      {isAccountNew && bankChangedAt !== null && (
        <Notice message={`Bank details changed recently: ${formatMoment(bankChangedAt)}`} />
      )}
      {ownerIsSuspended && <Notice message={`${ownerName} is suspended`} />}
    </>
  );
}

export function RequestCard({ withdrawal }: Props): ReactElement {
  const { availableBalance, currency, providerRef } = withdrawal;
  return (
    <Card>
      <Fact label={ownerLooks[withdrawal.ownerType].label} value={withdrawal.ownerName} />
      <Columns>
        <Fact label="Available balance" value={formatMoney(availableBalance, currency)} />
        <Fact label="Account" value={`•••• ${withdrawal.accountLast4}`} />
      </Columns>
      {providerRef ? (
        <Fact label="Provider reference" value={providerRef}>
          <CopyButton what="provider reference" value={providerRef} />
        </Fact>
      ) : null}
      {withdrawal.attemptLog.map(({ ref }) => (
        <Fact key={ref} label="Our reference" value={ref}>
          <CopyButton what="our reference" value={ref} />
        </Fact>
      ))}
    </Card>
  );
}

type Step = Omit<HistoryEntry, 'when'> & { at: string };

function payoutStep({ state, reason, at }: AttemptStep): Step {
  if (state === 'delivered') return { title: 'Paid', tone: 'green', at };
  const detail = [reason, 'The amount went back to the balance'].filter(Boolean).join(' · ');
  return { title: state === 'reversed' ? 'Reversed' : 'Failed', detail, tone: 'red', at };
}

function stepsOf(withdrawal: WithdrawalDetail): Step[] {
  const { createdAt, decidedAt: at, rejectionReason, payoutSteps, attemptLog } = withdrawal;
  const steps: Step[] = [{ title: 'Requested', tone: 'grey', at: createdAt }];
  const by = `by ${withdrawal.decidedByName}`;
  if (at && rejectionReason) {
    steps.push({ title: 'Rejected', detail: `${rejectionReason} · ${by}`, tone: 'grey', at });
  } else if (at) {
    steps.push({ title: 'Approved', detail: by, tone: 'brand', at });
  }
  const [payout] = attemptLog;
  if (payout?.state === 'open') {
    const detail = 'The amount is reserved until the provider answers';
    steps.push({ title: 'Processing', detail, tone: 'blue', at: payout.createdAt });
  }
  return [...steps, ...payoutSteps.map(payoutStep)];
}

export function WithdrawalTimeline({ withdrawal }: Props): ReactElement {
  const formatMoment = useMomentFormat();
  const entries = stepsOf(withdrawal).map((step) => ({ ...step, when: formatMoment(step.at) }));
  return (
    <Card caption="Timeline">
      <History entries={entries} />
    </Card>
  );
}
