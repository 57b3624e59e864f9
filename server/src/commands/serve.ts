import { startServer, type RunningServer, type ServerOptions } from '../server';
import { isLoopbackOnly } from '../settings';

export async function serve(options: ServerOptions): Promise<RunningServer> {
  const { settings } = options;
  const server = await startServer(options).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is already in use. Set PORT to another`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());

  console.log(`Crew Manager is ready at ${server.url}`);
  if (isLoopbackOnly(settings)) {
    console.log('Only this machine can reach it. To let phones in, set HOST=0.0.0.0 and PUBLIC_URL.');
  }
  if (!server.context.mailer.configured) {
    console.log(`SMTP_URL is not set, so sign-in codes are written to ${server.context.folder.unsentMail}`);
  }
  return server;
}
