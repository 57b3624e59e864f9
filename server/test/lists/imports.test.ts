import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { workbookOf } from '../schedule-files/workbook';
import { Person } from '../support/person';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const sample = (name: string) => readFileSync(new URL(`../samples/routings/${name}`, import.meta.url));
const newTour = (pm, date) => pm.post('/tours', { name: 'Spring', startDate: date, endDate: date });

test.each(Object.entries<any>(JSON.parse(sample('expected.json').toString())))(
  '%s becomes a tour, and saving or reading it again adds nothing',
  async (name, expected) => {
    const pm = await server.owner();
    const { id } = await newTour(pm, expected[0][0]);
    const preview = async () => (await pm.upload(`/tours/${id}/routing-previews`, name, sample(name))).body;
    const summary = ({ date, kind, venueName, timezone }) =>
      kind === 'show' ? [date, kind, venueName, timezone] : [date, kind];
    const { days, problems } = await preview();
    expect(days.map(summary)).toEqual(expected);
    expect(problems).toEqual([]);
    expect((await pm.get('/venues')).items).toEqual([]);

    const save = () => pm.post(`/tours/${id}/routing-imports`, { days, clientId: randomUUID() });
    await Promise.all([save(), save()]);
    await save();
    const saved = [...(await pm.get('/shows')).items, ...(await pm.get('/tour-days')).items];
    expect(saved.sort((a, b) => a.date.localeCompare(b.date)).map(summary)).toEqual(expected);
    expect(saved.map(({ timezone }) => timezone)).toEqual(days.map(({ timezone }) => timezone));
    expect((await pm.get('/venues')).items).toHaveLength(
      new Set(expected.flatMap((day) => day[2] ?? [])).size,
    );
    expect((await preview()).days.map(({ repeated }) => repeated)).toEqual(expected.map(() => true));
  },
);

test("a workbook's routing is found among its tabs", async () => {
  const pm = await server.owner();
  const path = `/tours/${(await newTour(pm, '2027-03-12')).id}/routing-previews`;
  const rows = [
    ['Date', 'Venue', 'City', 'State'],
    ['Mar 12', 'Barn', 'Portland', 'ME'],
  ];
  const file = workbookOf({ Cover: [['Spring tour']], Dates: rows });
  expect((await pm.upload(path, 'tour.xlsx', file)).body).toMatchObject({
    tab: 1,
    days: [{ city: 'Portland, ME', timezone: 'America/New_York' }],
  });
  expect((await pm.upload(`${path}?tab=0`, 'tour.xlsx', file)).body).toMatchObject({
    days: [],
    problems: [{ line: 1 }],
  });
});

test("the rest of a routing's line is kept as the day's note, and a venue without a zone is refused", async () => {
  const pm = await server.owner();
  const path = `/tours/${(await newTour(pm, '2027-03-12')).id}`;
  const text = 'Mar 12 Austin, TX @ Clive Hall w/ The Owls\nMar 13 Springfield - Barn';
  const { days, problems } = (await pm.upload(`${path}/routing-previews`, 'routing.txt', text)).body;
  expect(problems).toEqual([{ line: 2, message: 'Choose its time zone' }]);
  expect((await pm.attempt('POST', `${path}/routing-imports`, { days })).status).toBe(422);
  const [show] = (await pm.post(`${path}/routing-imports`, { days: [days[0]] })).items;
  expect((await pm.get(`/shows/${show.id}/details`)).items).toMatchObject([
    { label: 'Note', text: 'w/ The Owls' },
  ]);
});

test('a crew list fills the roster and the party once, under their names', async () => {
  const pm = await server.owner();
  const tour = await newTour(pm, '2027-03-12');
  const show = await pm.createShow({ tourId: tour.id });
  await pm.post('/members', { email: 'ana@example.com', role: 'crew' });
  const list =
    'Name,Email,Phone,Department,Role\nSam Lee,sam@example.com,555 0142,Audio,Production manager\nAna Ruiz,ana@example.com,,Video,';
  const { people } = (await pm.upload('/crew-list-previews', 'crew.csv', list)).body;
  const save = () => pm.post('/crew-list-imports', { people, tourId: tour.id, clientId: randomUUID() });
  expect(await save()).toEqual({ invited: 1, mailed: 0, joinedParty: 2 });
  expect(await save()).toEqual({ invited: 0, mailed: 0, joinedParty: 0 });

  expect((await pm.get(`/shows/${show.id}/assignments`)).items).toMatchObject([
    { displayName: 'Ana Ruiz', role: 'Video' },
    { displayName: 'Sam Lee', role: 'Production manager', phone: '555 0142' },
  ]);
  const invites = (await pm.get('/members')).items.filter(({ status }) => status === 'invited');
  expect(invites.map(({ role }) => role)).toEqual(['crew', 'crew']);
});

test("an invite's name and phone stand until the person gives their own", async () => {
  const pm = await server.owner();
  const sam = await Person.signUp(server, 'Samuel Lee');
  const invite = await pm.post('/members', {
    email: sam.email,
    role: 'crew',
    displayName: 'Sam',
    phone: '555 0142',
  });
  const path = `/members/${invite.id}`;
  expect(await pm.patch(path, { displayName: 'Sam Lee' })).toMatchObject({
    displayName: 'Sam Lee',
    phone: '555 0142',
  });
  await sam.accept(invite.inviteCode);
  expect(await pm.patch(path, {})).toMatchObject({ displayName: 'Samuel Lee', phone: '555 0142' });
  expect((await pm.attempt('PATCH', path, { displayName: 'Sam' })).status).toBe(422);
  await sam.patch('/me', { phone: null });
  expect(await pm.patch(path, {})).toMatchObject({ phone: null });
});
