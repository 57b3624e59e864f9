// Stands where the build puts the bundled worker. Run from source, a new process has no TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('./preview.worker.ts');
