import { guestLinkRoutes, guestRoutes } from '@crew/core/guests/routes';
import type { GuestPageQuery, GuestVersion } from '@crew/core/guests/schemas';
import { wholePage } from '@crew/core/paging';
import { notFound } from '@crew/core/refusal';
import { datedCaption, nameOfDay } from '@crew/core/shows/names';
import type { Home } from '@crew/core/tours/homes';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { checkedWrite } from '../../access/checked-write';
import type { Context } from '../../context';
import { serve, type Api } from '../../http/api';
import { originFor } from '../../http/origin';
import { sendPage } from '../../http/page';
import { feedOf } from '../calendar-feed/events';
import { CALENDAR_TYPE, calendarStream } from '../calendar-feed/text';
import { sendContent } from '../files/downloads';
import { sendPdf } from '../plots/pdf';
import { PAGE_POLICY } from './page-script';
import { admitGuest, noteOpened, VERSION_CHECKS, type Guest } from './guest';
import { changeLink, createLink, listLinks, revokeLink, type LinkManager } from './links';
import { guestPage } from './page';
import { drawPlot } from './plot-drawing';
import { readPlacedDays, readSchedules, readTourName, requireFile, requirePlot } from './reads';
import { readView } from './view';

/** However many pages are open on a link, they cost one reading in this time. */
const VERSION_KEPT_MS = 1_000;

const ofDay = ({ id }: { id: string }): Home => ({ showId: id, tourId: null });
const ofTour = ({ id }: { id: string }): Home => ({ showId: null, tourId: id });

function serveLinks(api: Api, { store, settings }: Context): void {
  const manager = (request: FastifyRequest): LinkManager => ({
    actor: request.actor,
    origin: originFor(request, settings),
  });

  serve(api, guestLinkRoutes, {
    'GET /shows/:id/guest-links': (request) =>
      listLinks(store.db, manager(request), ofDay(request.params)).then(wholePage),

    'GET /tours/:id/guest-links': (request) =>
      listLinks(store.db, manager(request), ofTour(request.params)).then(wholePage),

    'POST /shows/:id/guest-links': (request) =>
      checkedWrite(store, request.actor, (tx) =>
        createLink(tx, manager(request), ofDay(request.params), request.body),
      ),

    'POST /tours/:id/guest-links': (request) =>
      checkedWrite(store, request.actor, (tx) =>
        createLink(tx, manager(request), ofTour(request.params), request.body),
      ),

    'PUT /guest-links/:id': (request) =>
      checkedWrite(store, request.actor, (tx) =>
        changeLink(tx, manager(request), request.params.id, request.body),
      ),

    'DELETE /guest-links/:id': ({ actor, params }) =>
      checkedWrite(store, actor, (tx) => revokeLink(tx, actor, params.id)),
  });
}

function servePages(api: Api, context: Context): void {
  const { store, settings, now } = context;
  const { db } = store;
  const versions = new LRUCache<string, Promise<GuestVersion>>({ max: 1_000, ttl: VERSION_KEPT_MS });

  async function writePage(
    guest: Guest,
    query: GuestPageQuery,
    origin: string,
  ): Promise<ReturnType<typeof guestPage>> {
    const visit = { guest, query, origin, now: now() };
    return guestPage(await store.snapshot((db) => readView(db, guest, query.day, visit.now)), visit);
  }

  serve(api, guestRoutes, {
    'GET /guest/:secret': async (request, reply) => {
      const { params, query, method } = request;
      const guest = await admitGuest(context, params.secret, reply);
      const page = await writePage(guest, query, originFor(request, settings));
      if (method === 'GET' && !query.preview && !query.again) await noteOpened(context, guest);
      return sendPage(reply.header('content-security-policy', PAGE_POLICY), page);
    },

    'GET /guest/:secret/version': async (request, reply) => {
      const guest = await admitGuest(context, request.params.secret, reply, VERSION_CHECKS);
      const origin = originFor(request, settings);
      const key = JSON.stringify([guest.id, request.query, origin]);
      const kept = versions.get(key);
      if (kept) return kept;
      const reading = writePage(guest, request.query, origin).then(({ version, checked }) => ({
        version,
        checked,
      }));
      versions.set(key, reading);
      return reading;
    },

    'GET /guest/:secret/schedule.ics': async ({ params }, reply) => {
      const guest = await admitGuest(context, params.secret, reply);
      if (!guest.sections.includes('schedule')) throw notFound('calendar');
      const days = await readPlacedDays(db, guest);
      const dayName = days[0] && `${nameOfDay(days[0])}, ${datedCaption(days[0])}`;
      const name = (await readTourName(db, guest.tourId)) ?? dayName ?? '';
      const feed = feedOf(name, days, (showIds) => readSchedules(db, guest, showIds), now());
      return reply.type(CALENDAR_TYPE).send(calendarStream(feed));
    },

    'GET /guest/:secret/files/:id': async ({ params }, reply) => {
      const guest = await admitGuest(context, params.secret, reply);
      return sendContent(context, reply, await requireFile(db, guest, params.id), 'inline');
    },

    'GET /guest/:secret/plots/:id': async ({ params }, reply) => {
      const guest = await admitGuest(context, params.secret, reply);
      const drawing = drawPlot(await requirePlot(db, guest, params.id));
      return reply
        .type('image/svg+xml; charset=utf-8')
        .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'; sandbox")
        .send(drawing);
    },

    'GET /guest/:secret/plots/:id/pdf': async ({ params }, reply) => {
      const guest = await admitGuest(context, params.secret, reply);
      return sendPdf(context, reply, await requirePlot(db, guest, params.id));
    },
  });
}

export function serveGuests(api: Api, context: Context): void {
  serveLinks(api, context);
  servePages(api, context);
}
