import {
  inPlainWords,
  withFallback,
  type AttemptState,
  type BillPayment,
  type BillPaymentDetail,
} from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { Card, Hairline } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { History, type HistoryEntry } from '../../components/History';
import { Notice } from '../../components/Notice';
import type { Tone } from '../../theme/tokens';
import { ActionTrigger } from '../actions/ActionBar';
import { useToastedSend } from '../actions/use-send';
import { useMoneyFormat } from '../numbers/use-money-format';
import { useMomentFormat } from '../time/hooks';
import { attemptCount, useWaitingFor } from './BillRow';
import { customerRefLabels } from './looks';

interface Props {
  bill: BillPaymentDetail;
}

/** Why the bill is not settled, when there is something to say. */
export function BillNotice({ bill }: Props): ReactElement | null {
  const waitingFor = useWaitingFor(bill);
  if (bill.status === 'failed') {
    return <Notice tone="red" message={bill.reason ?? 'The provider gave no reason'} />;
  }
  if (bill.status !== 'pending') return null;
  const wait = waitingFor ? `The customer has waited ${waitingFor}.` : 'Waiting for the provider.';
  return <Notice icon="time-outline" message={`${wait} The outcome appears here by itself.`} />;
}

export function BillFacts({
  bill,
}: {
  bill: BillPayment & Partial<BillPaymentDetail>;
}): ReactElement {
  const refLabel = customerRefLabels[bill.category];
  return (
    <Card>
      <Columns>
        <Fact label="Biller" value={bill.billerName} />
        <Fact label="Customer" value={bill.customerName} />
      </Columns>
      <Fact label={refLabel} value={bill.customerRef}>
        <CopyButton what={refLabel.toLowerCase()} value={bill.customerRef} />
      </Fact>
      {(bill.productCode || bill.customerPhone) && (
        <Columns>
          {bill.productCode && <Fact label="Product" value={bill.productCode} />}
          {bill.customerPhone && <Fact label="Customer's phone" value={bill.customerPhone} />}
        </Columns>
      )}
      <Hairline />
      <Fact label="Provider reference" value={bill.providerRef ?? 'None yet'}>
        {bill.providerRef && <CopyButton what="provider reference" value={bill.providerRef} />}
      </Fact>
      {bill.hasToken && <PrepaidToken key={bill.id} billId={bill.id} />}
    </Card>
  );
}

/** The token is as good as cash, so it stays out of the cache and goes with the screen. */
function PrepaidToken({ billId }: { billId: string }): ReactElement {
  const [token, setToken] = useState<string>();
  const { send, busy } = useToastedSend();
  const reveal = () =>
    send(async (write) => {
      setToken((await write('revealBillToken', { params: { id: billId }, body: {} })).token);
      return undefined;
    });
  return (
    <Fact label="Prepaid token" value={token ?? 'Hidden. Viewing is audited'}>
      {token ? (
        <CopyButton what="prepaid token" value={token} />
      ) : (
        <ActionTrigger compact kind="soft" label="Show token" busy={busy} onPress={reveal} />
      )}
    </Fact>
  );
}

const attemptOutcomes = withFallback<AttemptState, { words: string; tone: Tone }>(
  {
    open: { words: 'is with the provider', tone: 'amber' },
    failed: { words: 'failed', tone: 'red' },
    delivered: { words: 'delivered', tone: 'green' },
    reversed: { words: 'reversed', tone: 'red' },
  },
  (state) => ({ words: inPlainWords(state).toLowerCase(), tone: 'grey' }),
);

export function BillHistory({ bill }: Props): ReactElement {
  const formatMoment = useMomentFormat();
  const money = useMoneyFormat();
  const entries = bill.attemptLog.map((attempt): HistoryEntry => {
    const { words, tone } = attemptOutcomes[attempt.state];
    const sender = attempt.staffName ? `Retried by ${attempt.staffName}` : 'Sent automatically';
    const origin = [sender, attempt.providerRef].filter(Boolean).join(' · ');
    return {
      title: `Attempt ${attempt.number} ${words}`,
      detail: [attempt.reason, origin].filter(Boolean).join('\n'),
      when: formatMoment(attempt.settledAt ?? attempt.createdAt),
      tone,
    };
  });
  if (bill.refund) {
    const { amount, staffName, at } = bill.refund;
    entries.push({
      title: 'Refunded to wallet',
      detail: [`${money(amount)} credited`, staffName].filter(Boolean).join(' by '),
      when: formatMoment(at),
      tone: 'blue',
    });
  }
  const paid = {
    title: 'Customer paid',
    when: formatMoment(bill.createdAt),
    tone: 'grey',
  } as const;
  return (
    <Card caption={attemptCount(bill.attempts)}>
      <History entries={[paid, ...entries]} />
      {bill.attemptLog.length > 0 && <Hairline />}
      {bill.attemptLog.map(({ ref, number }) => (
        <Fact key={ref} label={`Our reference, attempt ${number}`} value={ref}>
          <CopyButton what={`reference of attempt ${number}`} value={ref} />
        </Fact>
      ))}
    </Card>
  );
}
