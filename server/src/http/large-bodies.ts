import { finished, Transform } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { EventLimiter, type EventLimit } from '../realtime/event-limits';

/** More than the longest message takes, and the most that someone who is not a member may send. */
export const SMALL_BODY_BYTES = 64 * 1024;
export const JSON_LIMIT_BYTES = 1024 * 1024;

export const LARGE_BODIES: EventLimit = {
  rate: { count: 30, seconds: 60, message: 'You are sending a lot of large requests. Wait a minute' },
  backlog: 10,
};

/** A body waits in memory until it is whole and is then parsed on talkback's thread, so large ones are counted. */
export function limitLargeBodies(api: FastifyInstance, context: Context): void {
  const limiter = new EventLimiter(context.limiter);

  api.addHook('preParsing', ({ headers, actor, routeOptions }, reply, body, done) => {
    const mayBeLarge = headers['transfer-encoding'] || Number(headers['content-length']) > SMALL_BODY_BYTES;
    const isFile = /^multipart\/form-data/i.test(headers['content-type'] ?? '');
    if (!mayBeLarge || isFile || routeOptions.bodyLimit <= SMALL_BODY_BYTES) return done();

    let bytes = 0;
    const counted = new Transform({
      transform(chunk: Buffer, _encoding, pass): void {
        const wasSmall = bytes <= SMALL_BODY_BYTES;
        bytes += chunk.length;
        if (!wasSmall || bytes <= SMALL_BODY_BYTES) return pass(null, chunk);
        finished(reply.raw, () => limiter.release(actor.memberId));
        limiter.take(LARGE_BODIES, actor.memberId).then(() => pass(null, chunk), pass);
      },
    });
    // Fastify hears the error while it reads. It does not read a body that it has refused for its stated size.
    done(
      null,
      body.pipe(counted).on('error', () => undefined),
    );
  });
}
