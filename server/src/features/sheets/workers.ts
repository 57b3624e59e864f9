import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@crew/core/refusal';
import type { Preview } from '@crew/core/sheets/schemas';
import pLimit from 'p-limit';
import type { PreviewJob } from './preview';
import type { PreviewReply } from './preview.worker';

const THREADS = 2;
const WAITING_LIMIT = 10;
const TIME_LIMIT_MS = 30_000;
const MEMORY_LIMIT_MB = 512;

const inTurn = pLimit(THREADS);

async function runWorker(job: PreviewJob): Promise<PreviewReply> {
  const worker = new Worker(new URL('preview.worker.js', import.meta.url), {
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
  });
  try {
    const [reply] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) })) as [
      PreviewReply,
    ];
    return reply;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    return { status: 413, message: 'That file is too big to read. Save just the schedule as CSV' };
  } finally {
    await worker.terminate();
  }
}

/** Reads a file on a thread of its own, so that talkback never waits for a spreadsheet. */
export async function previewInWorker(job: PreviewJob): Promise<Preview> {
  if (inTurn.pendingCount >= WAITING_LIMIT)
    throw new Refusal(429, 'Many files are being read. Try again in a moment');
  const reply = await inTurn(runWorker, job);
  if ('preview' in reply) return reply.preview;
  throw new Refusal(reply.status, reply.message);
}
