import { randomUUID } from 'node:crypto';
import { Person } from '../../server/test/support/person';

const ITEMS = { 'Load In': '15:00', Soundcheck: '21:00', Doors: '23:00' };

async function join(owner, name: string, role: string, department?: string) {
  const person = await Person.signUp(owner.server, name, `${name.split(' ')[0].toLowerCase()}@example.com`);
  return person.accept((await owner.post('/members', { email: person.email, role, department })).inviteCode);
}

async function addSchedule(pm, show) {
  const items = [];
  for (const [label, time] of Object.entries(ITEMS)) {
    const fields = label === 'Soundcheck' && {
      endsAt: `${show.date}T22:00:00Z`,
      note: 'Drums first',
      tbc: true,
    };
    const item = { label, startsAt: `${show.date}T${time}:00Z`, clientId: randomUUID(), ...fields };
    items.push(await pm.post(`/shows/${show.id}/schedule-items`, item));
  }
  return items;
}

async function talk({ pat, sam, ana }, show) {
  const say = (person, body, fields = {}) =>
    person.post(`/threads/${show.threadId}/messages`, {
      clientId: randomUUID(),
      kind: 'text',
      body,
      ...fields,
    });
  const question = await say(ana, '@Sam Okafor who has the gaffer tape and the SM58?');
  await say(sam, 'Café side, by the 舞台 door', { replyToId: question.id });
  await say(ana, 'On my way', { kind: 'quick' });
  await ana.delete(`/messages/${(await say(ana, 'Wrong thread')).id}`);
  const { body: rider } = await pat.upload(
    `/shows/${show.id}/files`,
    'Rider.txt',
    '1 Kick\n2 Snare\n',
    'text/plain',
  );
  await say(pat, 'The new rider', { kind: 'file', fileId: rider.id });
  const pyro = await say(pat, 'Pyro test at 5:00', { kind: 'announcement' });
  await pat.put(`/messages/${pyro.id}/pin`);
  await ana.put(`/messages/${pyro.id}/confirmation`);
  await pat.post(`/messages/${pyro.id}/nudges`);
  await ana.put(`/threads/${show.threadId}/mute`);
}

async function logHours({ pat, sam, ana, lee }, show) {
  const log = (person) =>
    person.post('/time-entries', {
      clientId: randomUUID(),
      showId: show.id,
      start: `${show.date}T14:00:00Z`,
      end: `${show.date}T23:15:00Z`,
      breakMinutes: 30,
      note: 'Long push',
    });
  await log(sam);
  await pat.post(`/time-entries/${(await log(lee)).id}/review`, { status: 'approved' });
  await pat.post(`/time-entries/${(await log(ana)).id}/review`, {
    status: 'rejected',
    reason: 'Break was 60',
  });
}

