import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** For an answer that goes to the caller alone, to whom the address that they used is safe to repeat. */
export function originFor(request: Pick<FastifyRequest, 'protocol' | 'host'>, settings: Settings): string {
  return settings.publicUrl ?? `${request.protocol}://${request.host}`;
}
