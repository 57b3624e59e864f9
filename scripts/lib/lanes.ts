/** Does the jobs in order, at most `lanes` at a time. */
export async function inLanes<Job>(
  lanes: number,
  jobs: Job[],
  work: (job: Job) => Promise<void>,
): Promise<void> {
  const waiting = jobs.values();
  async function lane(): Promise<void> {
    for (const job of waiting) await work(job);
  }
  await Promise.all(Array.from({ length: lanes }, lane));
}
