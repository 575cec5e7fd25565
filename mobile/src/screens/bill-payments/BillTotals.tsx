import {
  businessDay,
  RECONCILED_DAYS,
  sumMoney,
  type BillStatus,
  type BillTotals as Totals,
  type Reconciliation,
} from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { FilterBar, PickerLine } from '../../components/FilterBar';
import { Notice } from '../../components/Notice';
import { Row, RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { ActionBar } from '../../features/actions/ActionBar';
import { useToastedSend } from '../../features/actions/use-send';
import { exportBills } from '../../features/bill-payments/export';
import { billStatusLook } from '../../features/bill-payments/looks';
import { LoadedPage } from '../../features/loading/Loaded';
import { counted, useMoneyFormat } from '../../features/payments/wording';
import { DayPicker } from '../../features/time/DayPicker';
import { useMomentFormat, useToday } from '../../features/time/hooks';
import type { ScreenProps } from '../../types/screens';

const parts = [
  { part: 'delivered', label: 'Delivered', status: 'success' },
  { part: 'refunded', label: 'Refunded', status: 'refunded' },
  { part: 'pending', label: 'Pending', status: 'pending' },
  { part: 'owed', label: 'Failed, still owed', status: 'failed' },
] as const satisfies { part: keyof Totals; label: string; status: BillStatus }[];

function Balance({ totals }: { totals: Totals }): ReactElement {
  const money = useMoneyFormat();
  const accounted = sumMoney(parts.map(({ part }) => totals[part]));
  return (
    <Card caption="Collected" className="gap-2 p-4">
      <Figure value={money(totals.collected)} />
      {accounted === totals.collected ? (
        <Notice tone="green" icon="checkmark-circle-outline" message="The four parts add up" />
      ) : (
        <Notice tone="red" message={`The four parts come to ${money(accounted)} instead`} />
      )}
    </Card>
  );
}

function Reconciled({ result }: { result: Reconciliation | null }): ReactElement {
  const formatMoment = useMomentFormat();
  if (!result) return <Notice message="Not yet compared with the provider's statements" />;
  const { ranAt, operations, corrected, mismatches } = result;
  return (
    <Card caption="Reconciliation" className="gap-1 p-4">
      <Text variant="label" tone={mismatches > 0 ? 'red' : 'green'}>
        {mismatches > 0
          ? `${counted(mismatches, 'difference')} from the provider, each with a case`
          : 'No differences at the last run'}
      </Text>
      <Text variant="small" tone="secondary">
        {`${formatMoment(ranAt)} · ${counted(operations, 'operation')} over ${RECONCILED_DAYS} days · ${corrected}\u00A0corrected`}
      </Text>
    </Card>
  );
}

export function BillTotals({ route, navigation }: ScreenProps<'BillTotals'>): ReactElement {
  const today = useToday();
  const date = businessDay.safeParse(route.params?.date).data ?? today;
  const money = useMoneyFormat();
  const read = useRead('getBillTotals', { query: { date } });
  const exporting = useToastedSend();
  const reconciling = useToastedSend();
  const actions = [
    {
      label: 'Export CSV',
      icon: 'share-outline' as const,
      busy: exporting.busy,
      onPress: () => exporting.send(() => exportBills({ date }, today)),
    },
    {
      label: 'Reconcile now',
      busy: reconciling.busy,
      onPress: () =>
        reconciling.send(async (write) => {
          const { operations } = await write('reconcilePayments', { body: {} });
          return `Compared ${counted(operations, 'operation')}`;
        }),
    },
  ];
  return (
    <>
      <FilterBar>
        <PickerLine>
          <DayPicker value={date} onChange={(day) => navigation.setParams({ date: day })} />
        </PickerLine>
      </FilterBar>
      <LoadedPage read={read} footer={() => <ActionBar actions={actions} />}>
        {(totals) => (
          <>
            <Balance totals={totals} />
            <RowGroup>
              {parts.map(({ part, label, status }) => (
                <Row
                  key={part}
                  {...billStatusLook(status)}
                  label={label}
                  onPress={() => navigation.navigate('BillPayments', { date, status })}
                >
                  <Text variant="label" tabular>
                    {money(totals[part])}
                  </Text>
                </Row>
              ))}
            </RowGroup>
            <Reconciled result={totals.reconciliation} />
          </>
        )}
      </LoadedPage>
    </>
  );
}
