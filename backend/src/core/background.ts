import type { FastifyBaseLogger } from 'fastify';

export type Log = Pick<FastifyBaseLogger, 'error' | 'warn' | 'info'>;

/** Work that no request waits for. It is tracked so that shutdown and tests can wait for it. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly log: Log) {}

  /** The promise never rejects: a failure is logged. */
  run(name: string, work: () => Promise<unknown>): Promise<unknown> {
    const task: Promise<unknown> = work()
      .catch((err: unknown) => this.log.error({ err }, `${name} failed`))
      .finally(() => this.running.delete(task));
    this.running.add(task);
    return task;
  }

  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
