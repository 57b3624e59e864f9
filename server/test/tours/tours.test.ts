import { describe, expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });
const SPRING = { name: 'Spring tour', startDate: '2027-03-12', endDate: '2027-04-18' };

async function springTour() {
  const pm = await server.owner();
  const tour = await pm.post('/tours', SPRING);
  const on = async (date: string, timezone = 'America/Chicago', fields = {}) =>
    new ShowDay(pm, await pm.createShow({ tourId: tour.id, date, ...fields }, { timezone }));
  return { pm, tour, path: `/tours/${tour.id}`, on };
}

describe('a tour', () => {
  test('is edited, never ends before it starts, and is deleted without its shows', async () => {
    const { pm, path, on } = await springTour();
    const day = await on('2027-03-12');
    await pm.post(`${path}/days`, { kind: 'off', date: '2027-03-13' });

    expect(await pm.patch(path, { name: 'Long way round' })).toMatchObject({
      ...SPRING,
      name: 'Long way round',
      showCount: 1,
    });
    expect((await pm.get(day.path)).tourName).toBe('Long way round');
    expect(await pm.attempt('PATCH', path, { endDate: '2027-03-01' })).toEqual({
      status: 422,
      body: { message: 'A tour cannot end before it starts' },
    });
    expect((await pm.patch(path, {})).endDate).toBe(SPRING.endDate);

    await pm.delete(path);
    expect(await pm.get(day.path)).toMatchObject({ tourId: null, tourName: null });
    expect((await pm.get('/tour-days')).items).toEqual([]);
  });

  test('cannot be cut short of a show or day, unless the show is cancelled', async () => {
    const { pm, path, on } = await springTour();
    const last = await on('2027-04-10');
    await pm.post(`${path}/days`, { kind: 'travel', date: '2027-03-13' });
    const refusalOf = async (patch) => (await pm.attempt('PATCH', path, patch)).body.message;

    expect(await refusalOf({ endDate: '2027-04-09' })).toMatch('leave out the show on Sat Apr 10');
    expect(await refusalOf({ startDate: '2027-03-14' })).toMatch('leave out the travel day on Sat Mar 13');
    expect(await pm.get(path)).toMatchObject(SPRING);
    await pm.patch(path, { startDate: '2027-03-13', endDate: '2027-04-10' });
    await last.change({ status: 'cancelled' });
    expect((await pm.patch(path, { endDate: '2027-04-01' })).endDate).toBe('2027-04-01');
    await last.change({ status: 'confirmed' });
    expect((await pm.get(path)).endDate).toBe('2027-04-10');
  });

  test('widens for a show or day that is added, moved or copied outside it', async () => {
    const { pm, tour, path, on } = await springTour();
    const span = async () => pm.get(path).then(({ startDate, endDate }) => `${startDate} ${endDate}`);
    const day = await on('2027-04-19');
    const off = await pm.post(`${path}/days`, { kind: 'off', date: '2027-03-11' });
    expect(await span()).toBe('2027-03-11 2027-04-19');

    await day.change({ date: '2027-04-20' });
    await pm.patch(`/tour-days/${off.id}`, { date: '2027-03-10' });
    expect(await span()).toBe('2027-03-10 2027-04-20');

    await pm.post(`${day.path}/duplicates`, { ...day.show, date: '2027-04-21' });
    await pm.patch(`/shows/${(await pm.createShow({ date: '2027-03-09' })).id}`, { tourId: tour.id });
    expect(await span()).toBe('2027-03-09 2027-04-21');
  });

  test("that is new reaches another manager's list, which devices keep with the shows", async () => {
    const pm = await server.owner();
    const device = await (await pm.invite('Ana', { role: 'pm' })).connect();
    await pm.post('/tours', SPRING);
    expect(await device.next('changed', ({ subject }) => subject === 'shows')).toEqual({ subject: 'shows' });
  });

  test('is seen by crew on one of its shows, and its travel days by those who are on them', async () => {
    const { pm, path, on } = await springTour();
    const [first] = [await on('2027-03-12'), await on('2027-03-15')];
    const travel = await pm.post(`${path}/days`, { kind: 'travel', date: '2027-03-13', note: 'Ref QX7K2P' });
    const sam = await pm.invite('Sam');
    const daysOfSam = async (query = '') => (await sam.get(`/tour-days${query}`)).items;
    expect((await sam.get('/tours')).items).toEqual([]);
    expect(await daysOfSam()).toEqual([]);
    expect((await sam.attempt('GET', path)).status).toBe(404);

    await pm.assign(first.show, sam);
    expect((await sam.get(path)).showCount).toBe(1);
    expect(await daysOfSam(`?tourId=${travel.tourId}`)).toEqual([]);

    /** Each change must also tell Sam's device to fetch the days again. */
    async function daysAfter(change: () => Promise<unknown>) {
      const device = await sam.connect();
      await change();
      expect(await device.next('changed', ({ subject }) => subject === 'tours')).toEqual({
        subject: 'tours',
      });
      return daysOfSam('?from=2027-03-13&to=2027-03-13');
    }
    const setParty = (people) => () => pm.put(`${path}/party`, { people });
    expect(await daysAfter(setParty([{ memberId: sam.memberId, role: 'Audio' }]))).toEqual([travel]);
    expect(await daysAfter(setParty([]))).toEqual([]);
    expect(await daysAfter(() => pm.assign(travel, sam))).toEqual([{ ...travel, note: null }]);
    expect(await daysAfter(() => pm.delete(`/tour-days/${travel.id}`))).toEqual([]);
  });

  test('takes many dates at once, all or none, and a repeat adds nothing', async () => {
    const { pm, path } = await springTour();
    const venueId = (await pm.createVenue()).id;
    const foreignId = (await (await server.owner()).createVenue()).id;
    const shows = ['2027-03-12', '2027-05-01'].map((date) => ({ date, venueId, status: 'draft' }));
    const days = [{ kind: 'off', date: '2027-03-13' }];

    const refused = await pm.attempt('POST', `${path}/shows`, {
      shows: [shows[0], { ...shows[1], venueId: foreignId }],
    });
    expect(refused.status).toBe(404);
    expect((await pm.post(`${path}/shows`, { shows, days })).items).toHaveLength(2);
    expect((await pm.post(`${path}/shows`, { shows, days })).items).toEqual([]);
    expect(await pm.get(path)).toMatchObject({ showCount: 2, endDate: '2027-05-01' });
    expect((await pm.get('/tour-days')).items).toHaveLength(1);
  });
});

