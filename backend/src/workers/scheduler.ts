import type { Context } from '../kernel/context';

/** A timed sweep. It finds what is due by the injected clock, and is safe to run on several nodes. */
export interface Worker {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
}

export class Scheduler {
  private readonly running = new Map<Worker, Promise<unknown>>();
  private timers: NodeJS.Timeout[] = [];

  constructor(
    private readonly context: Context,
    private readonly workers: readonly Worker[],
  ) {}

  start(): void {
    this.timers = this.workers.map((worker) => {
      void this.runUnlessBusy(worker);
      return setInterval(() => void this.runUnlessBusy(worker), worker.everyMs);
    });
  }

  stop(): void {
    this.timers.forEach(clearInterval);
  }

  /** Finishes all work that is due now, for a caller that has just moved the clock. */
  async catchUp(): Promise<void> {
    for (const worker of this.workers) {
      await this.context.background.settled();
      await this.runUnlessBusy(worker);
    }
    await this.context.background.settled();
  }

  private runUnlessBusy(worker: Worker): Promise<unknown> {
    const run =
      this.running.get(worker) ??
      this.context.background
        .run(worker.name, () => worker.run(this.context))
        .finally(() => this.running.delete(worker));
    this.running.set(worker, run);
    return run;
  }
}
