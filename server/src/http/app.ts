import { ANSWER_HEADER } from '@crew/core/answer-header';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../context';
import { addFeatureRoutes } from '../features';
import { parseInput } from '../parse-input';
import { answerWithChanges } from './changes-header';
import { sendError } from './errors';
import { guardRoutes } from './guard';
import { healthRoute, keepDiskReserve } from './health';
import { limitLargeBodies, SMALL_BODY_BYTES } from './large-bodies';
import { discardRefusedFiles } from './multipart';
import { describeApi } from './openapi';
import { readsRoute, refuseUnsharedReads } from './reads';
import { addSecurityHeaders, serveWebApp } from './web-app';

/** Anything longer is compressed off talkback's thread. */
const COMPRESS_AT_ONCE_BYTES = 8 * 1024;

function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients name JSON on every call, also those with no body.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? void parseJson(request, body, done) : done(null, undefined),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
}

export async function buildApp(context: Context, webRoot: string): Promise<FastifyInstance> {
  // No request log: addresses hold invite codes, feed secrets and search words.
  const app = Fastify({
    // Members' routes raise it.
    bodyLimit: SMALL_BODY_BYTES,
    trustProxy: context.settings.trustedProxies ?? false,
    frameworkErrors: sendError,
    connectionTimeout: 90_000,
    routerOptions: { maxParamLength: 1_000 },
  });
  app.addHook('onRequest', async (request, reply) => void reply.header(ANSWER_HEADER, request.method));
  refuseUnsharedReads(app);
  readJsonBodies(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  await addSecurityHeaders(app, context.settings);
  await app.register(multipart, { preservePath: true, limits: { files: 1, fields: 10, fieldSize: 4_096 } });
  await serveWebApp(app, webRoot);
  // After the web app, whose files were compressed when it was built.
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    syncThreshold: COMPRESS_AT_ONCE_BYTES,
  });
  await describeApi(app);

  await app.register(
    (api, _options, done) => {
      guardRoutes(api, context);
      limitLargeBodies(api, context);
      answerWithChanges(api);
      discardRefusedFiles(api);
      keepDiskReserve(api, context);
      healthRoute(api, context);
      readsRoute(api, context);
      addFeatureRoutes(api, context);
      done();
    },
    { prefix: '/api' },
  );
  return app;
}
