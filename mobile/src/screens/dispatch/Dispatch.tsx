import type { DispatchPlan } from '@delivery-ops/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ActionBar } from '../../features/actions/ActionBar';
import { askToAcceptAll, askToAssignAll } from '../../features/dispatch/actions';
import {
  editedAssignments,
  forgetChosenRiders,
  isTicked,
  judgeEdits,
  usePlanEdits,
} from '../../features/dispatch/plan-edits';
import { planRows } from '../../features/dispatch/PlanRows';
import { useSteadyPlan } from '../../features/dispatch/use-steady-plan';
import { RecordList } from '../../features/loading/RecordList';
import type { BulkOutcome } from '../../features/selection/bulk-outcome';
import { BulkResults } from '../../features/selection/BulkResults';
import { useNavigator } from '../../services/navigation';

export function Dispatch(): ReactElement {
  const navigator = useNavigator();
  const plan = useSteadyPlan();
  const rows = useMemo(() => plan.data && planRows(plan.data), [plan.data]);
  const [refusals, showRefusals] = useState<BulkOutcome>();

  function finish(outcome: BulkOutcome): string | undefined {
    plan.replan();
    if (outcome.rows.length === 0) return outcome.title;
    showRefusals(outcome);
  }

  if (refusals) {
    return (
      <BulkResults
        {...refusals}
        onOpen={(id) => navigator.navigate('OrderDetail', { id })}
        onDone={() => {
          showRefusals(undefined);
          plan.replan();
        }}
      />
    );
  }
  return (
    <View className="flex-1" onTouchStart={plan.noteTouch} onPointerMove={plan.noteTouch}>
      <RecordList
        ranked
        list={{ ...plan, data: rows }}
        renderRow={({ element }) => element}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'green',
          title: 'No order is waiting',
          message: 'New orders appear here, each with a suggested rider.',
        }}
      />
      {plan.hasNewer && !plan.isReplanning && (
        <View className="absolute top-2 self-center">
          <Button compact icon="refresh" label="Newer plan" onPress={plan.replan} />
        </View>
      )}
      {plan.data && <PlanActions plan={plan.data} busy={plan.isReplanning} finish={finish} />}
    </View>
  );
}

interface ActionsProps {
  plan: DispatchPlan;
  busy: boolean;
  finish: (outcome: BulkOutcome) => string | undefined;
}

function PlanActions({ plan, busy, finish }: ActionsProps): ReactElement {
  const edits = usePlanEdits();
  const assignments = editedAssignments(plan, edits);
  const pending = plan.pending.filter((row) => isTicked(edits, row));
  const assign = {
    label: `Assign ${assignments.length}`,
    verdict: judgeEdits(assignments, edits),
    busy,
    onPress: () =>
      askToAssignAll(assignments, (outcome) => {
        forgetChosenRiders();
        return finish(outcome);
      }),
  };
  const accept = {
    label: `Accept ${pending.length}`,
    busy,
    onPress: () => askToAcceptAll(pending, finish),
  };
  return (
    <ActionBar
      actions={[
        ...(assignments.length > 0 ? [assign] : []),
        ...(pending.length > 0 ? [accept] : []),
      ]}
    />
  );
}