describe('a template', () => {
  async function clubDay(pm) {
    const source = new ShowDay(pm, await pm.createShow({ date: '2027-03-05' }));
    await source.add('Load In', '9:00');
    await source.add('Curfew', '23:00', { locked: true });
    await source.add('Bus call', '26:30');
    return pm.post('/templates', { name: 'Club day', showId: source.show.id });
  }

  test("gives each show the same clock times in the show's own zone", async () => {
    const { pm, on } = await springTour();
    const template = await clubDay(pm);
    const [madrid, denver] = [
      await on('2027-08-01', 'Europe/Madrid'),
      await on('2027-03-20', 'America/Denver'),
    ];
    await denver.add('load in', '10:00');
    await denver.add('Radio visit', '14:00');

    const uses = `/templates/${template.id}/uses`;
    expect(await pm.post(uses, { showIds: [madrid.show.id, denver.show.id] })).toEqual({
      added: 5,
      changed: 1,
      removed: 0,
    });
    expect(await madrid.items()).toMatchObject([
      { startsAt: '2027-08-01T07:00:00.000Z' },
      { locked: true },
      {},
    ]);
    expect(await denver.sheet()).toEqual([
      '09:00 load in',
      '14:00 Radio visit',
      '23:00 Curfew',
      '02:30 +1 Bus call',
    ]);
    expect(await pm.post(uses, { showIds: [denver.show.id], removeOthers: true })).toEqual({
      added: 0,
      changed: 0,
      removed: 1,
    });
  });

  test('changes no show until every time in a clock change is settled', async () => {
    const { pm, on } = await springTour();
    const uses = `/templates/${(await clubDay(pm)).id}/uses`;
    const days = [await on('2027-03-12'), await on('2027-03-13'), await on('2027-03-27', 'Europe/Madrid')];
    const showIds = days.map(({ show }) => show.id);

    const { status, body } = await pm.attempt('POST', uses, { showIds });
    expect(status).toBe(422);
    expect(body.unsettled.map(({ name }) => name)).toEqual(['Bus call', 'Bus call']);
    expect(await days[0].items()).toEqual([]);

    await pm.post(uses, {
      showIds,
      settled: body.unsettled.map(({ key, choices }) => ({ key, instant: choices[0].instant })),
    });
    expect((await days[1].sheet()).at(-1)).toBe('03:30 +1 Bus call');
  });

  test("has a name of its own, needs a schedule, and stays away from other organisations' shows", async () => {
    const { pm, on } = await springTour();
    const template = await clubDay(pm);
    const day = await on('2027-03-12');
    const save = (name: string) => pm.attempt('POST', '/templates', { name, showId: day.show.id });
    expect((await save('Empty')).body.message).toBe('This show has no schedule to save yet');
    await day.add('Doors', '19:00');
    expect((await save('CLUB DAY')).body.message).toContain('already a template');

    const foreign = await ShowDay.create(server);
    expect(
      (await pm.attempt('POST', `/templates/${template.id}/uses`, { showIds: [foreign.show.id] })).status,
    ).toBe(404);
    expect((await pm.get('/templates')).items).toEqual([{ id: template.id, name: 'Club day', itemCount: 3 }]);
    await pm.delete(`/templates/${template.id}`);
    expect((await pm.get('/templates')).items).toEqual([]);
  });
});

