import { addDays } from '@crew/core/time/dates';
import { addMinutes } from '@crew/core/time/instants';
import { describeOvertimeCost, overtimeCosts } from '@crew/core/timesheets/push-overtime';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';
import { crewedShow, shift } from './support';

const server = await serverForFile({ now: '2027-03-13T12:00:00Z' });
const WEEK = 'from=2027-03-08&to=2027-03-14';
const CALL = '2027-03-12T14:00:00.000Z';

const worked = (show, hours: number, fields = {}) => {
  const start = `${show.date}T14:00:00.000Z`;
  return shift(show, { start, end: addMinutes(start, hours * 60), breakMinutes: 0, ...fields });
};
const addLoadOut = (pm, show) =>
  pm.post(`/shows/${show.id}/schedule-items`, {
    label: 'Load out',
    startsAt: `${show.date}T21:00:00Z`,
    endsAt: `${show.date}T22:00:00Z`,
  });
const bytesOf = async (person, query: string) =>
  Buffer.from(await (await person.fetch('GET', `/time-exports?${query}`)).arrayBuffer());
const csvOf = async (person, query: string): Promise<any[]> =>
  Papa.parse(String(await bytesOf(person, query)), { header: true, skipEmptyLines: true }).data;

/** Sam works 10 hours on each day from Monday to Friday. */
async function longWeek() {
  const { pm, sam, show } = await crewedShow(server);
  await pm.patch('/time-rules', { dailyHours: 9, weeklyHours: 40 });
  for (const before of [4, 3, 2, 1]) {
    const day = await pm.createShow({ date: addDays(show.date, -before), venueId: show.venueId });
    await pm.assign(day, sam);
    await sam.post('/time-entries', worked(day, 10));
  }
  return { pm, sam, show };
}

test('a range that starts mid-week counts the earlier hours, on the screen and in each export', async () => {
  const { pm, sam, show } = await longWeek();
  await sam.post('/time-entries', worked(show, 10));
  expect((await pm.get(`/time-sheet?${WEEK}`)).totals).toMatchObject({
    ordinary: 40,
    overtime: 10,
    showDays: 5,
  });

  const friday = 'from=2027-03-12&to=2027-03-12';
  expect((await pm.get(`/time-sheet?${friday}`)).totals).toMatchObject({
    hours: 10,
    ordinary: 4,
    overtime: 6,
  });
  const figures = { Hours: '10', Ordinary: '4', Overtime: '6' };
  expect(await csvOf(pm, `${friday}&format=csv`)).toMatchObject([
    { ...figures, Date: '2027-03-12', Start: '2027-03-12 08:00', End: '2027-03-12 18:00' },
  ]);
  expect(await csvOf(pm, `${friday}&by=person`)).toMatchObject([{ ...figures, 'Show days': '1' }]);
  const [people, entries] = await readExcelFile(await bytesOf(pm, `${friday}&format=xlsx&by=person`));
  expect(people.data.slice(1).map((row) => row.slice(3, 6))).toEqual(Array(2).fill([10, 4, 6]));
  expect(entries.data[1].slice(10, 13)).toEqual([10, 4, 6]);

  await pm.patch('/time-rules', { weekStartsOn: 5 });
  expect((await pm.get(`/time-sheet?${friday}`)).totals.overtime).toBe(1);
  const year = await pm.get('/time-sheet?from=2027-01-01&to=2027-12-31');
  expect(year.people).toMatchObject([{ entries: [], totals: { hours: 50, overtime: 5 } }]);
});

