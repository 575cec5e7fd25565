import { SECOND, type DispatchPlan } from '@delivery-ops/domain';
import { use, useEffect, useEffectEvent, useRef, useState, useTransition } from 'react';
import { ScreenIsVisible, useRead, type ReadState } from '../../api/reads';
import { useConfirmation } from '../actions/action';
import { useRefresh } from '../loading/Loaded';
import { forgetPlanEdits, usePlanEdits } from './plan-edits';

/** Riders move and holds end with no change to any order. */
export const planPolling = { refetchInterval: 20 * SECOND };
const UNATTENDED_AFTER_MS = 45 * SECOND;

interface SteadyPlan extends ReadState<DispatchPlan> {
  /** The server would now say something else. */
  hasNewer: boolean;
  isReplanning: boolean;
  replan: () => void;
  noteTouch: () => void;
}

function gistOf({ assignments, held, unplaced, pending }: DispatchPlan): string {
  return JSON.stringify([
    assignments.map(({ orderId, version, riderId }) => [orderId, version, riderId]),
    [held, unplaced, pending].map((rows) => rows.map(({ orderId }) => orderId)),
  ]);
}

/**
 * A plan that stays as it is while a person reads, changes and confirms it. A newer one takes its
 * place when they ask, when there is nothing to confirm, or when they have left it alone.
 */
export function useSteadyPlan(): SteadyPlan {
  const read = useRead('getDispatchPlan', { query: {} }, planPolling);
  const newest = read.data;
  const [shown, show] = useState<DispatchPlan>();
  const hasWork = shown && shown.assignments.length + shown.pending.length > 0;
  if (!hasWork && shown !== newest) show(newest);

  const fetchNewest = useRefresh(read);
  async function refetch(): Promise<void> {
    await fetchNewest();
    show(undefined);
  }
  const [isReplanning, startReplanning] = useTransition();
  const replan = (): void => startReplanning(refetch);

  const attendedAt = useRef(0);
  const noteTouch = (): void => void (attendedAt.current = Date.now());
  // A keyboard or a screen reader ticks rows without touching them.
  const ticks = usePlanEdits((edits) => edits.ticks);
  useEffect(noteTouch, [shown, ticks]);

  // A new plan would not know of the riders that they have chosen.
  const isInUse = (): boolean =>
    shown?.assignments.some(({ orderId }) => usePlanEdits.getState().riders.has(orderId)) ||
    useConfirmation.getState().asked !== undefined;
  const followIfUnattended = useEffectEvent(() => {
    if (!isInUse() && Date.now() - attendedAt.current > UNATTENDED_AFTER_MS) show(newest);
  });
  useEffect(() => {
    const timer = setInterval(followIfUnattended, SECOND);
    return () => clearInterval(timer);
  }, []);

  const isVisible = use(ScreenIsVisible);
  const replanOnArrival = useEffectEvent(() => void (isInUse() || replan()));
  useEffect(() => void (isVisible && replanOnArrival()), [isVisible]);
  useEffect(() => forgetPlanEdits, []);

  const hasNewer = shown && newest && shown !== newest && gistOf(shown) !== gistOf(newest);
  return {
    ...read,
    data: shown,
    refetch,
    hasNewer: Boolean(hasNewer),
    isReplanning,
    replan,
    noteTouch,
  };
}
