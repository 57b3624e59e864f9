import { randomUUID } from 'node:crypto';
import { later } from '@crew/core/time/instants';
import type { Person } from '../support/person';

export const SHOW_DATE = '2027-03-12';
export const at = (time: string) => `${SHOW_DATE}T${time}:00.000Z`;

interface Cast {
  owner: Person;
  /** Assigned to the scene's show, and the author of whatever crew can write. */
  crew: Person;
  /** A member on no show. */
  spare: Person;
}

const makers = {
  venue: (s) => s.owner.createVenue(),
  tour: (s) => s.owner.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-31' }),
  tourDay: async (s) =>
    s.owner.post(`/tours/${await s.id('tour')}/days`, { kind: 'off', date: '2027-03-14' }),
  async show(s) {
    const show = await s.owner.createShow({ venueId: await s.id('venue'), tourId: await s.id('tour') });
    if (s.byPass) s.crew = await s.owner.admit(await s.owner.post(`/shows/${show.id}/day-passes`), 'Jo Hand');
    return { ...show, assignment: await s.owner.assign(show, s.assigned) };
  },
  assignment: async (s) => (await s.get('show')).assignment,
  thread: async (s) => ({ id: (await s.get('show')).threadId }),
  group: (s) => s.owner.post('/threads', { memberIds: [s.assigned.memberId], title: 'Audio' }),
  item: async (s) =>
    s.owner.post(`/shows/${await s.id('show')}/schedule-items`, { label: 'Load In', startsAt: at('15:00') }),
  laterItem: async (s) =>
    s.owner.post(`/shows/${await s.id('show')}/schedule-items`, { label: 'Doors', startsAt: at('23:00') }),
  async shift(s) {
    const push = { clientId: randomUUID(), fromItemId: await s.id('item'), minutes: 5 };
    return { id: (await s.owner.post(`/shows/${await s.id('show')}/schedule-shifts`, push)).shiftId };
  },
  async template(s) {
    await s.get('item');
    return s.owner.post('/templates', { name: randomUUID(), showId: await s.id('show') });
  },
  message: async (s) =>
    s.crew.post(`/threads/${await s.id('thread')}/messages`, {
      clientId: randomUUID(),
      kind: 'text',
      body: 'Gaffer tape',
    }),
  announcement: async (s) =>
    s.owner.post(`/threads/${await s.id('thread')}/messages`, {
      clientId: randomUUID(),
      kind: 'announcement',
      body: 'Pyro test',
      answers: ['Ready', 'Not ready'],
    }),
  file: async (s) => (await s.crew.upload(`/shows/${await s.id('show')}/files`, 'patch.txt', 'kick')).body,
  detail: async (s) =>
    s.owner.post(`/shows/${await s.id('show')}/details`, {
      label: 'Wi-Fi',
      text: 'Backstage',
      audience: 'crew',
    }),
  plot: async (s) => s.owner.post(`/shows/${await s.id('show')}/plots`, { title: 'Band' }),
  guestLink: async (s) => s.owner.post(`/shows/${await s.id('show')}/guest-links`),
  headcount: async (s) =>
    s.owner.post(`/shows/${await s.id('show')}/headcounts`, {
      role: 'Hand',
      wanted: 8,
      itemId: null,
      minutesBefore: 0,
    }),
  dayPass: async (s) => s.owner.post(`/shows/${await s.id('show')}/day-passes`),
  listed: (s) => s.owner.post('/listed-members', { displayName: 'Dee Driver', phone: '555 0101' }),
  note: async (s) =>
    s.crew.post(`/venues/${await s.id('venue')}/notes`, { showId: await s.id('show'), body: 'Steep ramp' }),
  entry: async (s) => s.crew.post('/time-entries', await s.hours()),
  invite: (s) => s.owner.post('/members', { email: `${randomUUID()}@example.com`, role: 'crew' }),
  organisation: (s) => ({ id: s.owner.orgId }),
  spare: (s) => ({ id: s.spare.memberId }),
};
export type Kind = keyof typeof makers;

let hoursLogged = 0;

/** One show and everything that hangs from it, each made when a call first needs it. */
export class Scene {
  owner: Person;
  crew: Person;
  spare: Person;
  /** The cast's crew member, also where a pass holder stands in as `crew`. */
  assigned: Person;
  /** What each id made so far belongs to. */
  kinds = new Map<string, Kind>();
  private made = new Map<Kind, any>();

  /** With `byPass`, `crew` is someone who has joined the show with its day pass. */
  constructor(
    cast: Cast,
    public byPass = false,
  ) {
    Object.assign(this, cast, { assigned: cast.crew });
  }

  async get(kind: Kind) {
    if (!this.made.has(kind)) this.made.set(kind, await makers[kind](this));
    this.kinds.set(this.made.get(kind).id, kind);
    return this.made.get(kind);
  }

  async id(kind: Kind): Promise<string> {
    return (await this.get(kind)).id;
  }

  /** Each is on a day of its own, since one person's hours cannot overlap. */
  async hours() {
    const days = hoursLogged++;
    return {
      clientId: randomUUID(),
      showId: await this.id('show'),
      start: later(at('15:00'), { days }),
      end: later(at('20:00'), { days }),
      breakMinutes: 30,
    };
  }

  async makeEverything({ except }: { except?: Kind } = {}) {
    for (const kind of Object.keys(makers)) if (kind !== except) await this.get(kind as Kind);
    return this;
  }
}

export async function createCast(server): Promise<Cast> {
  const owner = await server.owner();
  return { owner, crew: await owner.invite('Sam Reyes'), spare: await owner.invite('Robin Vale') };
}
