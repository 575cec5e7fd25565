import type { BillAction, BillPayment, BulkResult } from '@delivery-ops/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useRead } from '../../api/reads';
import { Button } from '../../components/Button';
import { PinnedBar } from '../../components/Page';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { useMoneyFormat } from '../payments/wording';
import { deeds, describeRun, type BulkRun } from './bulk-run';
import { billCategoryLook, billStatusLook } from './looks';

interface RowProps {
  action: BillAction;
  chosen: BillPayment;
  result?: BulkResult;
}

/** A retry is only sent when its result comes, so the row goes on to follow the bill itself. */
function ResultRow({ action, chosen, result }: RowProps): ReactElement {
  const navigator = useNavigator();
  const money = useMoneyFormat();
  const params = { id: chosen.id };
  const { data: latest } = useRead('getBillPayment', { params }, { enabled: Boolean(result) });
  const isOutdated = result?.ok && (latest?.version ?? 0) <= chosen.version;
  const bill = isOutdated ? undefined : (latest ?? chosen);
  const failedAgain = result?.ok && bill?.status === 'failed';
  const done = failedAgain
    ? ['Failed again', bill.reason].filter(Boolean).join(': ')
    : deeds[action].done;
  const outcome = result?.ok ? done : (result?.message ?? 'In the queue');
  return (
    <RecordCard
      mark={billCategoryLook(chosen.category)}
      title={money(chosen.amount)}
      subtitle={`${chosen.billerName} · ${chosen.customerName}`}
      status={bill && billStatusLook(bill.status)}
      onPress={() => navigator.navigate('BillPaymentDetail', params)}
    >
      <Text variant="smallLabel" tone={failedAgain || result?.ok === false ? 'red' : 'secondary'}>
        {outcome}
      </Text>
    </RecordCard>
  );
}

export function BulkProgress({ run, onDone }: { run: BulkRun; onDone: () => void }): ReactElement {
  const { action, bills, results } = run;
  const isRunning = results.length < bills.length;
  const resultOf = new Map(results.map((result) => [result.id, result]));
  const rows = bills.map((chosen) => ({ chosen, result: resultOf.get(chosen.id) }));
  const isRefused = ({ result }: (typeof rows)[number]) => result?.ok === false;
  return (
    <View className="flex-1">
      <View className="gap-2 p-4">
        <Text variant="title" role="heading" aria-live="polite">
          {describeRun(run)}
        </Text>
        {action === 'retry' && (
          <Text variant="small" tone="secondary">
            Each row shows how its retry ended. A bill that fails again goes back under Failed.
          </Text>
        )}
        <View
          role="progressbar"
          aria-label={deeds[action].doing}
          aria-valuemax={bills.length}
          aria-valuenow={results.length}
          className="h-2 overflow-hidden rounded-full bg-line"
        >
          <View
            className="h-2 bg-brand"
            style={{ width: `${(100 * results.length) / bills.length}%` }}
          />
        </View>
      </View>
      <FlashList
        data={[...rows.filter(isRefused), ...rows.filter((row) => !isRefused(row))]}
        keyExtractor={({ chosen }) => chosen.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <View className="px-4 pb-3">
            <ResultRow action={action} {...item} />
          </View>
        )}
      />
      <PinnedBar>
        <Button label="Done" busy={isRunning} onPress={onDone} />
      </PinnedBar>
    </View>
  );
}
