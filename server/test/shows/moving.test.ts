import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });
const SHEET = ['09:00-11:00 Load In', '23:00 Curfew', '00:30 +1 Load Out'];
const CALLS = ['08:30 Sam', '12:00 Ali'];

async function fullDay() {
  const day = await ShowDay.create(server);
  const loadIn = await day.add('Load In', '9:00-11:00');
  await day.add('Curfew', '23:00', { locked: true });
  await day.add('Load Out', '24:30');
  await day.join('Sam', { follows: { itemId: loadIn.id, minutesBefore: 30 } });
  return { day, loadIn, ali: await day.join('Ali', { callTime: day.at('12:00') }) };
}

test('a new date past a clock change keeps every clock time, posts one line and tells each call', async () => {
  const { day, ali } = await fullDay();
  const device = await ali.connect();
  expect(await day.change({ date: '2027-03-15' })).toMatchObject({ overAt: '2027-03-16T05:30:00.000Z' });
  expect([await day.sheet(), await day.calls()]).toEqual([SHEET, CALLS]);
  expect(await day.posts()).toEqual(['Show moved Fri Mar 12 to Mon Mar 15']);
  const told = await device.next('notification', ({ kind }) => kind === 'call-change');
  expect(told.body).toBe('Your call is now Mon Mar 15, 12:00 PM CDT');
});

test('a new venue brings its zone, unless one is given', async () => {
  const { day } = await fullDay();
  const denver = await day.pm.createVenue({ name: 'Millrace', city: 'Denver', timezone: 'America/Denver' });
  expect(await day.change({ venueId: denver.id })).toMatchObject({ timezone: 'America/Denver' });
  expect([await day.sheet(), await day.calls()]).toEqual([SHEET, CALLS]);
  const namesake = await day.pm.createVenue({ name: 'Millrace' });
  await day.change({ venueId: namesake.id, timezone: 'America/Denver' });
  expect(await day.posts()).toEqual([
    'Show moved Harbour Hall to Millrace\nShow moved Chicago time to Denver time',
    'Show moved Millrace (Denver) to Millrace (Chicago)',
  ]);
});

test('an edit straight after a move is not merged with one from before it', async () => {
  const { day, loadIn } = await fullDay();
  await day.retime(loadIn, '8:00');
  await day.change({ date: '2027-03-11' });
  await day.retime(loadIn, '7:00');
  expect(await day.posts()).toEqual([
    'Load In moved 9:00 AM to 8:00 AM',
    'Show moved Fri Mar 12 to Thu Mar 11',
    'Load In moved 8:00 AM to 7:00 AM',
  ]);
});

test('a skipped time is refused by name with the reason, and nothing moves until it is settled', async () => {
  const day = await ShowDay.create(server);
  await day.add('Bus', '26:30-27:00');
  const before = [await day.pm.get(day.path), await day.items()];
  const { status, body } = await day.pm.attempt('PATCH', day.path, { date: '2027-03-13' });
  expect([status, body.message]).toEqual([
    422,
    'Bus: 2:30 AM does not exist on Sun Mar 14 in Chicago: the clocks go forward 1 h. Choose the time to use.',
  ]);
  expect([await day.pm.get(day.path), await day.items()]).toEqual(before);
  expect(await day.posts()).toEqual([]);

  const [{ key, choices }] = body.unsettled;
  await day.change({ date: '2027-03-13', settled: [{ key, instant: choices[0].instant }] });
  expect(await day.sheet()).toEqual(['03:30 +1-04:00 +1 Bus']);
});

test('an end that is settled before its start is refused', async () => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '24:30-26:30');
  const move = (settled?) => day.pm.attempt('PATCH', day.path, { date: '2027-03-13', settled });
  const [{ key }] = (await move()).body.unsettled;
  const { status, body } = await move([{ key, instant: '2027-03-14T06:00:00Z' }]);
  expect([status, body.message]).toEqual([422, 'End of Load Out must come after its start']);
});

test('a copy onto a clock change is not made until its times are settled', async () => {
  const day = await ShowDay.create(server);
  await day.add('Bus', '26:30');
  const copy = { venueId: day.show.venueId, date: '2027-03-13', status: 'draft' };
  const { status, body } = await day.pm.attempt('POST', `${day.path}/duplicates`, copy);
  expect([status, (await day.pm.get('/shows')).items.length]).toEqual([422, 1]);

  const settled = [{ key: body.unsettled[0].key, instant: '2027-03-14T07:45:00Z' }];
  day.show = await day.pm.post(`${day.path}/duplicates`, { ...copy, settled });
  expect(await day.sheet()).toEqual(['01:45 +1 Bus']);
});

test('repeated times, of ends and calls too, ask which', async () => {
  const day = await ShowDay.create(server);
  await day.add('Load Out', '24:00-25:30');
  await day.join('Sam', { callTime: day.at('25:15') });
  const { body } = await day.pm.attempt('PATCH', day.path, { date: '2027-11-06' });
  expect(body.unsettled.map(({ name, choices }) => [name, ...choices.map(({ label }) => label)])).toEqual([
    ['End of Load Out', '1:30 AM CDT', '1:30 AM CST'],
    ["Sam's call", '1:15 AM CDT', '1:15 AM CST'],
  ]);
  const settled = body.unsettled.map(({ key, choices }) => ({ key, instant: choices[1].instant }));
  await expect(day.change({ date: '2027-11-06', settled: settled.slice(0, 1) })).rejects.toThrow(
    "422 Sam's call",
  );
  await day.change({ date: '2027-11-06', settled });
  expect(await day.items()).toMatchObject([{ endsAt: '2027-11-07T07:30:00.000Z' }]);
});

test('a cancelled show can be given a new date', async () => {
  const { day } = await fullDay();
  await day.change({ status: 'cancelled' });
  await day.change({ date: '2027-05-01' });
  expect(await day.sheet()).toEqual(SHEET);
});

test("a venue's new zone moves its upcoming shows, but not past ones or one with its own zone", async () => {
  const { day } = await fullDay();
  const { venueId } = day.show;
  await day.pm.createShow({ venueId, date: '2027-02-01' });
  await day.pm.createShow({ venueId, date: '2027-04-01', timezone: 'America/Denver' });
  await day.pm.patch(`/venues/${venueId}`, { timezone: 'America/Detroit' });

  const { items } = await day.pm.get('/shows');
  expect(items.map(({ timezone }) => timezone)).toEqual([
    'America/Chicago',
    'America/Detroit',
    'America/Denver',
  ]);
  day.show = items[1];
  expect([await day.sheet(), await day.calls()]).toEqual([SHEET, CALLS]);
  expect(await day.posts()).toEqual(['Show moved Chicago time to Detroit time']);
});

test("a venue's new zone waits until its shows' times are settled", async () => {
  const day = await ShowDay.create(server, { date: '2027-03-13' }, { timezone: 'America/Phoenix' });
  await day.add('Bus', '26:30');
  const venue = `/venues/${day.show.venueId}`;
  const { status, body } = await day.pm.attempt('PATCH', venue, { timezone: 'America/Denver' });
  expect([status, (await day.pm.get(venue)).timezone]).toEqual([422, 'America/Phoenix']);
  const settled = [{ key: body.unsettled[0].key, instant: '2027-03-14T08:45:00Z' }];
  await day.pm.patch(venue, { timezone: 'America/Denver', settled });
  expect(await day.items()).toMatchObject([{ startsAt: '2027-03-14T08:45:00.000Z' }]);
});
