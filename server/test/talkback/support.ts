import { randomUUID } from 'node:crypto';
import { THREAD_EVENTS } from '@crew/core/talkback/events';
import { rooms } from '../../src/realtime/signals';

/** An organisation with one show, its PM (not assigned) and these people assigned. */
export async function showWithCrew(server, names: string[] = ['Sam']) {
  const pm = await server.owner();
  const show = await pm.createShow();
  const crew = [];
  const assignments = [];
  for (const entry of names) {
    const [name, department] = entry.split('/');
    crew.push(await pm.invite(name, { department }));
    assignments.push(await pm.assign(show, crew.at(-1)));
  }
  return { pm, show, crew, assignments, sam: crew[0], thread: `/threads/${show.threadId}` };
}

export const draft = (body: string, fields = {}) => ({
  clientId: randomUUID(),
  kind: 'text',
  body,
  ...fields,
});

export const say = (person, show, body: string, fields = {}) =>
  person.post(`/threads/${show.threadId}/messages`, draft(body, fields));

export const announce = (person, show, body = 'Pyro test at five') =>
  say(person, show, body, { kind: 'announcement' });

const AT_A_TIME = 500;

/** Sends them down one socket, hundreds at a time, as a bulk way to fill a thread. */
export async function sayAll(person, show, bodies: string[]) {
  const device = await person.connect();
  const send = (body) => device.ask('message', { threadId: show.threadId, ...draft(body) });
  const answers = [];
  for (let from = 0; from < bodies.length; from += AT_A_TIME) {
    answers.push(...(await Promise.all(bodies.slice(from, from + AT_A_TIME).map(send))));
  }
  device.socket.close();
  return answers.map((answer) => answer.message);
}

export const numbered = (count: number, prefix = 'Message') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

export const fetchThread = (person, show, query = '') =>
  person.get(`/threads/${show.threadId}/messages${query}`);

export const bodiesOf = (messages) => messages.map((message) => message.body);

export async function watch(person, show) {
  const device = await person.connect();
  await device.ask('join', { threadId: show.threadId });
  return device;
}

/** Resolves once the device has everything committed so far: signals arrive in commit order. */
export async function settle(server, device, person) {
  const payload = randomUUID();
  await server.context.store.write(async (tx) =>
    tx.signal({ type: 'emit', to: [rooms.member(person.memberId)], event: 'settled', payload }),
  );
  await device.next('settled', (received) => received === payload);
}

export const received = (device, ...names: string[]) =>
  device.events.filter((event) => names.includes(event.name)).map((event) => event.payload);

export const threadEvents = (device) => received(device, ...THREAD_EVENTS);

export const addItem = (pm, show, label = 'Load In', startsAt = '2027-03-12T15:00:00Z') =>
  pm.post(`/shows/${show.id}/schedule-items`, { label, startsAt });

export const moveItem = (pm, item, startsAt: string) =>
  pm.patch(`/schedule-items/${item.id}`, { startsAt, version: item.version });

export const cancel = (pm, show) => pm.patch(`/shows/${show.id}`, { status: 'cancelled' });

export const refused = (status: number, message?: string) => ({ status, body: message ? { message } : {} });
