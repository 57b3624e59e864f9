import { id, idParams } from '@crew/core/fields';
import { plainFileName } from '@crew/core/files/names';
import { calendarFeedSchema, calendarFeedStatusSchema } from '@crew/core/schedule/schemas';
import { create as contentDisposition } from 'content-disposition';
import { z } from 'zod';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { anyone, noContent, type Api } from '../../http/api';
import { endFeed, readFeedStatus, replaceSecret, requireSubscriber } from './addresses';
import { readFeed, readItemEvent } from './events';
import { calendarStream } from './text';

const CALENDAR_TYPE = 'text/calendar; charset=utf-8';
const calendarFile = {
  200: { content: { 'text/calendar': { schema: z.unknown().meta({ type: 'string' }) } } },
};

export function calendarFeedRoutes(api: Api, { store, settings, now }: Context): void {
  api.get('/calendar-feed', { schema: { response: { 200: calendarFeedStatusSchema } } }, ({ actor }) =>
    readFeedStatus(store.db, actor.memberId),
  );

  api.post('/calendar-feed', { schema: { response: { 200: calendarFeedSchema } } }, async (request) => {
    const secret = await checkedWrite(store, request.actor, (tx) =>
      replaceSecret(tx, request.actor.memberId),
    );
    // The answer goes to the caller alone, so the address they used is safe to repeat.
    const origin = settings.publicUrl ?? `${request.protocol}://${request.host}`;
    return { url: `${origin}/api/calendar-feed/${secret}/crew.ics` };
  });

  api.delete('/calendar-feed', { schema: { response: noContent } }, async ({ actor }, reply) => {
    await checkedWrite(store, actor, (tx) => endFeed(tx, actor.memberId));
    return reply.code(204).send();
  });

  api.get(
    '/calendar-feed/:secret/crew.ics',
    { config: anyone, schema: { params: z.object({ secret: id }), response: calendarFile } },
    async ({ params }, reply) => {
      const feed = await readFeed(store.db, await requireSubscriber(store.db, params.secret), now());
      return reply.type(CALENDAR_TYPE).send(calendarStream(feed));
    },
  );

  api.get(
    '/schedule-items/:id/calendar',
    { schema: { params: idParams, response: calendarFile } },
    async ({ actor, params }, reply) => {
      const { label, event } = await store.snapshot((db) => readItemEvent(db, actor, params.id, now()));
      const fileName = `${plainFileName(label).replace(/[/\\]/g, '-')}.ics`;
      return reply
        .type(CALENDAR_TYPE)
        .header('content-disposition', contentDisposition(fileName))
        .send(calendarStream({ events: [[event]] }));
    },
  );
}
