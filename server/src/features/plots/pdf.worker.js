// Stands where the build puts the bundled worker. Run from source, a new thread has no TypeScript loader, and the
// fonts are in their package.
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { env } from 'node:process';
import { register } from 'tsx/esm/api';

env.FONT_FOLDER = dirname(createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'));
register();
await import('./pdf.worker.ts');
