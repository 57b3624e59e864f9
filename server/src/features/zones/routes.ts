import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { wholePage } from '@crew/core/paging';
import { zoneRoutes } from '@crew/core/time/routes';
import { ZONE_RULES_HEADER } from '@crew/core/time/zone-rules';
import { zoneRules } from '@crew/core/time/zones';
import { writeAs } from '../../access/checked-write';
import { lockShow } from '../../access/show-locks';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { answerZoneCheck, listZoneChecks } from './checks';

export function serveZones(api: Api, context: Context): void {
  const { db } = context.store;

  // On every answer, so that a device never reads a time by other rules than it was worked out with.
  api.addHook('onSend', (_request, reply, payload, done) => {
    void reply.header(ZONE_RULES_HEADER, zoneRules().version);
    done(null, payload);
  });

  // Every first visit waits for these, so they are compressed once, and harder than other answers.
  let rules: { plain: string; gzipped: Buffer } | undefined;

  serve(api, zoneRoutes, {
    'GET /zone-rules': async ({ headers }, reply) => {
      if (!rules) {
        const { packed } = await db.selectFrom('zoneRules').select('packed').executeTakeFirstOrThrow();
        rules = { plain: packed, gzipped: await promisify(gzip)(packed, { level: 9 }) };
      }
      void reply.type('application/json').header('vary', 'accept-encoding');
      if (!headers['accept-encoding']?.includes('gzip')) return reply.send(rules.plain);
      return reply.header('content-encoding', 'gzip').send(rules.gzipped);
    },

    'GET /zone-checks': async ({ actor }) => wholePage(await listZoneChecks(db, actor.orgId, context.now())),

    'POST /shows/:id/zone-check': ({ actor, params, body }) =>
      writeAs(context, actor, async (write) => answerZoneCheck(await lockShow(write, params.id), body.move)),
  });
}
