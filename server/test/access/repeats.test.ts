import { randomUUID } from 'node:crypto';
import { repeatableId } from '@crew/core/repeatable-id';
import { triesOf } from '@crew/core/repeats';
import { describe, expect, test } from 'vitest';
import { NOW } from '../schedule/show-day';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';
import { CALLS, prepare } from './calls';
import { at, createCast, Scene } from './scene';

const server = await serverForFile({ now: NOW });
const idOf = (answer) => answer.organisation?.id ?? answer.shiftId ?? answer.id;
const remove = (path) => (sender, id) => sender.delete(`${path}/${id}`);

/** Each route that makes a record: its table, how it is deleted, and a correction that its form could make. */
const CREATES = {
  'POST /organisations': {
    table: 'organisations',
    corrected: { name: 'Southern Lights' },
    async remove(sender, id) {
      const { token } = await sender.post('/auth/renew', { orgId: id });
      await new Person(server, token).delete(`/organisations/${id}`, { name: 'Side project' });
    },
  },
  'POST /members': {
    table: 'members',
    remove: remove('/members'),
    corrected: { email: 'right@example.com' },
  },
  'POST /venues': { table: 'venues', corrected: { name: 'Annexe' } },
  'POST /venues/{id}/notes': {
    table: 'venueNotes',
    remove: remove('/venue-notes'),
    corrected: { body: 'Warm' },
  },
  'POST /tours': { table: 'tours', remove: remove('/tours'), corrected: { name: 'Fall' } },
  'POST /tours/{id}/days': { table: 'shows', remove: remove('/tour-days'), corrected: { city: 'Flint' } },
  'POST /templates': { table: 'templates', remove: remove('/templates'), corrected: { name: 'Club' } },
  'POST /shows': { table: 'shows', remove: remove('/shows'), corrected: { date: '2027-03-21' } },
  'POST /shows/{id}/duplicates': {
    table: 'shows',
    remove: remove('/shows'),
    corrected: { date: '2027-03-21' },
  },
  'POST /shows/{id}/schedule-items': {
    table: 'scheduleItems',
    remove: remove('/schedule-items'),
    corrected: { startsAt: at('18:30') },
  },
  'POST /shows/{id}/schedule-shifts': { table: 'scheduleShifts', other: { minutes: 40 } },
  'POST /shows/{id}/assignments': {
    table: 'assignments',
    remove: remove('/assignments'),
    other: { role: 'Cook' },
  },
  'POST /shows/{id}/details': {
    table: 'details',
    remove: remove('/details'),
    corrected: { text: 'The Birch' },
  },
  'POST /shows/{id}/plots': { table: 'plots', remove: remove('/plots'), corrected: { title: 'Opener' } },
  'POST /shows/{id}/guest-links': {
    table: 'guestLinks',
    remove: remove('/guest-links'),
    corrected: { phones: true },
  },
  'POST /tours/{id}/guest-links': {
    table: 'guestLinks',
    remove: remove('/guest-links'),
    corrected: { name: 'Bus' },
  },
  'POST /shows/{id}/day-passes': { table: 'dayPasses', remove: remove('/day-passes') },
  'POST /shows/{id}/headcounts': {
    table: 'headcounts',
    remove: remove('/headcounts'),
    corrected: { wanted: 6 },
  },
  'POST /listed-members': { table: 'members', remove: remove('/members'), corrected: { displayName: 'Dee' } },
  'POST /shows/{id}/files': { table: 'files', remove: remove('/files') },
  'POST /threads': { table: 'threads', other: { title: 'Video' } },
  'POST /threads/{id}/files': { table: 'files', remove: remove('/files') },
  'POST /time-entries': {
    table: 'timeEntries',
    remove: remove('/time-entries'),
    corrected: { breakMinutes: 45 },
  },
  'POST /threads/{id}/messages': { table: 'messages', remove: remove('/messages'), other: { body: 'There' } },
};

/** Each route that adds several records at once: their table, and where one is deleted. */
const BATCHES = {
  'POST /tours/{id}/shows': ['shows', '/shows'],
  'POST /tours/{id}/routing-imports': ['shows', '/shows'],
  'POST /tours/{id}/assignments': ['assignments', '/assignments'],
  'POST /shows/{id}/assignment-batches': ['assignments', '/assignments'],
  'POST /shows/{id}/schedule-imports': ['scheduleItems', '/schedule-items'],
  'POST /templates/{id}/uses': ['scheduleItems', '/schedule-items'],
};

/** These sign in, preview, act on a record that exists, or replace a secret that cannot be shown twice. */
const MAKES_NO_RECORD = [
  /^POST \/(auth|me|invites)\//,
  /[/-]previews$/,
  /^POST \/reads$/,
  // It knows a person by their address, which lists/imports.test.ts checks.
  /^POST \/crew-list-imports$/,
  /\/(zone-check|merge|invite|ownership|schedule-sort|undo|nudges|links|review)$/,
  /^POST \/(calendar-feed|time-approvals)$/,
  // talkback/groups.test.ts repeats these after the person has left, or been added again.
  /^POST \/threads\/{id}\/(people|removals)$/,
  // passes/passes.test.ts repeats these.
  /^POST \/(day-passes\/accept|members\/{id}\/address)$/,
  /^POST \/confirm\//,
  // Each of its edits is repeated as on its own route, which schedule/offline.test.ts checks.
  /\/schedule-edits$/,
];

const idsIn = async (table): Promise<string[]> =>
  (await server.context.store.db.selectFrom(table).select('id').execute()).map(({ id }) => id);