test('the sheet shows who logged nothing, and entries far from the call or the real end', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const [ada, zoe] = [await pm.invite('Ada'), await pm.invite('Zoe')];
  for (const person of [ada, zoe]) await pm.assign(show, person);
  const item = await addLoadOut(pm, show);
  const planned = { start: CALL, end: '2027-03-12T22:00:00.000Z', endIsReal: false };
  expect((await sam.get('/me/recent-days')).items).toMatchObject([{ shift: planned, dueAt: planned.end }]);

  await pm.patch(`/schedule-items/${item.id}/stamps`, { endedAt: '2027-03-12T23:00:40Z' });
  await ada.post('/time-entries', worked(show, 3));
  await ada.post('/time-entries', worked(show, 9, { start: '2027-03-12T20:00:00Z' }));
  await sam.post('/time-entries', worked(show, 11, { start: '2027-03-12T12:30:00Z' }));
  const { people } = await pm.get(`/time-sheet?${WEEK}`);
  expect(
    people.map(({ totals, entries }) => [totals.unloggedDays, entries.flatMap((e) => e.remarks)]),
  ).toEqual([
    [0, []],
    [0, ['Starts 1 h 30 min before the call', 'Ends 2 h after the real end']],
    [1, []],
  ]);
  expect((await sam.get('/me/recent-days')).items).toMatchObject([
    { shift: { end: '2027-03-12T23:00:00.000Z', endIsReal: true }, dueAt: null },
  ]);
  expect((await zoe.get(`/time-sheet?${WEEK}`)).people).toMatchObject([{ memberName: 'Zoe' }]);
  expect(await csvOf(ada, WEEK)).toMatchObject([{ Name: 'Ada' }, { Name: 'Ada' }]);
});

test('each date counts once, as a show, travel, work or off day, and a cancelled one not at all', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-04-01' });
  const days = [
    ['travel', '2027-03-12'],
    ['travel', '2027-03-11'],
    ['off', '2027-03-10'],
    ['work', '2027-03-09'],
  ];
  for (const [kind, date] of days)
    await pm.assign(await pm.post(`/tours/${tour.id}/days`, { kind, date, timezone: show.timezone }), sam);
  const cancelled = await pm.createShow({ date: '2027-03-08' });
  await pm.assign(cancelled, sam);
  await pm.patch(`/shows/${cancelled.id}`, { status: 'cancelled' });
  const { totals } = await pm.get(`/time-sheet?${WEEK}`);
  expect(totals).toMatchObject({ showDays: 1, travelDays: 1, offDays: 1, workDays: 1 });
});

test('an approval takes exactly the entries of its summary, as they were, or none', async () => {
  const { pm, sam, show } = await longWeek();
  const summary = async () => (await pm.get(`/time-approvals?${WEEK}`)).entries;
  const approve = async (entries) => (await pm.attempt('POST', '/time-approvals', { entries })).status;
  const changes = [
    ({ id }) => sam.patch(`/time-entries/${id}`, { breakMinutes: 30 }),
    ({ id }) => pm.post(`/time-entries/${id}/review`, { status: 'rejected' }),
    ({ id }) => sam.delete(`/time-entries/${id}`),
  ];
  for (const change of changes) {
    const seen = await summary();
    await change(seen[0]);
    expect(await approve(seen)).toBe(409);
  }
  expect((await pm.get('/time-entries?status=approved')).items).toEqual([]);

  const seen = await summary();
  const late = await sam.post('/time-entries', worked(show, 5));
  expect([await approve(seen), await approve(seen)]).toEqual([204, 204]);
  expect(await summary()).toMatchObject([{ id: late.id }]);
  expect((await pm.get(`/time-sheet?${WEEK}`)).totals).toMatchObject({ hours: 25, approved: 20, pending: 5 });
});

