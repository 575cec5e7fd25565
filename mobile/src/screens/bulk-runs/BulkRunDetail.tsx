import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { ActionTrigger } from '../../features/actions/ActionBar';
import { askToStop } from '../../features/bulk-runs/actions';
import { RunTally } from '../../features/bulk-runs/RunTally';
import { describeRun } from '../../features/bulk-runs/wording';
import { LoadPlaceholder, StaleDataNotice } from '../../features/loading/Loaded';
import { useMoneyFormat } from '../../features/numbers/use-money-format';
import { BulkResults } from '../../features/selection/BulkResults';
import type { ScreenProps } from '../../types/screens';

export function BulkRunDetail({ route, navigation }: ScreenProps<'BulkRunDetail'>): ReactElement {
  const money = useMoneyFormat();
  const read = useRead('getBulkRunTally', { params: { runId: route.params.id } });
  const { data: run } = read;
  if (!run) {
    return (
      <Page>
        <LoadPlaceholder read={read} />
      </Page>
    );
  }

  const rows = run.items.map(({ id, customerName, amount, refusal, reason }) => ({
    id,
    name: amount ? `${money(amount)} · ${customerName}` : id,
    message: refusal ?? ['Failed again', reason].filter(Boolean).join(': '),
  }));
  const unresolved = run.refused + run.failedAgain;
  return (
    <BulkResults
      title={describeRun(run)}
      rows={rows}
      progress={run.done ? undefined : { done: run.succeeded + run.refused, total: run.total }}
      onOpen={(id) => navigation.navigate('BillPaymentDetail', { id })}
      onDone={navigation.goBack}
    >
      <StaleDataNotice read={read} />
      {!run.done && (
        <Notice tone="brand" icon="cloud-done-outline" message="The run goes on if you leave.">
          <ActionTrigger compact destructive label="Stop" onPress={() => askToStop(run.id)} />
        </Notice>
      )}
      <RunTally run={run} />
      {unresolved > 0 && (
        <Text variant="caption" role="heading" className="mt-2 px-1">
          To look at{unresolved > rows.length && `: the first ${rows.length}`}
        </Text>
      )}
    </BulkResults>
  );
}
