#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { serve } from './commands/serve';
import { readSettings } from './settings';

const webRoot = fileURLToPath(new URL('../../client/dist', import.meta.url));

async function run(): Promise<void> {
  parseArgs({ options: { demo: { type: 'boolean' } }, allowPositionals: true });
  await serve(readSettings(process.env), webRoot);
}

run().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
