import { existsSync } from 'node:fs';
import { removeAbandonedCopies } from '../backups/scratch';
import type { Context } from '../context';
import { dataFolderAt, markAsUsingPostgres, requireEmbedded } from '../data-folder';
import { logFault } from '../faults';
import { startServer, type RunningServer, type ServerOptions } from '../server';
import { isLoopbackOnly, type Settings } from '../settings';

function listeningProblem({ code, syscall }: NodeJS.ErrnoException, { host, port }: Settings): string | null {
  if (code === 'EADDRINUSE') return `Port ${port} is already in use. Set PORT to another`;
  if (code === 'EACCES' && syscall === 'listen')
    return `This user may not use port ${port}. Set PORT to another`;
  if (code === 'EADDRNOTAVAIL' || syscall === 'getaddrinfo') {
    return `HOST must be one of this machine's addresses, with no port, and ${host} is not`;
  }
  return null;
}

/** Trying out an empty PostgreSQL database does not abandon the embedded one. */
async function tidyDataFolder({ store, folder }: Context): Promise<void> {
  removeAbandonedCopies(folder);
  if (store.kind !== 'postgres') return;
  const anyUser = await store.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (anyUser || !existsSync(folder.database)) markAsUsingPostgres(folder);
}

export async function serve(options: ServerOptions): Promise<RunningServer> {
  const { settings } = options;
  if (!settings.databaseUrl) requireEmbedded(dataFolderAt(settings.dataDir));
  const server = await startServer(options).catch((error: NodeJS.ErrnoException) => {
    throw new Error(listeningProblem(error, settings) ?? error.message);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await tidyDataFolder(server.context).catch(logFault);

  console.log(`Crew Manager is ready at ${server.url}`);
  if (isLoopbackOnly(settings)) {
    console.log('Only this machine can reach it. To let phones in, set HOST=0.0.0.0 and PUBLIC_URL.');
  }
  if (!server.context.mailer.configured) {
    console.log(`SMTP_URL is not set, so sign-in codes are written to ${server.context.folder.unsentMail}`);
  }
  return server;
}
