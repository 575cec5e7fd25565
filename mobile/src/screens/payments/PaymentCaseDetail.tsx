import {
  caseCauseLabels,
  caseOutcomeLabels,
  caseOutcomes,
  correctsDelivery,
  type CaseOutcome,
  type PaymentCase,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { RecordHeading } from '../../components/RecordHeading';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { askToConfirm, type Action } from '../../features/actions/action';
import { ActionBar } from '../../features/actions/ActionBar';
import { LoadedPage } from '../../features/loading/Loaded';
import { useMoneyFormat } from '../../features/numbers/use-money-format';
import { caseLook } from '../../features/payments/looks';
import { useMomentFormat } from '../../features/time/hooks';
import { openRecord } from '../../services/navigation';
import type { ScreenProps } from '../../types/screens';

function effectOf(paymentCase: PaymentCase, outcome: CaseOutcome): string {
  if (outcome !== 'corrected' || !correctsDelivery(paymentCase))
    return 'This records the outcome. It moves no money.';
  return paymentCase.entityType === 'withdrawal'
    ? 'The payout then counts as failed, and its amount returns to the balance.'
    : 'The delivery then no longer counts, so the bill can be retried or refunded.';
}

function closing(paymentCase: PaymentCase, amount: string, outcome: CaseOutcome): Action {
  const { id } = paymentCase;
  const words = caseOutcomeLabels[outcome].toLowerCase();
  return {
    label: `Mark ${words}`,
    destructive: outcome === 'writtenOff',
    onPress: () =>
      askToConfirm({
        title: `Close ${amount} as ${words}?`,
        about: id,
        message: effectOf(paymentCase, outcome),
        label: 'Close case',
        text: { label: 'Note', whenEmpty: 'Say how the case ended' },
        send: async (write, note) => {
          await write('closePaymentCase', { params: { id }, body: { outcome, note } });
          return `Case closed as ${words}`;
        },
      }),
  };
}

export function PaymentCaseDetail({ route }: ScreenProps<'PaymentCaseDetail'>): ReactElement {
  const money = useMoneyFormat();
  const formatMoment = useMomentFormat();
  const read = useRead('getPaymentCase', { params: { id: route.params.id } });
  return (
    <LoadedPage
      read={read}
      footer={(found) =>
        !found.closedAt && (
          <ActionBar
            actions={caseOutcomes.map((outcome) => closing(found, money(found.amount), outcome))}
          />
        )
      }
    >
      {(found) => (
        <>
          <RecordHeading
            caption="Money at risk"
            title={money(found.amount)}
            status={caseLook(found)}
          />
          <Card caption={caseCauseLabels[found.cause]}>
            <Text>{found.summary}</Text>
            <Fact label="Opened" value={formatMoment(found.openedAt)} />
            <Fact label="Operation" value={found.ref}>
              <CopyButton what="operation reference" value={found.ref} />
            </Fact>
          </Card>
          {found.closedAt && (
            <Card caption="Outcome">
              <Text>{found.note}</Text>
              <Text variant="small" tone="secondary">
                {[found.closedByName, formatMoment(found.closedAt)].filter(Boolean).join(' · ')}
              </Text>
            </Card>
          )}
          <RowGroup>
            {found.entityType !== 'paymentCase' && (
              <Row
                icon="document-text-outline"
                label={`View the ${found.entityType === 'withdrawal' ? 'withdrawal' : 'bill'}`}
                onPress={() => openRecord(found.entityType, found.entityId)}
              />
            )}
          </RowGroup>
        </>
      )}
    </LoadedPage>
  );
}
