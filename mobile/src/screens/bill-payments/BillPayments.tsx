import type { BillPayment } from '@delivery-ops/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useList, useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { ActionTrigger } from '../../features/actions/ActionBar';
import { useToastedSend } from '../../features/actions/use-send';
import { BillRow } from '../../features/bill-payments/BillRow';
import { dismissBulkRun, startBulkRun, useBulkRun } from '../../features/bill-payments/bulk-run';
import { BulkBar } from '../../features/bill-payments/BulkBar';
import { BulkProgress } from '../../features/bill-payments/BulkProgress';
import { exportBills } from '../../features/bill-payments/export';
import {
  agePolling,
  billQuery,
  billStatusChoices,
  categoryChoices,
  knownBillFilters,
} from '../../features/bill-payments/filters';
import { ListFilters } from '../../features/loading/ListFilters';
import { RecordList } from '../../features/loading/RecordList';
import { counted, useMoneyFormat } from '../../features/payments/wording';
import { useToday } from '../../features/time/hooks';
import { useNavigator } from '../../services/navigation';
import type { ScreenProps } from '../../types/screens';

function AtStake(): ReactElement | null {
  const money = useMoneyFormat();
  const { data } = useRead('getBillAttention', {}, agePolling);
  const navigator = useNavigator();
  if (!data) return null;
  return (
    <View className="items-start gap-2">
      <Text variant="label" tone="red">
        {`${money(data.amount)} at stake in ${counted(data.count, 'bill')}`}
      </Text>
      {/* Cases of payouts and of unknown operations have no bill to list. */}
      {data.openCases > 0 && (
        <Button
          compact
          kind="soft"
          icon="flag-outline"
          label={`${counted(data.openCases, 'open case')} · ${money(data.amountInCases)}`}
          onPress={() => navigator.navigate('PaymentCases')}
        />
      )}
    </View>
  );
}

export function BillPayments({ route, navigation }: ScreenProps<'BillPayments'>): ReactElement {
  const today = useToday();
  const filters = knownBillFilters(route.params ?? {});
  const query = billQuery(filters);
  const bills = useList('listBillPayments', { query }, query.attention ? agePolling : {});
  const { run } = useBulkRun();
  const exporting = useToastedSend();

  // A selection belongs to its filters, so that nothing out of sight is acted on.
  const [selection, setSelection] = useState<{ list?: string; bills?: BillPayment[] }>({});
  const chosen = selection.list === bills.identity ? selection.bills : undefined;
  const choose = (next?: BillPayment[]) => setSelection({ list: bills.identity, bills: next });
  // Back ends a selection before it leaves the list.
  usePreventRemove(chosen !== undefined, () => choose(undefined));

  function choiceOf(bill: BillPayment) {
    if (!chosen) return undefined;
    const others = chosen.filter(({ id }) => id !== bill.id);
    const isChosen = others.length < chosen.length;
    if (!isChosen && bill.status !== 'failed') return undefined;
    return { chosen: isChosen, toggle: () => choose(isChosen ? others : [...others, bill]) };
  }

  if (run) return <BulkProgress run={run} onDone={dismissBulkRun} />;

  const filterCount = Object.values(filters).filter(Boolean).length;
  const isAllAttention = query.attention && filterCount === 1;
  return (
    <>
      <ListFilters
        searchHint="Customer, phone, meter or reference"
        kind={{ name: 'category', label: 'Category', choices: categoryChoices }}
        statuses={billStatusChoices}
        filters={filters}
        onChange={navigation.setParams}
      />
      <RecordList
        list={bills}
        ranked={Boolean(query.attention)}
        header={
          <View className="-mt-2 flex-row items-center gap-2">
            <View className="flex-1 items-start">
              {isAllAttention && <AtStake />}
              {filters.billerName && (
                <Button
                  compact
                  kind="soft"
                  icon="close"
                  label={filters.billerName}
                  spokenLabel={`Stop showing only ${filters.billerName}`}
                  onPress={() => navigation.setParams({ billerName: undefined })}
                />
              )}
              {!isAllAttention && !filters.billerName && (
                <Text variant="caption">
                  {query.attention ? 'Longest waiting' : 'Newest'} first
                </Text>
              )}
            </View>
            <ActionTrigger
              compact
              kind="outline"
              icon="share-outline"
              label="CSV"
              spokenLabel="Export CSV"
              busy={exporting.busy}
              onPress={() => exporting.send(() => exportBills(query, today))}
            />
          </View>
        }
        renderRow={(bill) => <BillRow bill={bill} choice={choiceOf(bill)} />}
        empty={{
          icon: isAllAttention ? 'checkmark-done-outline' : 'flash-outline',
          title: isAllAttention ? 'No bill needs attention' : 'No bill payments to show',
          message: 'Bills appear here as soon as they match.',
          button:
            filterCount > 0
              ? { label: 'Show all bills', onPress: () => navigation.replaceParams({}) }
              : undefined,
        }}
      />
      {(chosen || bills.data?.some(({ status }) => status === 'failed')) && (
        <BulkBar
          query={query}
          chosen={chosen}
          onChoose={choose}
          onStart={(action, confirmed) => {
            choose(undefined);
            void startBulkRun(action, confirmed);
          }}
        />
      )}
    </>
  );
}
