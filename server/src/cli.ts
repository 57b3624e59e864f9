#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import manifest from '../package.json' with { type: 'json' };
import { backUp } from './commands/backup';
import { serveDemo } from './commands/demo';
import { moveToPostgres } from './commands/move-to-postgres';
import { restore } from './commands/restore';
import { serve } from './commands/serve';
import { readSettings } from './settings';

const USAGE = `crew-manager                   serve the app and its API
crew-manager --demo            the same, on a separate sample organisation
crew-manager backup FILE       copy the database, files and key to FILE
crew-manager restore FILE      check a backup and put it into an empty installation
crew-manager move-to-postgres  copy the embedded database to DATABASE_URL
crew-manager --version         print the version`;

const webRoot = fileURLToPath(new URL('../../client/dist', import.meta.url));

async function run(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    options: {
      demo: { type: 'boolean' },
      version: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
    allowPositionals: true,
  });
  if (values.help) return console.log(USAGE);
  if (values.version) return console.log(manifest.version);
  const settings = readSettings(process.env);
  const [command, file, surplus] = positionals;
  if (!command) return (values.demo ? serveDemo : serve)({ settings, webRoot });
  // Ignoring either would act on other data, or another file, than was meant.
  if (values.demo || surplus) throw new Error(USAGE);
  if (command === 'backup' && file) return backUp(settings, file);
  if (command === 'restore' && file) return restore(settings, file);
  if (command === 'move-to-postgres' && !file) return moveToPostgres(settings);
  throw new Error(USAGE);
}

// Whatever the server writes is for the operator alone.
process.umask(0o077);

run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
