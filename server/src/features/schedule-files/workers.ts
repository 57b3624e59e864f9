import { fork } from 'node:child_process';
import { Refusal } from '@crew/core/refusal';
import pLimit, { type LimitFunction } from 'p-limit';
import { tooBigToRead } from './limits';
import type { JobOf, ReaderName, ResultOf, WorkerReply, WorkerTask } from './preview.worker';

const PROCESSES = 2;
const HELD_LIMIT = 12;
const HELD_LIMIT_PER_ORGANISATION = 4;
const TIME_LIMIT_MS = 30_000;
const MEMORY_LIMIT_MB = 512;
/** Node's code for an uncaught error. A process that runs out of memory or time ends in other ways. */
const FAILED = 1;

const inTurn = pLimit(PROCESSES);
const turnsByOrganisation = new Map<string, LimitFunction>();

/** A thread would not do: one large allocation past its limit aborts the process that it is in. */
function runWorker(task: WorkerTask): Promise<WorkerReply> {
  return new Promise((resolve, reject) => {
    const worker = fork(new URL('preview.worker.js', import.meta.url), {
      execArgv: [`--max-old-space-size=${MEMORY_LIMIT_MB}`],
      env: {},
      stdio: 'ignore',
      serialization: 'advanced',
      timeout: TIME_LIMIT_MS,
      killSignal: 'SIGKILL',
    });
    let reply: WorkerReply | undefined;
    worker.on('error', reject);
    worker.once('message', (message) => {
      reply = message as WorkerReply;
      worker.kill('SIGKILL');
    });
    worker.once('close', (code) => {
      if (reply) resolve(reply);
      else reject(code === FAILED ? new Error('The reader of schedule files did not start') : tooBigToRead());
    });
    // A reader that is gone before it has the file is reported when it closes.
    if (worker.connected) worker.send(task, () => undefined);
  });
}

const heldBy = (turns: LimitFunction): number => turns.activeCount + turns.pendingCount;

/** Reads a file in a process of its own. An organisation has one at a time, so it cannot keep the others waiting. */
export async function runInWorker<Name extends ReaderName>(
  orgId: string,
  reader: Name,
  job: JobOf<Name>,
): Promise<ResultOf<Name>> {
  for (const [id, turns] of turnsByOrganisation) if (heldBy(turns) === 0) turnsByOrganisation.delete(id);
  const ownTurn = turnsByOrganisation.get(orgId) ?? pLimit(1);
  const held = [...turnsByOrganisation.values()].reduce((sum, turns) => sum + heldBy(turns), 0);
  if (held >= HELD_LIMIT || heldBy(ownTurn) >= HELD_LIMIT_PER_ORGANISATION) {
    throw new Refusal(429, 'Many files are being read. Try again in a moment');
  }
  turnsByOrganisation.set(orgId, ownTurn);
  const reply = await ownTurn(() => inTurn(runWorker, { reader, job }));
  if ('result' in reply) return reply.result as ResultOf<Name>;
  throw 'fault' in reply ? reply.fault : new Refusal(reply.status, reply.message);
}
