import { setImmediate as letOthersRun } from 'node:timers/promises';
import { limits, type BusyRider, type DispatchPlan, type RoundStop } from '@delivery-ops/domain';
import { DEMAND_SAMPLE } from '@delivery-ops/domain/dispatch/planner/coverage';
import { planInSteps } from '@delivery-ops/domain/dispatch/planner/plan';
import { roundsOf } from '@delivery-ops/domain/dispatch/planner/workloads';
import { found } from '../../core/errors';
import type { Context } from '../../kernel/context';
import { findLongestWaiting, findRecentOrders } from '../../repositories/dispatch';
import { readFleet } from './fleet';

const LONGEST_TURN_MS = 5;

export async function getDispatchPlan(context: Context, orderId?: string): Promise<DispatchPlan> {
  const { db } = context.database;
  // In the pipeline's order: one that moves on meanwhile is read twice, and the later row counts.
  const pending = await findLongestWaiting(db, {
    status: 'pending',
    rowCount: limits.recordsPerBulkCall,
  });
  const accepted = await findLongestWaiting(db, {
    status: 'accepted',
    rowCount: limits.plannedOrders,
  });
  const [fleet, recentOrders] = await Promise.all([
    readFleet(context),
    findRecentOrders(db, { rowCount: DEMAND_SAMPLE }),
  ]);
  const orders = new Map([...pending, ...accepted, ...fleet.orders].map((row) => [row.id, row]));

  const plan = await runWithoutBlocking(
    planInSteps({ ...fleet, orders: [...orders.values()], recentOrders }),
  );
  const isWanted = (row: { orderId: string }): boolean => !orderId || row.orderId === orderId;
  return {
    assignments: plan.assignments.filter(isWanted),
    held: plan.held.filter(isWanted),
    unplaced: plan.unplaced.filter(isWanted),
    pending: plan.pending.filter(isWanted),
  };
}

async function runWithoutBlocking<Result>(steps: Generator<void, Result>): Promise<Result> {
  for (;;) {
    await letOthersRun();
    const turnEnds = performance.now() + LONGEST_TURN_MS;
    while (performance.now() < turnEnds) {
      const step = steps.next();
      if (step.done) return step.value;
    }
  }
}

export async function listBusyRiders(context: Context): Promise<{ items: BusyRider[] }> {
  const items = [...roundsOf(await readFleet(context))].flatMap(([riderId, stops]) => {
    const [next, last] = [stops[0], stops.at(-1)];
    return next && last ? { riderId, headingTo: next.text, freeAt: last.at } : [];
  });
  return { items };
}

export async function getRiderRound(context: Context, id: string): Promise<{ stops: RoundStop[] }> {
  const fleet = await readFleet(context, id);
  found(fleet.riders[0], 'rider');
  return { stops: roundsOf(fleet).get(id) ?? [] };
}
