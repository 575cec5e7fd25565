import { type BillPayment } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useList } from '../../api/reads';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { ActionTrigger } from '../../features/actions/ActionBar';
import { useToastedSend } from '../../features/actions/use-send';
import { AtStake } from '../../features/bill-payments/AtStake';
import { BillFilters } from '../../features/bill-payments/BillFilters';
import { BillRow } from '../../features/bill-payments/BillRow';
import { billPolling, billQuery, knownBillFilters } from '../../features/bill-payments/filters';
import { BillerSales } from '../../features/billers/BillerSales';
import { BillSelectionBar } from '../../features/bulk-runs/BillSelectionBar';
import { saveExport } from '../../features/finance/exports';
import { RecordList } from '../../features/loading/RecordList';
import { useSelection } from '../../features/selection/use-selection';
import { useToday } from '../../features/time/hooks';
import type { ScreenProps } from '../../types/screens';

export function BillPayments({ route, navigation }: ScreenProps<'BillPayments'>): ReactElement {
  const today = useToday();
  const filters = knownBillFilters(route.params ?? {});
  const query = billQuery(filters);
  const bills = useList('listBillPayments', { query }, query.attention ? billPolling : {});
  const selection = useSelection<BillPayment>(bills, ({ status }) => status === 'failed');
  const exporting = useToastedSend();

  const filterCount = Object.values(filters).filter(Boolean).length;
  const isAllAttention = query.attention && filterCount === 1;
  return (
    <>
      <BillFilters filters={filters} onChange={navigation.setParams} />
      <RecordList
        list={bills}
        ranked={Boolean(query.attention)}
        header={
          <View className="-mt-2 gap-3">
            <View className="flex-row items-center gap-2">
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
                onPress={() => exporting.send(() => saveExport('exportBillPayments', query, today))}
              />
            </View>
            {filters.billerName && (
              <BillerSales billerName={filters.billerName} category={filters.category} />
            )}
          </View>
        }
        renderRow={(bill) => <BillRow bill={bill} choice={selection.choiceOf(bill)} />}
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
      {(selection.chosen || bills.data?.some(({ status }) => status === 'failed')) && (
        <BillSelectionBar query={query} selection={selection} />
      )}
    </>
  );
}
