import { Refusal } from '@crew/core/refusal';
import type { Preview } from '@crew/core/schedule-files/schemas';
import { previewFile, type PreviewJob } from './preview';

export type PreviewReply = { preview: Preview } | { status: number; message: string } | { fault: Error };

async function replyTo(job: PreviewJob): Promise<PreviewReply> {
  try {
    return { preview: await previewFile(job) };
  } catch (error) {
    return error instanceof Refusal
      ? { status: error.status, message: error.message }
      : { fault: error as Error };
  }
}

// Listening keeps the process until the server has the reply and ends it, or is itself gone.
process.on('message', (job: PreviewJob) => void replyTo(job).then((reply) => process.send?.(reply)));
