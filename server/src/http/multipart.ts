import { invalid, type Refusal } from '@crew/core/refusal';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export const cutShort = (): Refusal => invalid('The upload was cut short. Try again');

/** A browser reads no answer until it has sent everything, so the rest of a refused file is taken and dropped. */
export function discardRefusedFiles(api: FastifyInstance): void {
  api.addHook('onError', ({ raw }, _reply, _error, done) => {
    raw.unpipe().resume();
    done();
  });
}

/** The request's one file, as a stream that stops at `limitBytes` and is then marked `truncated`. */
export async function openFilePart(request: FastifyRequest, limitBytes: number): Promise<MultipartFile> {
  // Whatever the parser throws here is about the request's form.
  const part = await request.file({ limits: { fileSize: limitBytes } }).catch(() => undefined);
  if (!part) throw invalid('Send the file as multipart form data, in the field "file"');
  return part;
}
