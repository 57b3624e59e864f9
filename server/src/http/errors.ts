import { ANSWER_HEADER } from '@crew/core/answer-header';
import { invalid, Refusal } from '@crew/core/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { asRefusal } from '../faults';

export function refusalFor(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  // On a weak signal callers often leave before a streamed answer starts, which is nothing to log.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE')
    return new Refusal(503, 'The connection closed. Try again');
  // Fastify and its plugins mark what was the caller's mistake.
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal(413, 'That request is too large');
  if (status === 400 || status === 406 || status === 415) {
    return invalid(`The request could not be read: ${error.message}`);
  }
  return status < 500 ? new Refusal(status, error.message) : asRefusal(error);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, message, details } = refusalFor(error);
  void reply
    .code(status)
    // An address that cannot be read is refused before any hook has run.
    .header(ANSWER_HEADER, request.method)
    .type('application/json')
    .send(JSON.stringify({ message, ...details }));
}
