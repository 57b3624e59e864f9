import { Refusal } from '@crew/core/refusal';
import { previewCrewList, previewRouting } from './lists';
import { previewFile, tablesOfFile } from './preview';
import { writeWorkbook } from './workbook-writer';

/** Work on a file that is too long for the server's own process. Each takes the job that the server sends. */
const READERS = {
  schedule: previewFile,
  tables: tablesOfFile,
  routing: previewRouting,
  crewList: previewCrewList,
  workbook: writeWorkbook,
};

export type ReaderName = keyof typeof READERS;
export type JobOf<Name extends ReaderName> = Parameters<(typeof READERS)[Name]>[0];
export type ResultOf<Name extends ReaderName> = Awaited<ReturnType<(typeof READERS)[Name]>>;

export interface WorkerTask {
  reader: ReaderName;
  job: unknown;
}
export type WorkerReply = { result: unknown } | { status: number; message: string } | { fault: Error };

async function replyTo({ reader, job }: WorkerTask): Promise<WorkerReply> {
  try {
    return { result: await READERS[reader](job as never) };
  } catch (error) {
    return error instanceof Refusal
      ? { status: error.status, message: error.message }
      : { fault: error as Error };
  }
}

// Listening keeps the process until the server has the reply and ends it, or is itself gone.
process.on('message', (task: WorkerTask) => void replyTo(task).then((reply) => process.send?.(reply)));
