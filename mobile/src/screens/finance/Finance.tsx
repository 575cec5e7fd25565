import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { CountTile } from '../../components/CountTile';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { BillerRow } from '../../features/bill-payments/BillerRow';
import { agePolling } from '../../features/bill-payments/filters';
import { Outdated, LoadedPage } from '../../features/loading/Loaded';
import { counted, useMoneyFormat } from '../../features/payments/wording';
import type { ScreenProps } from '../../types/screens';
import { WithdrawalsRow } from '../../features/withdrawals/WithdrawalsRow';

const BILLERS_SHOWN = 2;

const billLinks = [
  {
    screen: 'BillPayments',
    icon: 'flash-outline',
    tone: 'amber',
    label: 'Bill payments',
    detail: 'Search, retry and refund',
  },
  {
    screen: 'Billers',
    icon: 'pulse-outline',
    tone: 'cyan',
    label: 'Biller health',
    detail: 'Success rates in the last hour',
  },
  {
    screen: 'BillTotals',
    icon: 'calculator-outline',
    tone: 'violet',
    label: 'Daily totals',
    detail: 'Reconciliation and export',
  },
] as const;

function BillersOwing(): ReactElement {
  const reading = useRead('listBillerHealth', {}, agePolling);
  const owing = reading.data?.items.filter(({ owedCount }) => owedCount > 0) ?? [];
  return (
    <>
      {owing.length > 0 && (
        <Text variant="caption" role="heading" className="mt-2 px-1">
          Worst billers now
        </Text>
      )}
      <Outdated reading={reading} />
      {owing.slice(0, BILLERS_SHOWN).map((biller) => (
        <BillerRow key={`${biller.category} ${biller.billerName}`} biller={biller} />
      ))}
    </>
  );
}

export function Finance({ navigation }: ScreenProps<'Finance'>): ReactElement {
  const money = useMoneyFormat();
  const attention = useRead('getBillAttention', {}, agePolling);
  return (
    <LoadedPage reading={attention}>
      {({ count, amount, openCases, amountInCases }) => (
        <>
          <CountTile
            label={`Needs attention · ${counted(count, 'bill')}`}
            icon={count > 0 ? 'alert-circle-outline' : 'checkmark-done-outline'}
            tone={count > 0 ? 'red' : 'green'}
            figure={money(amount)}
            onPress={() => navigation.navigate('BillPayments', { status: 'attention' })}
          />
          <RowGroup>
            <WithdrawalsRow />
            {billLinks.map(({ screen, ...row }) => (
              <Row key={screen} {...row} onPress={() => navigation.navigate(screen)} />
            ))}
            <Row
              icon="flag-outline"
              tone={openCases > 0 ? 'red' : 'grey'}
              label="Cases"
              detail={
                openCases > 0 ? `${openCases} open · ${money(amountInCases)} at risk` : 'None open'
              }
              onPress={() => navigation.navigate('PaymentCases')}
            />
          </RowGroup>
          <BillersOwing />
        </>
      )}
    </LoadedPage>
  );
}
