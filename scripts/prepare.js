// npm runs "prepare" to pack the project and to install it from a git URL, and both need the build.
// It also runs it after installing the checkout's own dependencies, which does not.
import { relative } from 'node:path';
import { npm, root } from './lib/run.js';

const startedInCheckout = !relative(root, process.env.INIT_CWD ?? root).startsWith('..');
const packing = ['pack', 'publish'].includes(process.env.npm_command ?? '');

if (packing || !startedInCheckout) await npm(['run', 'build']);
