import { billCategoryLabels, type BillPayment } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { RecordHeading } from '../../components/RecordHeading';
import { BillActions } from '../../features/bill-payments/BillActions';
import { BillFacts, BillHistory, BillNotice } from '../../features/bill-payments/BillCards';
import { billStatusLook } from '../../features/bill-payments/looks';
import { LoadedPage } from '../../features/loading/Loaded';
import { useMoneyFormat } from '../../features/numbers/use-money-format';
import { CaseRow } from '../../features/payments/CaseRow';
import { SettleCard } from '../../features/payments/SettleCard';
import type { ScreenProps } from '../../types/screens';

function BillHeading({ bill }: { bill: BillPayment }): ReactElement {
  const money = useMoneyFormat();
  return (
    <RecordHeading
      caption={`${billCategoryLabels[bill.category]} bill`}
      title={money(bill.amount)}
      status={billStatusLook(bill.status)}
    />
  );
}

export function BillPaymentDetail({ route }: ScreenProps<'BillPaymentDetail'>): ReactElement {
  const read = useRead('getBillPayment', { params: { id: route.params.id } });
  return (
    <LoadedPage
      read={read}
      summary={(bill) => (
        <>
          <BillHeading bill={bill} />
          <BillFacts bill={bill} />
        </>
      )}
      footer={(bill) => <BillActions bill={bill} />}
    >
      {(bill) => (
        <>
          <BillHeading bill={bill} />
          <BillNotice bill={bill} />
          {bill.cases.map((paymentCase) => (
            <CaseRow key={paymentCase.id} paymentCase={paymentCase} />
          ))}
          <BillFacts bill={bill} />
          <BillHistory bill={bill} />
          {bill.attemptLog.map((attempt) => (
            <SettleCard key={attempt.ref} attempt={attempt} />
          ))}
        </>
      )}
    </LoadedPage>
  );
}
