import { html } from '@crew/core/html';
import { Refusal } from '@crew/core/refusal';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { notice, sendPage } from './page';

// The build names these after their contents.
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;

const SHARE_NOT_RECEIVED = notice(
  'The file was not received',
  'Crew Manager was not ready on this device. Open it once, then share the file again or choose it there.',
  html`<p><a class="button" href="/share">Open Crew Manager</a></p>`,
);

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  const overHttps = settings.publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', ...(settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [])],
        frameSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // On plain HTTP at a LAN address these only fill the console with warnings.
    strictTransportSecurity: overHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: overHttps,
    originAgentCluster: overHttps,
  });
}

/** Serves the built web app, and its page at every address that a screen may have. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  app.addHook('onSend', async (request, reply) => {
    if (reply.hasHeader('cache-control')) return;
    const forGood = reply.statusCode < 400 && NEVER_CHANGES.test(request.url);
    void reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler((request, reply) => {
    // The service worker takes shares. One gets this far when the browser has dropped the worker, or has none yet.
    if (request.method === 'POST' && request.url === '/share-target')
      return sendPage(reply.code(404), SHARE_NOT_RECEIVED);
    const isScreen =
      request.method === 'GET' && !request.url.startsWith('/api/') && !NEVER_CHANGES.test(request.url);
    if (!isScreen) throw new Refusal(404, 'There is nothing at that address');
    return reply.sendFile('index.html');
  });
}
