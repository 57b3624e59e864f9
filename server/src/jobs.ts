import { logFault } from './faults';

/** Work that repeats in the background. Every process runs it, so it must be safe to run twice. */
export class Jobs {
  private readonly timers: NodeJS.Timeout[] = [];
  private readonly jobs: (() => Promise<void>)[] = [];
  private readonly running = new Map<() => Promise<void>, Promise<void>>();

  every(seconds: number, job: () => Promise<void>): void {
    this.jobs.push(job);
    this.timers.push(setInterval(() => void this.run(job), seconds * 1000));
  }

  /** Runs each job afresh without waiting for its timer. */
  async runAll(): Promise<void> {
    await Promise.all(this.running.values());
    await Promise.all(this.jobs.map((job) => this.run(job)));
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.all(this.running.values());
  }

  private run(job: () => Promise<void>): Promise<void> {
    const run =
      this.running.get(job) ??
      job()
        .catch(logFault)
        .finally(() => this.running.delete(job));
    this.running.set(job, run);
    return run;
  }
}