test('a PM enters hours for a local hand and for someone who never signs in, marked as the PM’s', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const driver = await pm.post('/listed-members', { displayName: '=1+1 Zoë' });
  await pm.assign(show, { memberId: driver.id });
  server.clock.set(CALL);
  const hand = await pm.admit(await pm.post(`/shows/${show.id}/day-passes`), 'Jo');
  server.clock.set('2027-03-13T12:00:00Z');
  const forDriver = worked(show, 8, { memberId: driver.id, note: '@a\n=b' });
  expect((await sam.attempt('POST', '/time-entries', forDriver)).status).toBe(403);
  const entry = await pm.post('/time-entries', forDriver);
  await pm.patch(`/time-entries/${entry.id}`, { breakMinutes: 60 });
  await pm.post('/time-entries', worked(show, 4, { memberId: hand.memberId }));
  await pm.delete(`/members/${hand.memberId}`);
  await pm.post('/time-entries', worked(show, 6, { memberId: hand.memberId, start: addMinutes(CALL, 300) }));

  const by = (await pm.get('/me')).member.displayName;
  expect([...(await bytesOf(pm, WEEK)).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const local = { Name: '(Local) Jo', 'Local hand': 'Yes', 'Entered by': by };
  expect(await csvOf(pm, WEEK)).toMatchObject([
    { Name: "'=1+1 Zoë", Hours: '7', 'Entered by': by, Note: "'@a\n=b" },
    local,
    local,
  ]);
  expect((await readExcelFile(await bytesOf(pm, `${WEEK}&format=xlsx`)))[0].data[1][0]).toBe('=1+1 Zoë');

  const { id } = await pm.post('/time-entries', worked(show, 8, { memberId: sam.memberId }));
  expect(await sam.patch(`/time-entries/${id}`, { breakMinutes: 15 })).toMatchObject({ enteredByName: null });
  expect((await pm.attempt('PATCH', `/time-entries/${id}`, { breakMinutes: 0 })).status).toBe(403);
});

test('a push says whom it takes into overtime, and whom further', async () => {
  const { pm, show } = await longWeek();
  await pm.assign(show, await pm.invite('Ada'));
  const item = await addLoadOut(pm, show);
  const outlook = await pm.get(`/shows/${show.id}/overtime-outlook`);
  const costOf = (minutes: number) =>
    overtimeCosts(outlook, [], [item], [{ ...item, endsAt: addMinutes(item.endsAt, minutes) }]).map((cost) =>
      describeOvertimeCost(cost),
    );
  expect(costOf(-30)).toEqual([]);
  expect(costOf(60)).toEqual(['Sam Okafor would go 1 h further into overtime']);
  expect(costOf(90)[0]).toBe('Ada would go 30 min into overtime');
});

test('bad ranges and rules are refused with the reason', async () => {
  const pm = await server.owner();
  await expect(pm.get('/time-sheet?from=2027-03-09&to=2027-03-08')).rejects.toThrow('cannot be before');
  await expect(pm.get('/time-exports?from=2020-01-01&to=2027-03-08')).rejects.toThrow('at most 400 days');
  await expect(pm.patch('/time-rules', { dailyHours: 7.6 })).rejects.toThrow('quarters of an hour');
  await pm.patch('/time-rules', { dailyHours: 7.75 });
  const stale = { dailyHours: 8, basedOn: { dailyHours: null } };
  expect((await pm.attempt('PATCH', '/time-rules', stale)).status).toBe(409);
  expect(await pm.get('/time-rules')).toEqual({ weekStartsOn: 1, dailyHours: 7.75, weeklyHours: null });
});

test('a called day whose only entry is rejected is still to be logged', async () => {
  const { pm, sam, show } = await crewedShow(server);
  const { id } = await sam.post('/time-entries', worked(show, 8));
  await pm.post(`/time-entries/${id}/review`, { status: 'rejected', reason: 'Too long' });
  expect(await csvOf(pm, `${WEEK}&by=person`)).toMatchObject([{ Hours: '0', 'Days not logged': '1' }]);
  await sam.post('/time-entries', worked(show, 7));
  expect((await pm.get(`/time-sheet?${WEEK}`)).totals).toMatchObject({ hours: 7, unloggedDays: 0 });
});

test('an export says when the clocks changed between a start and its end', async () => {
  const { pm, sam } = await crewedShow(server);
  const show = await pm.createShow({ date: '2027-03-13' });
  await pm.assign(show, sam);
  await sam.post('/time-entries', worked(show, 19));
  expect(await csvOf(pm, WEEK)).toMatchObject([
    {
      Start: '2027-03-13 08:00',
      End: '2027-03-14 04:00',
      Hours: '19',
      Remarks: expect.stringMatching(/The clocks went forward 1 h$/),
    },
  ]);
});
