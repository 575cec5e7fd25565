import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { BillerRow } from '../../features/bill-payments/BillerRow';
import { agePolling } from '../../features/bill-payments/filters';
import { RecordList } from '../../features/loading/RecordList';

export function Billers(): ReactElement {
  const read = useRead('listBillerHealth', {}, agePolling);
  const billers = read.data?.items.map((biller) => ({
    ...biller,
    id: `${biller.category} ${biller.billerName}`,
  }));
  return (
    <RecordList
      ranked
      list={{ ...read, data: billers }}
      renderRow={(biller) => <BillerRow biller={biller} />}
      empty={{
        icon: 'pulse-outline',
        title: 'No bills in the last hour',
        message: 'Billers appear here, worst first, as bills are sent to them.',
      }}
    />
  );
}
