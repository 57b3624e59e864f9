import { describeDayThread } from '@crew/core/talkback/description';
import { describe, expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });
const SPRING = { name: 'Spring tour', startDate: '2027-02-20', endDate: '2027-04-18' };

async function springTour() {
  const pm = await server.owner();
  const tour = await pm.post('/tours', SPRING);
  const path = `/tours/${tour.id}`;
  const [sam, ana] = [await pm.invite('Sam', { department: 'Audio' }), await pm.invite('Ana')];
  return {
    pm,
    sam,
    ana,
    tour,
    path,
    on: async (date: string, fields = {}) =>
      new ShowDay(pm, await pm.createShow({ tourId: tour.id, date, ...fields })),
    travel: async (date: string) =>
      new ShowDay(pm, await pm.post(`${path}/days`, { kind: 'travel', date, timezone: 'America/Chicago' })),
    setParty: (people, role = 'Tech') =>
      pm.put(`${path}/party`, { people: people.map(({ memberId }) => ({ memberId, role })) }),
    setCalls: (rules, more = {}) => pm.put(`${path}/calls`, { rules, ...more }),
  };
}

const crewOf = async (day: ShowDay) => (await day.pm.get(`${day.path}/assignments`)).items;
const namesOn = async (day: ShowDay) => (await crewOf(day)).map(({ displayName }) => displayName).sort();
const seatOf = async (day: ShowDay, person) =>
  (await crewOf(day)).find(({ memberId }) => memberId === person.memberId);
const callOf = async (day: ShowDay, person) => (await person.get(day.path)).myCallTime;