/** A route's call in an organisation of its own, and the ids that its table has gained since. */
async function setUp(name: string, table: string) {
  const scene = new Scene(await createCast(server));
  const call = CALLS.find((each) => each.name === name);
  const { path, body } = await prepare(call, scene);
  if (name.endsWith('/uses')) await scene.owner.delete(`/schedule-items/${await scene.id('item')}`);
  const sender = name === 'POST /time-entries' ? scene.crew : scene.owner;
  const clientId = randomUUID();
  const send = (changes = {}, person = sender) =>
    body instanceof FormData
      ? person.attempt('POST', `${path}?clientId=${clientId}`, body)
      : person.attempt('POST', path, { ...body, clientId, ...changes });
  const before = await idsIn(table);
  const gained = async () => (await idsIn(table)).filter((id) => !before.includes(id));
  return { scene, sender, body, clientId, send, gained };
}

test('every POST is in one of the tables above', async () => {
  const { paths } = await (await server.owner()).get('/openapi.json');
  const posts = Object.keys(paths)
    .filter((path) => paths[path].post)
    .map((path) => `POST ${path.replace(/^\/api/, '')}`)
    .filter((name) => !MAKES_NO_RECORD.some((pattern) => pattern.test(name)));
  expect(posts.sort()).toEqual(Object.keys({ ...CREATES, ...BATCHES }).sort());
});

describe.each(Object.entries<any>(CREATES))('%s', (name, { table, remove, corrected, other = corrected }) => {
  test('makes one record, with an id known beforehand, and no repeat changes or restores it', async () => {
    const { sender, clientId, send, gained } = await setUp(name, table);
    const orgId = table === 'organisations' ? undefined : sender.orgId;
    const id = repeatableId({ orgId, userId: (await sender.get('/me')).user.id }, clientId);
    const stored = () => server.context.store.db.selectFrom(table).selectAll().where('id', '=', id).execute();

    const answers = await Promise.all([send(), send(), send()]);
    const first = await stored();
    answers.push(await send(other));
    expect(answers.map(({ status, body }) => [status, idOf(body)])).toEqual(Array(4).fill([200, id]));
    expect(await stored()).toEqual(first);
    expect(await gained()).toEqual([id]);
    if (!remove) return;

    await remove(sender, id);
    const deleted = await stored();
    // A deleted message keeps its place in the thread, and is its own answer.
    const answer = table === 'messages' ? { status: 200, body: { deleted: true } } : { status: 410 };
    expect(await send()).toMatchObject(answer);
    expect(
      await send({ ...corrected, correction: { number: 1, fields: Object.keys(corrected ?? {}) } }),
    ).toMatchObject(answer);
    expect(await stored()).toEqual(deleted);
  });
});

test.each(Object.entries<any>(CREATES).filter(([, { corrected }]) => corrected))(
  '%s keeps the latest correction, in whatever order the tries arrive',
  async (name, { table, corrected }) => {
    for (const order of [
      [0, 1, 2, 3],
      [0, 3, 2, 1, 0],
      [3, 0, 2],
    ]) {
      const { body, clientId, send, gained } = await setUp(name, table);
      const tries = [{}, corrected, {}, corrected]
        .map((typed) => ({ ...body, ...typed }))
        .map(triesOf(clientId));
      let answer;
      for (const index of order) answer = (await send(tries[index])).body;
      expect(answer.organisation ?? answer).toMatchObject({
        ...corrected,
        ...(body.endsAt && { endsAt: body.endsAt }),
      });
      expect(await gained()).toEqual([idOf(answer)]);
    }
  },
);

test.each(Object.entries(BATCHES))('a late repeat of %s brings nothing back', async (name, [table, path]) => {
  const { sender, send, gained } = await setUp(name, table);
  expect((await Promise.all([send(), send()])).map(({ status }) => status)).toEqual([200, 200]);
  const added = await gained();
  expect(added).toHaveLength(1);
  await sender.delete(`${path}/${added[0]}`);
  expect((await send()).status).toBe(200);
  expect(await gained()).toEqual([]);
});

test("one manager's clientId does not replay another's", async () => {
  const { sender, send, gained } = await setUp('POST /shows/{id}/schedule-items', 'scheduleItems');
  await send();
  const hers = await send({ label: 'Bar opens' }, await sender.invite('Ana', { role: 'pm' }));
  expect(hers.body.label).toBe('Bar opens');
  expect(await gained()).toHaveLength(2);
});

test('a correction leaves alone what someone has changed since in other fields', async () => {
  const { sender, send } = await setUp('POST /venues', 'venues');
  await sender.patch(`/venues/${(await send()).body.id}`, { capacity: 120 });
  const { body } = await send({ name: 'Annexe', correction: { number: 1, fields: ['name'] } });
  expect(body).toMatchObject({ name: 'Annexe', capacity: 120 });
});

test('a copy of a show says so when it is too late to leave the crew behind', async () => {
  const { send } = await setUp('POST /shows/{id}/duplicates', 'shows');
  await send();
  const late = await send({ withCrew: false, correction: { number: 1, fields: ['withCrew'] } });
  expect(late).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('saved with the crew') },
  });
});

test('a corrected invite has a new code, and an accepted one cannot be corrected', async () => {
  const { send } = await setUp('POST /members', 'members');
  const sam = await Person.signUp(server, 'Sam');
  const wrong = (await send()).body;
  const right = (await send({ email: sam.email, correction: { number: 1, fields: ['email'] } })).body;
  expect((await sam.attempt('POST', '/invites/accept', { code: wrong.inviteCode })).status).toBe(422);
  await sam.accept(right.inviteCode);
  expect((await send({ role: 'pm', correction: { number: 2, fields: ['role'] } })).status).toBe(422);
  expect((await send()).body).toMatchObject({ status: 'active', role: 'crew', inviteCode: null });
});
