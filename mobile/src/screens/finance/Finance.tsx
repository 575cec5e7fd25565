import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { CountTile } from '../../components/CountTile';
import { Page } from '../../components/Page';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { BillerRow } from '../../features/bill-payments/BillerRow';
import { agePolling } from '../../features/bill-payments/filters';
import { Missing, Outdated, useRefresh } from '../../features/loading/Loaded';
import { counted, useMoneyFormat } from '../../features/payments/wording';
import { WithdrawalsRow } from '../../features/withdrawals/WithdrawalsRow';
import type { Tone } from '../../theme/tokens';
import type { ScreenProps } from '../../types/screens';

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
  const read = useRead('listBillerHealth', {}, agePolling);
  const owing = read.data?.items.filter(({ owedCount }) => owedCount > 0) ?? [];
  return (
    <>
      {owing.length > 0 && (
        <Text variant="caption" role="heading" className="mt-2 px-1">
          Worst billers now
        </Text>
      )}
      <Outdated read={read} />
      {owing.slice(0, BILLERS_SHOWN).map((biller) => (
        <BillerRow key={`${biller.category} ${biller.billerName}`} biller={biller} />
      ))}
    </>
  );
}

function attentionTone(count: number | undefined): Tone {
  if (count === undefined) return 'grey';
  return count > 0 ? 'red' : 'green';
}

export function Finance({ navigation }: ScreenProps<'Finance'>): ReactElement {
  const money = useMoneyFormat();
  const read = useRead('getBillAttention', {}, agePolling);
  const { data: figures } = read;
  const casesDetail = figures?.openCases
    ? `${figures.openCases} open · ${money(figures.amountInCases)} at risk`
    : figures && 'None open';

  // The links show without the figures too, since this screen is the way to all the others.
  return (
    <Page onRefresh={useRefresh(read)}>
      {figures && <Outdated read={read} />}
      <CountTile
        label={figures ? `Needs attention · ${counted(figures.count, 'bill')}` : 'Needs attention'}
        icon={figures?.count === 0 ? 'checkmark-done-outline' : 'alert-circle-outline'}
        tone={attentionTone(figures?.count)}
        figure={figures ? money(figures.amount) : '–'}
        onPress={() => navigation.navigate('BillPayments', { status: 'attention' })}
      />
      <RowGroup>
        <WithdrawalsRow />
        {billLinks.map(({ screen, ...row }) => (
          <Row key={screen} {...row} onPress={() => navigation.navigate(screen)} />
        ))}
        <Row
          icon="flag-outline"
          tone={figures?.openCases ? 'red' : 'grey'}
          label="Cases"
          detail={casesDetail}
          onPress={() => navigation.navigate('PaymentCases')}
        />
      </RowGroup>
      {figures ? <BillersOwing /> : <Missing read={read} />}
    </Page>
  );
}