/** A tour with one of everything that 0.1.0 stores, made through its API on Fri Mar 12 2027. */
export async function fillWithTour(server) {
  const pat = await (await Person.signUp(server, 'Pat Morgan', 'pat@example.com')).createOrganisation();
  const sam = await join(pat, 'Sam Okafor', 'crew', 'Audio');
  const ana = await join(pat, 'Ana Núñez', 'crew', 'Lighting');
  const lee = await join(pat, 'Lee Park', 'pm');
  await sam.patch('/me', { phone: '+1 312 555 0142', mailWhenAway: false });

  const tour = await pat.post('/tours', { name: 'Spring', startDate: '2027-03-10', endDate: '2027-03-20' });
  const showOn = (date, venue) => pat.createShow({ date, tourId: tour.id }, venue);
  const past = await showOn('2027-03-11', { name: 'The Granary', city: 'Milwaukee' });
  const today = await showOn('2027-03-12', { capacity: 1200, loadingInfo: 'Dock B', contacts: 'Jo, house' });
  const coming = await showOn('2027-03-15', {
    name: 'Foundry',
    city: 'Detroit',
    timezone: 'America/Detroit',
  });
  await pat.post(`/tours/${tour.id}/days`, {
    kind: 'travel',
    date: '2027-03-13',
    city: 'Detroit',
    note: 'Bus at 9',
  });
  await pat.post(`/tours/${tour.id}/days`, { kind: 'off', date: '2027-03-14' });
  const cancelled = await pat.createShow({ date: '2027-04-02', venueId: past.venueId });
  await pat.patch(`/shows/${cancelled.id}`, { status: 'cancelled' });

  await addSchedule(pat, past);
  const [loadIn, soundcheck] = await addSchedule(pat, today);
  const template = await pat.post('/templates', {
    name: 'Club day',
    showId: today.id,
    clientId: randomUUID(),
  });
  await pat.post(`/templates/${template.id}/uses`, { showIds: [coming.id] });
  const crew = [{ memberId: sam.memberId, role: 'Monitors' }];
  await pat.post(`/tours/${tour.id}/assignments`, { crew, minutesBefore: 30 });
  for (const show of [past, today]) await pat.assign(show, ana, { role: 'LD' });
  await pat.assign(past, lee);
  await ana.put(`/shows/${today.id}/schedule-view`, { revision: 1 });
  await pat.patch(`/schedule-items/${loadIn.id}`, { version: 1, startsAt: '2027-03-12T14:30:00Z' });
  server.clock.advance({ minutes: 1 });
  const push = { clientId: randomUUID(), fromItemId: soundcheck.id, minutes: 15 };
  await pat.post(`/shows/${today.id}/schedule-shifts`, push);
  server.clock.advance({ minutes: 1 });

  await talk({ pat, sam, ana }, today);
  await logHours({ pat, sam, ana, lee }, past);
  await sam.post(`/venues/${today.venueId}/notes`, { showId: today.id, body: 'The ramp is steep' });
  const items = [{ type: 'mic', label: 'Lead vocal', x: 0.5, y: 0.75, rotation: 90 }];
  await pat.post(`/shows/${today.id}/plots`, { title: 'Band', items });
  await pat.delete(`/members/${lee.memberId}`);
  const { inviteCode } = await pat.post('/members', { email: 'kim@example.com', role: 'crew' });
  const feed = new URL((await sam.post('/calendar-feed')).url).pathname;
  return { people: { pat, sam, ana }, today, inviteCode, feed };
}

/** What the API shows a person: every list, and every record that those lead to. */
export async function readEverything(person) {
  const answers = {};
  async function read(path: string) {
    const { status, body } = await person.attempt('GET', path);
    if (status === 200) answers[path] = body;
    return body.items ?? body.messages ?? [];
  }
  const readUnder = (base, parts) => Promise.all(parts.split(' ').map((part) => read(base + part)));

  await readUnder('/', 'me members tour-days inbox inbox/unread inbox/owed search?q=gaffer calendar-feed');
  await readUnder('/', 'time-entries time-totals?from=2027-03-01&to=2027-03-31 worked-shows');
  for (const { id } of await read('/tours')) await readUnder(`/tours/${id}`, ' /crew-warnings');
  for (const { id } of await read('/templates')) await read(`/templates/${id}`);
  for (const { id } of await read('/venues')) await readUnder(`/venues/${id}`, ' /notes');
  for (const { id, threadId } of await read('/shows')) {
    await readUnder(`/shows/${id}/schedule-`, 'items history changes views');
    await readUnder(`/shows/${id}`, ' /assignments /crew-warnings /arrivals /plots');
    await readUnder(`/threads/${threadId}`, ' /people');
    for (const file of await read(`/shows/${id}/files`)) await read(`/files/${file.id}/content`);
    for (const message of await read(`/threads/${threadId}/messages`))
      if (message.kind === 'announcement') await read(`/messages/${message.id}/confirmations`);
  }
  return answers;
}
