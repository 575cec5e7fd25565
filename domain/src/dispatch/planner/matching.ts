import { MAX_ACTIVE_ORDERS } from '../../riders/rules';
import { arrivalFor, costOf, mayTake, RIDER_MINUTE } from './cost';
import type { Coverage } from './coverage';
import { lowest } from './lowest';
import { kmBetween, nearestAmong, type Point } from './points';
import { bestRound, type Waypoint } from './round';
import type { Job, Workload } from './workloads';

/** A rider, with the jobs that the search has given them so far. */
interface RiderDraft {
  workload: Workload;
  added: Job[];
  cost: number;
  /** What adding a job, or dropping one of those, changes the cost by. Filled as it is asked. */
  costChanges: Map<Job, number>;
  hasRoom: boolean;
  /** Where they come free, with and without those jobs, and what that is worth. */
  free: FreePoint;
  freeWithout: FreePoint;
  /** Where they still have to collect. */
  pickupsLeft: Point[];
  /** A service that waits for them to come free: they take nothing that came after it. */
  keptFor: Job | undefined;
}

type FreePoint = Waypoint & { worth: number };
type Move = [draft: RiderDraft, added: Job[]][];

/** A job looks beyond so many of the nearest riders only if none of them can take it. */
const NEIGHBOURS = 250;
/** Of each kind of promising rider, so many are costed exactly for a job. */
const SHORTLIST = 6;
const MOST_PASSES = 3;
const LEAST_GAIN = 1e-6;

const without = (jobs: Job[], job: Job): Job[] => jobs.filter((other) => other !== job);
const cameAfter = (job: Job, other: Job): boolean => job.holdEnds > other.holdEnds;

/** Shares jobs among riders: cheapest insertion, longest waiting first, and then local search. */
export class Matching {
  private readonly draftOf = new Map<Job, RiderDraft>();
  private readonly shortlists = new Map<Job, RiderDraft[]>();
  private readonly drafts: RiderDraft[];
  private readonly neighboursOf: (point: Point) => readonly RiderDraft[];
  private readonly addedTo = new Map<Workload, Job[]>();

  constructor(
    workloads: readonly Workload[],
    private readonly coverage: Coverage,
  ) {
    this.drafts = workloads.map((workload) => {
      const state = this.stateWith(workload, []);
      return { workload, freeWithout: state.free, keptFor: undefined, ...state };
    });
    this.neighboursOf = nearestAmong(this.drafts, NEIGHBOURS, (one) => one.workload.start.place);
  }

  /** `queue` has the longest waiting first. It yields after each small piece of work. */
  *share(queue: readonly Job[]): Generator<void, void> {
    for (const job of queue) yield this.place(job);
    for (let pass = 0, improved = true; improved && pass < MOST_PASSES; pass++) {
      improved = false;
      for (const job of queue) {
        if (this.improve(job)) improved = true;
        yield;
      }
    }
    for (const job of queue) if (!this.draftOf.has(job)) yield this.placeAtAnyCost(job);
  }

  riderFor(job: Job): Workload | undefined {
    return this.draftOf.get(job)?.workload;
  }

  /** All that a rider would have, were the whole plan confirmed. */
  jobsOf(workload: Workload): Job[] {
    return [...workload.jobs, ...(this.addedTo.get(workload) ?? [])];
  }

  private place(job: Job): void {
    const near = this.neighboursOf(job.from);
    for (const drafts of new Set([near, this.drafts])) {
      const able = drafts.filter(({ workload }) => mayTake(workload, job));
      const shortlist = shortlistFor(job, able);
      this.shortlists.set(job, shortlist);
      if (this.addToCheapest(job, shortlist)) return;
    }
    if (job.isService && job.holdEnds <= 0) this.keepRiderFor(job);
  }

  /** A service needs a rider with nothing else, whom a rush would never leave. */
  private keepRiderFor(job: Job): void {
    const [soonest] = lowest(this.drafts, 1, ({ workload, keptFor, free }) =>
      keptFor || !mayTake(workload, job) ? Infinity : free.time,
    );
    if (soonest) soonest.keptFor = job;
  }

  /** Tries every rider, and then the places of jobs that came later, whose turn is still ahead. */
  private placeAtAnyCost(job: Job): void {
    const yields = (other: Job): boolean => cameAfter(other, job);
    const able = this.drafts.filter(
      ({ workload, hasRoom, added }) => (hasRoom || added.some(yields)) && mayTake(workload, job),
    );
    if (this.addToCheapest(job, able)) return;
    this.addToCheapest(job, able, (added) => added.filter((other) => !yields(other)));
  }

