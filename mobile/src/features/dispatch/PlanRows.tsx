import { assigneeNoun, type DispatchPlan, type PlannedOrder } from '@delivery-ops/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type Mark } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useNavigator } from '../../services/navigation';
import { verticalLook } from '../orders/looks';
import { TripLine } from '../orders/TripLine';
import { useMomentFormat, useTimeOfDay } from '../time/hooks';
import { isTicked, tickInPlan, usePlanEdits } from './plan-edits';
import { useExpectedTimes, whySuggested } from './wording';

type RowProps<Part extends keyof DispatchPlan> = { row: DispatchPlan[Part][number] };

/** The plan as one list: a caption and then the rows, for each part that has any. */
export function planRows(plan: DispatchPlan): { id: string; element: ReactElement }[] {
  function part<Row extends PlannedOrder>(
    caption: string,
    rows: readonly Row[],
    Shown: (props: { row: Row }) => ReactElement,
  ) {
    if (rows.length === 0) return [];
    const heading = (
      <Text variant="caption" role="heading" className="-mb-1 mt-1 px-1">
        {caption} · {rows.length}
      </Text>
    );
    return [
      { id: `${caption}:`, element: heading },
      ...rows.map((row) => ({ id: row.orderId, element: <Shown row={row} /> })),
    ];
  }
  return [
    ...part('Suggested', plan.assignments, SuggestedRow),
    ...part('Unplaced', plan.unplaced, UnplacedRow),
    ...part('Pending', plan.pending, PendingRow),
    ...part('Held', plan.held, HeldRow),
  ];
}

interface CardProps {
  order: PlannedOrder;
  mark: Mark;
  /** Beside the code. */
  aside?: string;
  checked?: boolean;
  onPress: () => void;
  /** A button of its own, at the right. */
  control?: ReactNode;
  children?: ReactNode;
}

function PlanCard(props: CardProps): ReactElement {
  const { order, mark, aside = verticalLook(order.vertical).label, control, children } = props;
  return (
    <View className="-mb-1 justify-center">
      <Card
        checked={props.checked}
        onPress={props.onPress}
        className={`gap-0.5 py-2 pl-3 ${control ? 'pr-12' : 'pr-3'}`}
      >
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Icon name={mark.icon} size={18} tone={mark.tone} />
          <Text variant="heading" numberOfLines={1} className="shrink">
            {order.code}
          </Text>
          <Text variant="small" tone="secondary">
            {aside}
          </Text>
        </View>
        <TripLine from={order.from} to={order.to} />
        {children}
      </Card>
      {control ? <View className="absolute right-1">{control}</View> : null}
    </View>
  );
}

function useTick(order: PlannedOrder): Pick<CardProps, 'order' | 'mark' | 'checked' | 'onPress'> {
  const checked = usePlanEdits((edits) => isTicked(edits, order));
  return {
    order,
    checked,
    mark: { icon: checked ? 'checkbox' : 'square-outline', tone: 'brand' },
    onPress: () => tickInPlan(order.orderId, !checked),
  };
}

function SuggestedRow({ row }: RowProps<'assignments'>): ReactElement {
  const navigator = useNavigator();
  const times = useExpectedTimes(row.vertical, row);
  const chosen = usePlanEdits(({ riders }) => riders.get(row.orderId));
  const other = chosen?.id === row.riderId ? undefined : chosen;
  return (
    <PlanCard
      {...useTick(row)}
      aside={other ? undefined : times}
      control={
        <IconButton
          icon="swap-horizontal"
          tone="brand"
          label={`Change ${assigneeNoun(row.vertical)} for ${row.code}`}
          onPress={() => navigator.navigate('AssignRider', { id: row.orderId, to: 'plan' })}
        />
      }
    >
      <Text variant="small" tone="secondary">
        <Text variant="smallLabel" tone="brand">
          {other?.name ?? row.riderName}
        </Text>
        {` · ${other ? 'your choice' : whySuggested(row.vertical, row)}`}
      </Text>
    </PlanCard>
  );
}

function HeldRow({ row }: RowProps<'held'>): ReactElement {
  const navigator = useNavigator();
  const [timeOf, formatMoment] = [useTimeOfDay(), useMomentFormat()];
  return (
    <PlanCard
      order={row}
      mark={{ icon: row.suggestion ? 'hourglass-outline' : 'calendar-outline', tone: 'grey' }}
      onPress={() => navigator.navigate('OrderDetail', { id: row.orderId })}
    >
      <Text variant="smallLabel" tone="secondary">
        {row.suggestion
          ? `Not ready: nobody need leave before ${timeOf(row.until)}`
          : `Booked. Joins the plan: ${formatMoment(row.until)}`}
      </Text>
    </PlanCard>
  );
}

function UnplacedRow({ row }: RowProps<'unplaced'>): ReactElement {
  const navigator = useNavigator();
  return (
    <PlanCard
      order={row}
      mark={{ icon: 'alert-circle-outline', tone: 'red' }}
      onPress={() => navigator.navigate('OrderDetail', { id: row.orderId })}
    >
      <Text variant="smallLabel" tone="red">
        {row.reason}
      </Text>
    </PlanCard>
  );
}

function PendingRow({ row }: RowProps<'pending'>): ReactElement {
  return (
    <PlanCard {...useTick(row)}>
      {row.storeSuspended && (
        <Text variant="smallLabel" tone="amber">
          Store suspended
        </Text>
      )}
    </PlanCard>
  );
}