describe('the party', () => {
  test('joins every coming day, and leaves those but not past ones', async () => {
    const { pm, sam, ana, path, on, travel, setParty } = await springTour();
    const [past, moved, flight] = [
      await on('2027-02-21'),
      await on('2027-03-12'),
      await travel('2027-03-13'),
    ];
    const cancelled = await on('2027-03-14', { status: 'cancelled' });

    expect((await setParty([sam, ana])).items).toMatchObject([
      { memberId: ana.memberId, role: 'Tech', displayName: 'Ana' },
      { memberId: sam.memberId, department: 'Audio' },
    ]);
    expect(await Promise.all([past, moved, flight, cancelled].map(namesOn))).toEqual([
      [],
      ['Ana', 'Sam'],
      ['Ana', 'Sam'],
      [],
    ]);
    expect(await seatOf(flight, sam)).toMatchObject({ callTime: null, follows: null, party: true });
    await cancelled.change({ status: 'confirmed' });
    expect(await namesOn(cancelled)).toEqual(['Ana', 'Sam']);

    await moved.change({ date: '2027-02-22' });
    await setParty([ana]);
    expect(await Promise.all([moved, flight].map(namesOn))).toEqual([['Ana', 'Sam'], ['Ana']]);
    expect((await sam.attempt('GET', flight.path)).status).toBe(404);
    await pm.delete(`/members/${ana.memberId}`);
    expect((await pm.get(`${path}/party`)).items).toEqual([]);
  });

  test('is on a day added later by any route, and changes with the tour of a show', async () => {
    const { pm, sam, ana, tour, path, on, travel, setParty } = await springTour();
    await setParty([sam]);
    const show = await on('2027-03-12');
    await show.add('Load In', '9:00');
    await pm.assign(show.show, ana);
    const { venueId } = show.show;
    const copy = (date: string, withCrew: boolean) =>
      pm.post(`${show.path}/duplicates`, { tourId: tour.id, venueId, date, status: 'draft', withCrew });
    const [bare, crewed] = [
      new ShowDay(pm, await copy('2027-03-15', false)),
      new ShowDay(pm, await copy('2027-03-16', true)),
    ];
    expect(await bare.calls()).toEqual(['09:00 Sam']);
    expect(await namesOn(crewed)).toEqual(['Ana', 'Sam']);

    await travel('2027-03-13');
    await pm.post(`${path}/shows`, {
      shows: [{ venueId, date: '2027-03-17', status: 'draft' }],
      days: [{ kind: 'off', date: '2027-03-18' }],
    });
    const oneOff = await on('2027-03-19', { tourId: null });
    await oneOff.change({ tourId: tour.id });
    expect((await sam.get('/shows')).items).toHaveLength(5);
    expect((await sam.get('/tour-days')).items).toHaveLength(2);

    const other = await pm.post('/tours', SPRING);
    await pm.put(`/tours/${other.id}/party`, { people: [{ memberId: ana.memberId, role: 'Tech' }] });
    await oneOff.change({ tourId: other.id });
    expect(await namesOn(oneOff)).toEqual(['Ana']);
    await oneOff.change({ tourId: null });
    expect((await crewOf(oneOff)).map(({ displayName, party }) => [displayName, party])).toEqual([
      ['Ana', undefined],
    ]);
  });

  test('does not undo what a manager did on one day, until the person leaves and joins again', async () => {
    const { pm, sam, ana, on, setParty, setCalls } = await springTour();
    const [friday, saturday] = [await on('2027-03-12'), await on('2027-03-13')];
    await setParty([sam, ana]);
    await pm.delete(`/assignments/${(await seatOf(friday, sam)).id}`);
    await pm.patch(`/assignments/${(await seatOf(saturday, ana)).id}`, { role: 'Driver' });

    await setParty([sam, ana], 'Rigger');
    await setCalls([{ minutesBefore: 15 }]);
    await friday.change({ date: '2027-03-11' });
    expect(await crewOf(friday)).toMatchObject([{ displayName: 'Ana', role: 'Rigger' }]);
    expect(await crewOf(saturday)).toMatchObject([{ role: 'Driver' }, { role: 'Rigger' }]);

    await setParty([ana]);
    await setParty([ana, sam]);
    expect(await namesOn(friday)).toEqual(['Ana', 'Sam']);
  });

  test('is hidden from a local hand, with every other day, however many shows they work', async () => {
    const { pm, sam, ana, path, on, travel, setParty } = await springTour();
    await setParty([sam]);
    expect((await sam.get('/tours')).items).toHaveLength(1);
    const [show, flight] = [await on('2027-03-12'), await travel('2027-03-13')];
    await pm.assign(show.show, ana);

    expect((await sam.get(`${path}/party`)).items).toHaveLength(1);
    expect((await ana.get('/tour-days')).items).toEqual([]);
    for (const hidden of [`${path}/party`, flight.path])
      expect((await ana.attempt('GET', hidden)).status).toBe(404);
    expect((await seatOf(show, ana)).party).toBeUndefined();
    const ownDay = { startDate: '2027-03-12', endDate: '2027-03-12' };
    expect([await ana.get(path), ...(await ana.get('/tours')).items]).toMatchObject([ownDay, ownDay]);
    expect(await sam.get(path)).toMatchObject(SPRING);
  });

  test('refuses a stranger, a repeated person and an overwrite, and changes nothing', async () => {
    const { pm, sam, ana, path, setParty } = await springTour();
    await setParty([sam]);
    const stranger = await server.owner();
    const put = async (people, basedOn?) =>
      (
        await pm.attempt('PUT', `${path}/party`, {
          people: people.map(({ memberId }) => ({ memberId, role: 'Tech' })),
          basedOn,
        })
      ).status;

    expect([
      await put([stranger]),
      await put([ana, ana]),
      await put([ana], []),
      await put([sam], []),
    ]).toEqual([404, 422, 409, 200]);
    expect((await pm.get(`${path}/party`)).items).toMatchObject([{ displayName: 'Sam' }]);
  });

  test('keeps the place and call of someone who returns through an invite', async () => {
    const { pm, sam, path, on, setParty, setCalls } = await springTour();
    await pm.delete(`/members/${sam.memberId}`);
    const invite = await pm.post('/members', { email: sam.email, role: 'crew' });
    await setParty([{ memberId: invite.id }]);
    await setCalls([{ memberId: invite.id, minutesBefore: 45 }]);
    await sam.accept(invite.inviteCode);

    const day = await on('2027-03-12');
    await day.add('Load In', '9:00');
    expect(await callOf(day, sam)).toBe(day.at('8:15'));
    expect((await pm.get(`${path}/party`)).items).toMatchObject([{ memberId: sam.memberId }]);
  });
});