  private addToCheapest(job: Job, drafts: RiderDraft[], keep = (added: Job[]) => added): boolean {
    const [best] = lowest(drafts, 1, (draft) => this.change(draft, [...keep(draft.added), job]));
    if (best) this.apply([[best, [...keep(best.added), job]]]);
    return best !== undefined;
  }

  /** Moves a job to a better rider. One that it displaces goes to the first rider, or a third. */
  private improve(job: Job): boolean {
    const home = this.draftOf.get(job);
    const rest = home ? without(home.added, job) : [];
    const leaving: Move = home ? [[home, rest]] : [];
    // To place a job that has no rider outweighs any delay.
    const saved = home ? -this.toggle(home, job) : 1e9;
    let best: { gain: number; move?: Move } = { gain: LEAST_GAIN };

    for (const host of this.shortlists.get(job) ?? []) {
      if (host === home) continue;
      const gain = saved - this.toggle(host, job);
      if (gain > best.gain) best = { gain, move: [...leaving, [host, [...host.added, job]]] };

      for (const displaced of host.added) {
        const replaced = [...without(host.added, displaced), job];
        const replacing = this.change(host, replaced);
        if (replacing - this.toggle(host, displaced) >= saved) continue;

        if (home && mayTake(home.workload, displaced)) {
          const swapped = [...rest, displaced];
          const gain = -replacing - this.change(home, swapped);
          if (gain > best.gain)
            best = {
              gain,
              move: [
                [host, replaced],
                [home, swapped],
              ],
            };
        }
        for (const third of this.shortlists.get(displaced) ?? []) {
          if (third === home || third === host) continue;
          const gain = saved - replacing - this.toggle(third, displaced);
          if (gain <= best.gain) continue;
          best = {
            gain,
            move: [...leaving, [host, replaced], [third, [...third.added, displaced]]],
          };
        }
      }
    }
    if (best.move) this.apply(best.move);
    return best.move !== undefined;
  }

  /** What the plan's cost would rise by, were these the rider's added jobs. */
  private change({ workload, cost, keptFor }: RiderDraft, added: Job[]): number {
    if (keptFor && added.some((job) => cameAfter(job, keptFor))) return Infinity;
    return costOf(workload, added, this.coverage) - cost;
  }

  private toggle(draft: RiderDraft, job: Job): number {
    const { added, costChanges } = draft;
    let change = costChanges.get(job);
    if (change === undefined) {
      change = this.change(draft, added.includes(job) ? without(added, job) : [...added, job]);
      costChanges.set(job, change);
    }
    return change;
  }

  private apply(move: Move): void {
    for (const [draft] of move) for (const job of draft.added) this.draftOf.delete(job);
    for (const [draft, added] of move) {
      Object.assign(draft, this.stateWith(draft.workload, added));
      this.addedTo.set(draft.workload, added);
      for (const job of added) this.draftOf.set(job, draft);
    }
  }

  private stateWith(workload: Workload, added: Job[]) {
    const jobs = [...workload.jobs, ...added];
    const { place, time } = bestRound(workload, jobs).last ?? workload.start;
    return {
      added,
      cost: costOf(workload, added, this.coverage),
      costChanges: new Map<Job, number>(),
      hasRoom: jobs.length < MAX_ACTIVE_ORDERS && !jobs.some(({ isService }) => isService),
      free: { place, time, worth: this.coverage({ place, time }) },
      pickupsLeft: jobs.filter(({ isCollected }) => !isCollected).map(({ from }) => from),
    };
  }
}

/** Those best placed to do it next, before and after the search's other jobs, or to add it on. */
function shortlistFor(job: Job, drafts: readonly RiderDraft[]): RiderDraft[] {
  const km = kmBetween(job.from, job.to);
  function costAfter(workload: Workload, free: FreePoint): number {
    const pickup = Math.max(job.ready, arrivalFor(workload, free, job));
    const delivery = pickup + km * workload.pace.minutesPerKm;
    return delivery + RIDER_MINUTE * (delivery - free.time) + free.worth;
  }
  function detour({ pickupsLeft }: RiderDraft): number {
    let least = Infinity;
    for (const pickup of pickupsLeft) least = Math.min(least, kmBetween(pickup, job.from));
    return least;
  }

  const able = job.isService ? drafts.filter(({ workload }) => workload.jobs.length === 0) : drafts;
  const open = able.filter(({ hasRoom, added }) => (job.isService ? added.length === 0 : hasRoom));
  return [
    ...new Set([
      ...lowest(able, SHORTLIST, ({ workload, freeWithout }) => costAfter(workload, freeWithout)),
      ...lowest(open, SHORTLIST, ({ workload, free }) => costAfter(workload, free)),
      ...lowest(open, SHORTLIST, detour),
    ]),
  ];
}
