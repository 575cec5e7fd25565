import { billerIdOf } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Text } from '../../components/Text';
import { billPolling } from '../../features/bill-payments/filters';
import { BillerRow } from '../../features/billers/BillerRow';
import { RecordList } from '../../features/loading/RecordList';

export function Billers(): ReactElement {
  const read = useRead('listBillerHealth', {}, billPolling);
  const billers = read.data?.items.map((biller) => ({ ...biller, id: billerIdOf(biller) }));
  return (
    <RecordList
      ranked
      list={{ ...read, data: billers }}
      header={<Text variant="caption">The last hour, worst first</Text>}
      renderRow={(biller) => <BillerRow biller={biller} />}
      empty={{
        icon: 'pulse-outline',
        title: 'No bills in the last hour',
        message: 'Billers appear here as bills are sent to them.',
      }}
    />
  );
}
