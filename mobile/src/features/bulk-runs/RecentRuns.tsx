import type { ReactElement } from 'react';
import { useRead } from '../../api/reads';
import { Row, RowGroup } from '../../components/RowGroup';
import { useNavigator } from '../../services/navigation';
import { describeRun } from './wording';

/** The way back to a run after leaving it, or closing the app. */
export function RecentRuns(): ReactElement {
  const navigator = useNavigator();
  const runs = useRead('listBulkRuns', {}).data?.items;
  return (
    <RowGroup caption="Your recent runs">
      {runs?.map((run) => (
        <Row
          key={run.id}
          icon={run.done ? 'checkmark-done-outline' : 'sync-outline'}
          tone={run.refused > 0 ? 'amber' : 'brand'}
          label={describeRun(run)}
          onPress={() => navigator.navigate('BulkRunDetail', { id: run.id })}
        />
      ))}
    </RowGroup>
  );
}
