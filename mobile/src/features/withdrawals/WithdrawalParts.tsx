import { formatMoney, isRecentBankChange, type WithdrawalDetail } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { History, type HistoryEntry } from '../../components/History';
import { Notice } from '../../components/Notice';
import { useClock } from '../../store/clock';
import { useMomentFormat } from '../time/hooks';
import { ownerLooks, withdrawalStatusLook } from './looks';

interface Props {
  withdrawal: WithdrawalDetail;
}

export function BankChangeWarning({ withdrawal: { bankChangedAt } }: Props): ReactElement | null {
  const formatMoment = useMomentFormat();
  const isRecent = useClock((now) => !!bankChangedAt && isRecentBankChange(bankChangedAt, now));
  if (!bankChangedAt || !isRecent) return null;
  return <Notice message={`Bank details changed recently: ${formatMoment(bankChangedAt)}`} />;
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
    </Card>
  );
}

function outcomeInWords({ status, reason }: WithdrawalDetail): string | undefined {
  if (status === 'processing') return 'The amount is reserved until the provider answers';
  if (status !== 'failed') return undefined;
  return [reason, 'The amount is back in the balance'].filter(Boolean).join(' · ');
}

export function WithdrawalTimeline({ withdrawal }: Props): ReactElement {
  const { status, reason, createdAt, decidedAt, decidedByName, attemptLog } = withdrawal;
  const formatMoment = useMomentFormat();
  const { label: title, tone } = withdrawalStatusLook(status);
  const entries: HistoryEntry[] = [
    { title: 'Requested', when: formatMoment(createdAt), tone: 'grey' },
  ];

  if (decidedAt) {
    const when = formatMoment(decidedAt);
    const by = `by ${decidedByName}`;
    if (status === 'rejected') entries.push({ title, detail: `${reason} · ${by}`, when, tone });
    else {
      const settled = formatMoment(attemptLog[0]?.settledAt ?? decidedAt);
      entries.push(
        { title: 'Approved', detail: by, when, tone: 'brand' },
        { title, detail: outcomeInWords(withdrawal), when: settled, tone },
      );
    }
  }
  return (
    <Card caption="Timeline">
      <History entries={entries} />
    </Card>
  );
}
