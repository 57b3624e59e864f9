import { startServer, type RunningServer } from '../server';
import { isLoopbackOnly, type Settings } from '../settings';

export async function serve(settings: Settings, webRoot: string): Promise<RunningServer> {
  const server = await startServer({ settings, webRoot }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is already in use. Set PORT to another`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());

  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  console.log(`Crew Manager is ready at http://${host}:${server.port}`);
  if (isLoopbackOnly(settings)) {
    console.log('Only this machine can reach it. To let phones in, set HOST=0.0.0.0 and PUBLIC_URL.');
  }
  if (!server.context.mailer.configured) {
    console.log(`SMTP_URL is not set, so sign-in codes are written to ${server.context.folder.unsentMail}`);
  }
  return server;
}
