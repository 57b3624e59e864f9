import { Refusal } from '@crew/core/refusal';

/** Work on a file that is too long for the server's own process. Each takes the job that the server sends. */
const READERS = {
  schedule: async () => (await import('./preview')).previewFile,
  tables: async () => (await import('./preview')).tablesOfFile,
  routing: async () => (await import('./lists')).previewRouting,
  crewList: async () => (await import('./lists')).previewCrewList,
  workbook: async () => (await import('./workbook-writer')).writeWorkbook,
};

export type ReaderName = keyof typeof READERS;
type Reader<Name extends ReaderName> = Awaited<ReturnType<(typeof READERS)[Name]>>;
export type JobOf<Name extends ReaderName> = Parameters<Reader<Name>>[0];
export type ResultOf<Name extends ReaderName> = Awaited<ReturnType<Reader<Name>>>;

export interface WorkerTask {
  reader: ReaderName;
  job: unknown;
}
export type WorkerReply = { result: unknown } | { status: number; message: string } | { fault: Error };

async function replyTo({ reader, job }: WorkerTask): Promise<WorkerReply> {
  try {
    const read = await READERS[reader]();
    return { result: await read(job as never) };
  } catch (error) {
    return error instanceof Refusal
      ? { status: error.status, message: error.message }
      : { fault: error as Error };
  }
}

// Listening keeps the process until the server has the reply and ends it, or is itself gone.
process.on('message', (task: WorkerTask) => void replyTo(task).then((reply) => process.send?.(reply)));
