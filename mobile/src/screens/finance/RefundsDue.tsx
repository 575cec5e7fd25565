import { MINUTE, type RefundDue } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useList, useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { RecordList } from '../../features/loading/RecordList';
import { counted } from '../../features/numbers/counted';
import { useMoneyFormat } from '../../features/numbers/use-money-format';
import { useMomentFormat } from '../../features/time/hooks';

/** Finance hears no live changes to orders. */
const polling = { refetchInterval: MINUTE };

function RefundRow({ refund: { code, amount, since } }: { refund: RefundDue }): ReactElement {
  const money = useMoneyFormat();
  const formatMoment = useMomentFormat();
  return (
    <Card className="overflow-hidden">
      <Row
        icon="return-down-back-outline"
        tone="amber"
        label={code}
        detail={formatMoment(since)}
        control={<CopyButton what={`order code ${code}`} value={code} />}
      >
        <Text variant="label" tabular>
          {money(amount)}
        </Text>
      </Row>
    </Card>
  );
}

export function RefundsDue(): ReactElement {
  const money = useMoneyFormat();
  const { data: total } = useRead('getRefundsDueTotal', {}, polling);
  return (
    <RecordList
      list={useList('listRefundsDue', { query: {} }, polling)}
      header={
        total?.count ? (
          <Card caption={`Due on ${counted(total.count, 'order')}`} className="gap-1 p-4">
            <Figure value={money(total.amount)} />
            <Text variant="small" tone="secondary">
              Longest waiting first. An order leaves when the platform reports its refund.
            </Text>
          </Card>
        ) : undefined
      }
      renderRow={(refund) => <RefundRow refund={refund} />}
      empty={{
        icon: 'return-down-back-outline',
        title: 'No refunds are due',
        message: 'A paid order shows here once it is cancelled or not delivered.',
      }}
    />
  );
}
