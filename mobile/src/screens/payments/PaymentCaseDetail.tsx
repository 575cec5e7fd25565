import { caseCauseLabels, caseOutcomes } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Fact } from '../../components/Fact';
import { RecordHeading } from '../../components/RecordHeading';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { ActionBar } from '../../features/actions/ActionBar';
import { LoadedPage } from '../../features/loading/Loaded';
import { useMoneyFormat } from '../../features/numbers/use-money-format';
import { closingAction } from '../../features/payments/actions';
import { caseLook } from '../../features/payments/looks';
import { useMomentFormat } from '../../features/time/hooks';
import { openRecord } from '../../services/navigation';
import type { ScreenProps } from '../../types/screens';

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
            actions={caseOutcomes.map((outcome) =>
              closingAction(found, money(found.amount), outcome),
            )}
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
