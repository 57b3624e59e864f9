import { invalid, type Refusal } from '@crew/core/refusal';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';

export const cutShort = (): Refusal => invalid('The upload was cut short. Try again');

/** A browser reads no answer until it has sent everything, so the rest of a refused file is taken and dropped. */
export function discardRefusedFiles(api: FastifyInstance): void {
  api.addHook('onError', ({ raw }, _reply, _error, done) => {
    raw.unpipe().resume();
    done();
  });
}

/** The request's one file, as a stream that stops at `limitBytes` and is then marked `truncated`. */
export async function openFilePart(
  request: FastifyRequest,
  limitBytes: number,
  limits: { fieldSize?: number } = {},
): Promise<MultipartFile> {
  // Whatever the parser throws here is about the request's form.
  const part = await request.file({ limits: { ...limits, fileSize: limitBytes } }).catch(() => undefined);
  if (!part) throw invalid('Send the file as multipart form data, in the field "file"');
  return part;
}

/** A field of JSON that came with the file, or undefined without one. */
export function jsonField<Value>(
  { fields }: MultipartFile,
  name: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const field = fields[name];
  if (!field) return undefined;
  try {
    const { value } = field as { value: unknown };
    return schema.parse(typeof value === 'string' ? JSON.parse(value) : value);
  } catch {
    throw invalid(`The field "${name}" is not in the form that this call takes`);
  }
}
