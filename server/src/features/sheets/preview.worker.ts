import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@crew/core/refusal';
import type { Preview } from '@crew/core/sheets/schemas';
import { previewFile, type PreviewJob } from './preview';

export type PreviewReply = { preview: Preview } | { status: number; message: string };

async function reply(): Promise<PreviewReply> {
  try {
    return { preview: await previewFile(workerData as PreviewJob) };
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, message: error.message };
    throw error;
  }
}

parentPort?.postMessage(await reply());
