import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { Tokens } from './access/tokens';
import type { Context } from './context';
import { prepareDataFolder } from './data-folder';
import { drawOnReserve } from './disk';
import { MailSender } from './features/notifications/mail-sender';
import { talkbackEvents } from './features/talkback/events';
import { adoptZoneRules } from './features/zones/adopt';
import { buildApp } from './http/app';
import { Jobs } from './jobs';
import { createMailer } from './mail/mailer';
import { MailProblems } from './mail/problems';
import { RateLimiter } from './rate-limiter';
import { ChangeLog } from './realtime/change-log';
import { Presence, PRESENCE_SHARE_SECONDS } from './realtime/presence';
import { Sockets } from './realtime/sockets';
import type { Settings } from './settings';
import { openStore } from './store/open';
import type { StoreOptions } from './store/store';

const SHUTDOWN_GRACE_MS = 5_000;
/** How soon a process that lost its database gives out cursors again. */
const LANDMARK_SECONDS = 5;

export interface ServerOptions extends Partial<StoreOptions> {
  settings: Settings;
  webRoot: string;
}

export interface RunningServer {
  port: number;
  url: string;
  context: Context;
  /** Lets calls under way finish, for a few seconds at most. */
  close: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, webRoot, onQuery, now = (): Date => new Date() } = options;
  const folder = prepareDataFolder(settings.dataDir);
  await drawOnReserve(folder);
  const store = await openStore(
    { databaseUrl: settings.databaseUrl, sqlitePath: folder.database },
    { now, onQuery },
  );
  const mailProblems = new MailProblems(store);
  const mailer = createMailer(settings, folder.unsentMail, mailProblems);
  const limiter = new RateLimiter(settings.rateLimits);
  const tokens = new Tokens(folder.signingKey);
  const context: Context = {
    settings,
    folder,
    now,
    store,
    tokens,
    mailer,
    mailSender: new MailSender({ store, limiter, mailer, settings, tokens, now }, mailProblems),
    limiter,
    presence: new Presence(),
    changeLog: new ChangeLog(),
    jobs: new Jobs(),
  };
  if (store.kind === 'postgres') {
    context.jobs.every(PRESENCE_SHARE_SECONDS, () => context.presence.share(store.db, now()));
  }
  if (mailer.configured) context.mailSender.start();
  const app = await buildApp(context, webRoot);
  const sockets = new Sockets(app.server, context, talkbackEvents(context));

  async function close(): Promise<void> {
    // A device that reconnects at once must not keep the server open.
    app.server.removeAllListeners('upgrade');
    const socketsClosed = Promise.race([sockets.close(), sleep(SHUTDOWN_GRACE_MS, null, { ref: false })]);
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await socketsClosed;
    await Promise.all([context.jobs.stop(), context.mailSender.stop()]);
    await store.close();
  }

  try {
    await adoptZoneRules(store);
    await store.listen(sockets);
    await context.changeLog.ensureLandmark(store);
    context.jobs.every(LANDMARK_SECONDS, () => context.changeLog.ensureLandmark(store));
    await app.listen({ port: settings.port, host: settings.host, backlog: 4_096 });
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  return { port, url: `http://${host}:${port}`, context, close };
}
