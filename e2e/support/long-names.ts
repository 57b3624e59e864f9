import { DEMO_PASSWORD, emailOf, PEOPLE } from '../../server/src/demo/sample';
import { seedDemo } from '../../server/src/demo/seed';
import { Person } from '../../server/test/support/person';
import { pdfOf, photo } from './files';
import { say } from './talkback';

/** 4:33 PM in Chicago, during the sample's Soundcheck. */
export const SAMPLE_NOW = '2027-03-12T22:33:00Z';

const UNBROKEN = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
export const long = (name: string) => `${name} of ${UNBROKEN} and the Isles`;

async function seedSample(server) {
  const clock = {
    set minutesAgo(minutes: number) {
      server.clock.set(new Date(Date.parse(SAMPLE_NOW) - minutes * 60_000).toISOString());
    },
  };
  await seedDemo(server.url, clock, new Date(SAMPLE_NOW));
  server.clock.set(SAMPLE_NOW);
}

async function signIn(server, name: string) {
  const credentials = { email: emailOf(PEOPLE.find((one) => one.name === name)), password: DEMO_PASSWORD };
  const person = new Person(server, (await new Person(server).post('/auth/sign-in', credentials)).token);
  await person.patch('/me', { displayName: long(name) });
  return person;
}

/** The sample tour, with a word wider than a phone in every kind of name. */
export async function sampleWithLongNames(server) {
  await seedSample(server);
  const pm = await signIn(server, 'Pat Morgan');
  const crew = await signIn(server, 'Sam Reyes');
  const rigger = await signIn(server, 'Ines Duarte');
  const [today] = (await pm.get('/shows?when=upcoming')).items;
  const show = `/shows/${today.id}`;

  /** Every other record, so that short names stand beside long ones. */
  async function lengthen(list: string, records: string, ...fields: string[]) {
    const { items } = await pm.get(list);
    for (const { id, version, ...record } of items.filter((_, index) => index % 2 === 0)) {
      const longer = fields.map((field) => [field, long(record[field] ?? 'Stage')]);
      await pm.patch(`${records}/${id}`, { ...Object.fromEntries(longer), version });
    }
  }
  await lengthen('/members', '/members', 'department');
  await lengthen('/venues', '/venues', 'name', 'city', 'addressText');
  await lengthen('/tours', '/tours', 'name');
  await lengthen('/tour-days', '/tour-days', 'city', 'title', 'note');
  await lengthen(`${show}/schedule-items`, '/schedule-items', 'label', 'stage', 'note');
  await lengthen(`${show}/assignments`, '/assignments', 'role');
  const [plot] = (await pm.get(`${show}/plots`)).items;
  const box = { type: 'di', label: UNBROKEN.slice(0, 40), x: 0.3, y: 0.5 };
  await pm.patch(`/plots/${plot.id}`, { ...plot, title: long(plot.title), items: [...plot.items, box] });

  const bus = await pm.post(`${show}/schedule-items`, {
    label: 'Bus call',
    stage: 'Dock',
    startsAt: '2027-03-13T08:15:00Z',
  });
  await pm.post('/templates', { name: long('Arena day'), showId: today.id });
  await pm.upload(`${show}/files`, 'Dock door.png', (await photo()).buffer, 'image/png');
  await pm.upload(`${show}/files`, 'Rider.pdf', pdfOf(['Rider', 'Catering']), 'application/pdf');
  const { body: design } = await rigger.upload(`${show}/files`, `${long('Main hang')} v12.dbpr`, 'rigging');
  const sent = await say(rigger, today, `https://example.com/${UNBROKEN}`, {
    kind: 'file',
    fileId: design.id,
  });
  const reply = await say(crew, today, long('Meet at the dock'), { replyToId: sent.id });
  await pm.put(`/messages/${reply.id}/pin`);
  await pm.patch(`/schedule-items/${bus.id}`, { startsAt: '2027-03-13T08:30:00Z', version: bus.version });
  await say(pm, today, long('Buses leave from the car park'), { kind: 'announcement' });

  const memberIds = (await pm.get('/me/contacts')).items.map(({ memberId }) => memberId).slice(1);
  const group = await pm.post('/threads', { title: long('Bus two'), memberIds });
  await say(crew, { threadId: group.id }, 'Leaving at two');

  const pass = await pm.post(`${show}/day-passes`);
  await pm.post(`${show}/headcounts`, {
    role: long('Hand').slice(0, 60),
    wanted: 8,
    itemId: null,
    minutesBefore: 0,
  });
  await pm.post(`${show}/headcounts`, { role: 'Rigger', wanted: 2, itemId: null, minutesBefore: 0 });
  const hand = await new Person(server).post('/day-passes/accept', { code: pass.code, displayName: 'Max' });
  await pm.post('/listed-members', { displayName: 'Dee Driver' });

  const day = (await pm.get('/tour-days')).items.find(({ kind }) => kind === 'work');
  return {
    pm,
    crew,
    hand,
    pass,
    ids: {
      show: today.id,
      day: day.id,
      venue: today.venueId,
      tour: today.tourId,
      plot: plot.id,
      group: group.id,
      tourThread: (await pm.get(`/tours/${today.tourId}`)).threadId,
    },
  };
}
