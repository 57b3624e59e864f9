import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { idParams as params } from '@crew/core/fields';
import { pageOf, wholePage } from '@crew/core/paging';
import { checkedTimesSchema, zoneCheckAnswer, zoneCheckSchema } from '@crew/core/shows/zone-checks';
import { ZONE_RULES_HEADER } from '@crew/core/time/zone-rules';
import { zoneRules } from '@crew/core/time/zones';
import type { Context } from '../../context';
import { anyone, managersOnly as config, type Api } from '../../http/api';
import { lockShow, writeAs } from '../shows/lock';
import { answerZoneCheck, listZoneChecks } from './checks';

export function zoneRoutes(api: Api, context: Context): void {
  const { db } = context.store;

  // On every answer, so that a device never reads a time by other rules than it was worked out with.
  api.addHook('onSend', (_request, reply, payload, done) => {
    void reply.header(ZONE_RULES_HEADER, zoneRules().version);
    done(null, payload);
  });

  let rules: { plain: string; gzipped: Buffer } | undefined;
  api.get('/zone-rules', { config: anyone }, async ({ headers }, reply) => {
    if (!rules) {
      const { packed } = await db.selectFrom('zoneRules').select('packed').executeTakeFirstOrThrow();
      rules = { plain: packed, gzipped: await promisify(gzip)(packed, { level: 9 }) };
    }
    void reply.type('application/json').header('vary', 'accept-encoding');
    if (!headers['accept-encoding']?.includes('gzip')) return rules.plain;
    return reply.header('content-encoding', 'gzip').send(rules.gzipped);
  });

  api.get(
    '/zone-checks',
    { config, schema: { response: { 200: pageOf(zoneCheckSchema) } } },
    async ({ actor }) => wholePage(await listZoneChecks(db, actor.orgId, context.now())),
  );

  api.post(
    '/shows/:id/zone-check',
    { config, schema: { params, body: zoneCheckAnswer, response: { 200: checkedTimesSchema } } },
    ({ actor, params, body }) =>
      writeAs(context, actor, async (work) => answerZoneCheck(await lockShow(work, params.id), body.move)),
  );
}
