import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { pdfNameOf } from '@crew/core/plots/names';
import type { StagePlot } from '@crew/core/plots/schemas';
import { Refusal } from '@crew/core/refusal';
import { datedCaption, nameOfDay } from '@crew/core/shows/names';
import { formatDayWithYear } from '@crew/core/time/dates';
import { dateIn } from '@crew/core/time/zones';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { dayLabel } from '../../access/day-labels';
import type { Context } from '../../context';
import type { Db } from '../../store/store';
import type { PrintJob } from './pdf-pages';

const WAITING_LIMIT = 10;
const TIME_LIMIT_MS = 30_000;

const inTurn = pLimit(1);
/** By all that is printed, so that a link which many open costs one printing. */
const printed = new LRUCache<string, Uint8Array, PrintJob>({
  max: 50,
  ignoreFetchAbort: true,
  fetchMethod(_key, _stale, { context: job }): Promise<Uint8Array> {
    if (inTurn.pendingCount >= WAITING_LIMIT)
      throw new Refusal(429, 'Many PDFs are being made. Try again in a moment');
    return inTurn(printInWorker, job);
  },
});

/** Setting the type takes a few tenths of a second, for which talkback must not wait. */
async function printInWorker(job: PrintJob): Promise<Uint8Array> {
  const worker = new Worker(new URL('pdf.worker.js', import.meta.url), {
    workerData: job,
    env: {},
    execArgv: [],
  });
  try {
    const [bytes] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) })) as [
      Uint8Array,
    ];
    return bytes;
  } finally {
    await worker.terminate();
  }
}

/** A tour's plot is dated in the zone of the tour's first day. */
async function jobFor(db: Db, plot: StagePlot): Promise<PrintJob> {
  const day = await db
    .selectFrom('shows')
    .innerJoin('organisations', 'organisations.id', 'shows.orgId')
    .leftJoin('tours', 'tours.id', 'shows.tourId')
    .select(['shows.date', 'shows.timezone', 'tours.name as tourName', 'organisations.name as orgName'])
    .select(dayLabel)
    .where(plot.tourId ? 'shows.tourId' : 'shows.id', '=', plot.tourId ?? plot.showId)
    .orderBy('shows.date')
    .executeTakeFirstOrThrow();
  const place = plot.tourId ? [] : [nameOfDay(day), datedCaption(day)];
  return {
    plot,
    occasion: [day.tourName, ...place].filter(Boolean).join(' · '),
    contact: plot.contact || day.orgName,
    revision: `Revision ${plot.version}, ${formatDayWithYear(dateIn(plot.updatedAt, day.timezone))}`,
  };
}

export async function sendPdf(
  { store }: Context,
  reply: FastifyReply,
  plot: StagePlot,
): Promise<FastifyReply> {
  const job = await jobFor(store.db, plot);
  const key = createHash('sha256').update(JSON.stringify(job)).digest('base64');
  const bytes = await printed.forceFetch(key, { context: job });
  const name = pdfNameOf(plot);
  return reply
    .type('application/pdf')
    .header(
      'content-disposition',
      contentDisposition(name, { type: 'inline', fallback: name.replace(/[^ -~]/g, '_') }),
    )
    .header('content-security-policy', "frame-ancestors 'self'")
    .send(Buffer.from(bytes));
}
