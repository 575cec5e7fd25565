import {
  allow,
  MAX_ACTIVE_ORDERS,
  refuse,
  type DispatchPlan,
  type Rider,
  type Verdict,
} from '@delivery-ops/domain';
import { create } from 'zustand';

export type ChosenRider = Pick<Rider, 'id' | 'name' | 'activeOrderCount'>;

/** What a person has changed in the plan, by order id. The rider picker writes here too. */
interface PlanEdits {
  ticks: ReadonlyMap<string, boolean>;
  riders: ReadonlyMap<string, ChosenRider>;
}

export const usePlanEdits = create<PlanEdits>(() => ({ ticks: new Map(), riders: new Map() }));

export function tickInPlan(orderId: string, isTicked: boolean): void {
  usePlanEdits.setState(({ ticks }) => ({ ticks: new Map(ticks).set(orderId, isTicked) }));
}

export function changeRiderInPlan(orderId: string, rider: ChosenRider): void {
  usePlanEdits.setState(({ riders }) => ({ riders: new Map(riders).set(orderId, rider) }));
  tickInPlan(orderId, true);
}

export function forgetChosenRiders(): void {
  usePlanEdits.setState({ riders: new Map() });
}

export function forgetPlanEdits(): void {
  usePlanEdits.setState(usePlanEdits.getInitialState());
}

/** Every row starts ticked, except an order of a suspended store. */
export function isTicked(
  { ticks }: PlanEdits,
  row: { orderId: string; storeSuspended?: boolean },
): boolean {
  return ticks.get(row.orderId) ?? !row.storeSuspended;
}

/** The assignments as the screen shows them. */
export function editedAssignments(
  { assignments }: DispatchPlan,
  edits: PlanEdits,
): DispatchPlan['assignments'] {
  return assignments
    .filter((row) => isTicked(edits, row))
    .map((row) => ({ ...row, riderId: edits.riders.get(row.orderId)?.id ?? row.riderId }));
}

/** The plan overloads nobody, but a rider chosen by hand may have places in it already. */
export function judgeEdits(assignments: DispatchPlan['assignments'], edits: PlanEdits): Verdict {
  const chosen = assignments.flatMap(({ orderId }) => edits.riders.get(orderId) ?? []);
  for (const { id, name, activeOrderCount } of chosen) {
    const count = activeOrderCount + assignments.filter(({ riderId }) => riderId === id).length;
    if (count > MAX_ACTIVE_ORDERS) {
      return refuse('blocked', `${name} would have ${count} orders. Untick or change one.`);
    }
  }
  return allow;
}