describe("a tour's call", () => {
  test('is not needed for the app to ask someone to confirm', async () => {
    const { pm, sam, on, setParty } = await springTour();
    const day = await on('2027-03-12');
    await setParty([sam]);
    const isAsked = async (person) => describeDayThread(await person.get(day.path)).asksMeToConfirm;

    expect(await callOf(day, sam)).toBeNull();
    expect([await isAsked(sam), await isAsked(pm)]).toEqual([true, false]);
    await day.add('Load In', '9:00');
    expect([await isAsked(sam), await isAsked(pm)]).toEqual([true, false]);
  });

  test('is empty, then follows the first item, then its named item once that is added, renamed or imported', async () => {
    const { pm, sam, on, setParty, setCalls } = await springTour();
    const day = await on('2027-03-12');
    await setParty([sam]);
    await setCalls([{ department: 'audio', label: 'Load In', minutesBefore: 30 }]);
    expect(await callOf(day, sam)).toBeNull();
    await day.change({ date: '2027-03-11' });

    const lobby = await day.add('Lobby call', '7:00');
    expect(await seatOf(day, sam)).toMatchObject({
      callTime: day.at('7:00'),
      follows: { minutesBefore: 0 },
      tourCall: { minutesBefore: 30 },
    });
    await day.edit(lobby, { label: 'Breakfast' });
    expect(await callOf(day, sam)).toBe(day.at('6:30'));
    await day.edit(lobby, { label: 'Bus call', startsAt: day.at('7:10') });
    await day.push(lobby, 5);
    expect(await callOf(day, sam)).toBe(day.at('7:15'));
    const getIn = await day.add('Get in', '9:00');
    await day.edit(getIn, { label: 'LOAD-IN' });
    expect(await callOf(day, sam)).toBe(day.at('8:30'));
    await day.push(getIn, 20);
    expect(await callOf(day, sam)).toBe(day.at('8:50'));

    await pm.delete(`/schedule-items/${getIn.id}`);
    expect(await callOf(day, sam)).toBe(day.at('7:15'));
    await pm.post(`${day.path}/schedule-imports`, {
      rows: [{ label: 'Load In', start: 600 }],
      removeIds: [lobby.id],
    });
    expect(await callOf(day, sam)).toBe(day.at('9:30'));
    await pm.delete(`/schedule-items/${(await day.items())[0].id}`);
    expect(await seatOf(day, sam)).toMatchObject({ callTime: null, follows: null });
  });

  test("is the person's own, else their department's, else everyone's", async () => {
    const { pm, sam, ana, on, setParty, setCalls } = await springTour();
    const day = await on('2027-03-12');
    await day.add('Load In', '9:00');
    await day.add('Soundcheck', '16:00');
    await setParty([sam, ana]);
    expect(await day.calls()).toEqual(['09:00 Ana', '09:00 Sam']);

    const rules = [{ minutesBefore: 15 }, { department: 'Audio', label: 'Load In', minutesBefore: 30 }];
    const device = await sam.connect();
    expect(await setCalls(rules)).toMatchObject({ rules, labels: ['Load In', 'Soundcheck'] });
    expect((await device.next('notification')).body).toBe('Your call is now Fri Mar 12, 8:30 AM CST');
    expect(await day.calls()).toEqual(['08:30 Sam', '08:45 Ana']);
    await setCalls([...rules, { memberId: sam.memberId, label: 'Sound check', minutesBefore: 60 }]);
    await pm.patch(`/members/${ana.memberId}`, { department: 'Audio' });
    expect(await day.calls()).toEqual(['08:30 Ana', '15:00 Sam']);
  });

  test('is told once, however many days it moves', async () => {
    const { pm, sam, on, setParty, setCalls } = await springTour();
    const days = [await on('2027-03-12'), await on('2027-03-13'), await on('2027-03-15')];
    for (const day of days) await day.add('Load In', '9:00');
    await setParty([sam]);
    const device = await sam.connect();

    await setCalls([{ label: 'Load In', minutesBefore: 30 }]);
    const missed = JSON.stringify(await sam.get('/notifications'));
    expect(missed.match(/Your call is now/g)).toHaveLength(1);
    await pm.delete(`/assignments/${(await seatOf(days[2], sam)).id}`);
    expect([(await device.next('notification')).body, (await device.next('notification')).body]).toEqual([
      'Your call is now Fri Mar 12, 8:30 AM CST. 2 other days changed too',
      'You are no longer on this show',
    ]);
  });

  test('leaves a call set by hand, until that is given up', async () => {
    const { pm, sam, ana, on, setParty, setCalls } = await springTour();
    const day = await on('2027-03-12');
    const doors = await day.add('Doors', '19:00');
    await pm.assign(day.show, ana, { follows: { itemId: doors.id, minutesBefore: 60 } });
    await setParty([sam, ana]);
    const seat = `/assignments/${(await seatOf(day, sam)).id}`;
    await pm.patch(seat, { callTime: day.at('12:00') });

    const rules = [{ label: 'Load In', minutesBefore: 30 }];
    expect((await setCalls(rules)).dayCallCount).toBe(2);
    await day.add('Load In', '9:00');
    expect(await day.calls()).toEqual(['12:00 Sam', '18:00 Ana']);
    await pm.patch(seat, { useTourCall: true });
    expect(await day.calls()).toEqual(['08:30 Sam', '18:00 Ana']);
    expect((await setCalls(rules, { replaceDayCalls: true })).dayCallCount).toBe(0);
    expect(await day.calls()).toEqual(['08:30 Ana', '08:30 Sam']);
  });

  test('is refused for an outsider, twice for one department, or over an unseen change', async () => {
    const { pm, ana, path, setCalls } = await springTour();
    await setCalls([{ minutesBefore: 15 }]);
    const put = async (body) => (await pm.attempt('PUT', `${path}/calls`, body)).status;
    const twice = ['Audio', 'AUDIO'].map((department) => ({ department, minutesBefore: 0 }));

    expect(await put({ rules: [{ memberId: ana.memberId, minutesBefore: 0 }] })).toBe(422);
    expect(await put({ rules: twice })).toBe(422);
    expect(await put({ rules: [], basedOn: [{ minutesBefore: 20 }] })).toBe(409);
    expect((await pm.get(`${path}/calls`)).rules).toMatchObject([{ minutesBefore: 15 }]);
  });
});
