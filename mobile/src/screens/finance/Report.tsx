import {
  businessDay,
  caseLineLabels,
  payoutLineLabels,
  type PeriodReport,
} from '@delivery-ops/domain';
import { useState, type ReactElement } from 'react';
import { useRead, type ReadState } from '../../api/reads';
import { FilterBar } from '../../components/FilterBar';
import { FilterPills } from '../../components/FilterPills';
import { Notice } from '../../components/Notice';
import { ActionBar } from '../../features/actions/ActionBar';
import { ExportDialog } from '../../features/finance/ExportDialog';
import { PeriodPicker } from '../../features/finance/PeriodPicker';
import { monthUpTo } from '../../features/finance/periods';
import { HoldingsCard, TalliesCard } from '../../features/finance/ReportCards';
import { LoadedPage } from '../../features/loading/Loaded';
import { RecordList } from '../../features/loading/RecordList';
import { nameDay } from '../../features/time/format';
import { useToday } from '../../features/time/hooks';
import { useNavigator } from '../../services/navigation';
import type { ScreenProps } from '../../types/screens';

const views = [
  { value: undefined, label: 'Summary' },
  { value: 'day', label: 'By day' },
  { value: 'biller', label: 'By biller' },
] as const;

function Summary({ report }: { report: PeriodReport }): ReactElement {
  return (
    <>
      <HoldingsCard title="Customers' bills" icon="flash-outline" tone="amber" holdings={report}>
        <Notice
          tone="green"
          icon="checkmark-circle-outline"
          message="The bills and the ledger agree"
        />
      </HoldingsCard>
      <TalliesCard
        title="Cases"
        icon="flag-outline"
        tone="violet"
        labels={caseLineLabels}
        tallies={report.cases}
      />
      <TalliesCard
        title="Payouts"
        icon="wallet-outline"
        tone="blue"
        labels={payoutLineLabels}
        tallies={report.payouts}
      />
    </>
  );
}

function Breakdown({
  read,
  by,
}: {
  read: ReadState<PeriodReport>;
  by: 'day' | 'biller';
}): ReactElement {
  const navigator = useNavigator();
  const today = useToday();
  const icon = by === 'day' ? 'calendar-outline' : 'pulse-outline';
  const rows = (by === 'day' ? read.data?.days : read.data?.billers)?.map((holdings) =>
    'date' in holdings
      ? { holdings, id: nameDay(holdings.date, today), bills: { date: holdings.date } }
      : { holdings, id: holdings.billerName, bills: { billerName: holdings.billerName } },
  );
  return (
    <RecordList
      ranked
      list={{ ...read, data: rows, identity: `${by} ${read.data?.from} ${read.data?.to}` }}
      renderRow={({ id, holdings, bills }) => (
        <HoldingsCard
          title={id}
          icon={icon}
          tone="brand"
          holdings={holdings}
          onPress={() => navigator.navigate('BillPayments', bills)}
        />
      )}
      empty={{ icon, title: 'No money moved', message: 'Choose another period.' }}
    />
  );
}

export function Report({ route: { params }, navigation }: ScreenProps<'Report'>): ReactElement {
  const today = useToday();
  const to = businessDay.safeParse(params?.to).data ?? today;
  const period = { from: businessDay.safeParse(params?.from).data ?? monthUpTo(to).from, to };
  const by = views.find(({ value }) => value === params?.by)?.value;
  const read = useRead('getPeriodReport', { query: period });
  const [isExporting, setIsExporting] = useState(false);

  return (
    <>
      <FilterBar>
        <PeriodPicker value={period} onChange={(chosen) => navigation.setParams(chosen)} />
        <FilterPills
          label="View"
          choices={views}
          value={by}
          onChange={(view) => navigation.setParams({ by: view })}
        />
      </FilterBar>
      {by ? (
        <Breakdown read={read} by={by} />
      ) : (
        <LoadedPage read={read}>{(report) => <Summary report={report} />}</LoadedPage>
      )}
      <ActionBar
        actions={[
          { label: 'Export CSV', icon: 'share-outline', onPress: () => setIsExporting(true) },
        ]}
      />
      {isExporting && <ExportDialog period={period} onClose={() => setIsExporting(false)} />}
    </>
  );
}