describe('crew for a whole tour', () => {
  test("follow each day's first item, and keep a call they already have", async () => {
    const { pm, path, on } = await springTour();
    const [friday, saturday, bare] = [await on('2027-03-12'), await on('2027-03-20'), await on('2027-03-21')];
    await on('2027-03-22', 'America/Chicago', { status: 'cancelled' });
    await friday.add('Doors', '19:00');
    const loadIn = await friday.add('Load In', '9:00');
    await saturday.add('Rigging', '7:00');
    const sam = await saturday.join('Sam', { callTime: saturday.at('12:00') });
    const ana = await pm.invite('Ana');
    const crew = [sam, ana].map(({ memberId }) => ({ memberId, role: 'Audio' }));

    expect(await pm.post(`${path}/assignments`, { crew, minutesBefore: 30 })).toEqual({
      assigned: 3,
      unscheduled: [{ id: bare.show.id, date: '2027-03-21' }],
    });
    await friday.retime(loadIn, '8:00');
    const callsOf = async (person) => (await person.get('/shows')).items.map(({ myCallTime }) => myCallTime);
    expect(await callsOf(ana)).toEqual([friday.at('7:30'), saturday.at('6:30')]);
    expect(await callsOf(sam)).toEqual([friday.at('7:30'), saturday.at('12:00')]);
  });

  test('are warned about on both days of a short night', async () => {
    const { pm, path, on } = await springTour();
    const [friday, saturday] = [await on('2027-03-19'), await on('2027-03-20')];
    await friday.add('Load Out', '23:00-25:00');
    await saturday.add('Load In', '7:00');
    const { memberId } = await pm.invite('Sam');
    await pm.post(`${path}/assignments`, { crew: [{ memberId, role: 'Audio' }], minutesBefore: 0 });

    expect((await pm.get(`${path}/crew-warnings`)).items).toMatchObject([
      { showId: friday.show.id, kind: 'short-rest', message: expect.stringContaining('only 6 h') },
      { showId: saturday.show.id, kind: 'short-rest' },
    ]);
  });
});

test('a duplicate has the same clock times in its own zone, with its calls tied to its own items', async () => {
  const day = await ShowDay.create(server);
  const loadIn = await day.add('Load In', '9:00-11:00', { stage: 'Dock' });
  const sam = await day.join('Sam', { follows: { itemId: loadIn.id, minutesBefore: 30 } });
  const ana = await day.join('Ana', { callTime: day.at('12:00') });
  const venueId = (await day.pm.createVenue({ timezone: 'Europe/Madrid' })).id;
  const input = { venueId, date: '2027-08-01', status: 'draft' };

  const copy = new ShowDay(day.pm, await day.pm.post(`${day.path}/duplicates`, { ...input, withCrew: true }));
  expect(await copy.items()).toMatchObject([{ startsAt: '2027-08-01T07:00:00.000Z', stage: 'Dock' }]);
  await copy.retime((await copy.items())[0], '10:00');
  expect((await sam.get(copy.path)).myCallTime).toBe(copy.at('9:30'));
  expect((await ana.get(copy.path)).myCallTime).toBe(copy.at('12:00'));
  expect(await day.sheet()).toEqual(['09:00-11:00 Load In']);

  const alone = await day.pm.post(`${day.path}/duplicates`, input);
  expect((await day.pm.get(`/shows/${alone.id}/assignments`)).items).toEqual([]);
});
