import { plainFileName } from '@crew/core/files/names';
import { calendarFeedRoutes } from '@crew/core/schedule/calendar-routes';
import { create as contentDisposition } from 'content-disposition';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { originFor } from '../../http/origin';
import { endFeed, readFeedStatus, replaceSecret, requireSubscriber } from './addresses';
import { readFeed, readItemEvent } from './events';
import { CALENDAR_TYPE, calendarStream } from './text';

export function serveCalendarFeed(api: Api, { store, settings, now }: Context): void {
  serve(api, calendarFeedRoutes, {
    'GET /calendar-feed': ({ actor }) => readFeedStatus(store.db, actor.memberId),

    'POST /calendar-feed': async (request) => {
      const secret = await checkedWrite(store, request.actor, (tx) =>
        replaceSecret(tx, request.actor.memberId),
      );
      return { url: `${originFor(request, settings)}/api/calendar-feed/${secret}/crew.ics` };
    },

    'DELETE /calendar-feed': ({ actor }) => checkedWrite(store, actor, (tx) => endFeed(tx, actor.memberId)),

    'GET /calendar-feed/:secret/crew.ics': async ({ params }, reply) => {
      const feed = await readFeed(store.db, await requireSubscriber(store.db, params.secret), now());
      return reply.type(CALENDAR_TYPE).send(calendarStream(feed));
    },

    'GET /schedule-items/:id/calendar': async ({ actor, params }, reply) => {
      const { label, event } = await store.snapshot((db) => readItemEvent(db, actor, params.id, now()));
      const fileName = `${plainFileName(label).replace(/[/\\]/g, '-')}.ics`;
      return reply
        .type(CALENDAR_TYPE)
        .header('content-disposition', contentDisposition(fileName))
        .send(calendarStream({ events: [[event]] }));
    },
  });
}
