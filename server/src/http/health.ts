import { healthRoutes } from '@crew/core/health';
import { Refusal } from '@crew/core/refusal';
import { sql } from 'kysely';
import type { Context } from '../context';
import { drawOnReserve, fillReserve, readDiskRoom } from '../disk';
import { logFault } from '../faults';
import { serve, type Api } from './api';

const RESERVE_CHECK_SECONDS = 60;
const SIGNING_IN = /^\/api\/auth\/(code|sign-in|renew|sign-out)$/;

export function healthRoute(api: Api, { store, folder }: Context): void {
  serve(api, healthRoutes, {
    'GET /health': async () => {
      await sql`select 1`.execute(store.db);
      const [data, files] = await Promise.all([readDiskRoom(folder.root), readDiskRoom(folder.files)]);
      if (data.full)
        throw new Refusal(507, "The server's disk is full. Delete some files, or free space on it");
      const warning = files.uploadBytes > 0 ? undefined : 'The disk is nearly full, so uploads are refused';
      return { ready: true, warning };
    },
  });
}

/** On a full disk, people can still sign in and delete things. */
export function keepDiskReserve(api: Api, { folder, jobs }: Context): void {
  jobs.every(RESERVE_CHECK_SECONDS, () => fillReserve(folder));
  api.addHook('onReady', () => fillReserve(folder).catch(logFault));
  api.addHook('preHandler', (request, _reply, done) => {
    if (request.method !== 'DELETE' && !SIGNING_IN.test(request.routeOptions.url ?? '')) return done();
    void drawOnReserve(folder).catch(logFault).finally(done);
  });
}
