import { CURSOR_HEADER } from '@crew/core/changes';
import { ITEM_LIMIT } from '@crew/core/schedule/schemas';
import { expect, onTestFinished, test, vi } from 'vitest';
import { UNPUBLISHED_LIMIT_SECONDS } from '../../src/realtime/unpublished';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** Three empty days, and a call that gives each a Load In. */
async function tourAndTemplate(loadIn = '9:00') {
  const source = await ShowDay.create(server);
  const { pm } = source;
  await source.add('Load In', loadIn);
  const template = await pm.post('/templates', { name: 'Club day', showId: source.show.id });
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-04-01', endDate: '2027-04-03' });
  const { items } = await pm.post(`/tours/${tour.id}/shows`, {
    shows: [1, 2, 3].map((day) => ({
      date: `2027-04-0${day}`,
      venueId: source.show.venueId,
      status: 'draft',
    })),
  });
  const apply = () =>
    pm.attempt('POST', `/templates/${template.id}/uses`, { showIds: items.map(({ id }) => id) });
  const days = items.map((show) => new ShowDay(pm, show));
  const itemCounts = () => Promise.all(days.map(async (day) => (await day.items()).length));
  return { pm, tour, days, apply, itemCounts };
}

/** Runs `interrupt` straight after the commit that gives `day` its first item. */
function onceFilled(day: ShowDay, interrupt: () => Promise<unknown>) {
  const { store } = server.context;
  const write = store.write.bind(store);
  const commits = vi.spyOn(store, 'write').mockImplementation(async (work) => {
    const result = await write(work);
    if ((await day.items()).length === 0) return result;
    commits.mockRestore();
    await interrupt();
    return result;
  });
  onTestFinished(() => commits.mockRestore());
}

test('a refusal on the last date leaves the earlier ones as they were', async () => {
  const { pm, days, apply, itemCounts } = await tourAndTemplate();
  const rows = Array.from({ length: ITEM_LIMIT }, (_, cue) => ({ label: `Cue ${cue}`, start: 600 + cue }));
  await pm.post(`${days[2].path}/schedule-imports`, { rows });

  expect(await apply()).toEqual({
    status: 422,
    body: { message: 'A show can have at most 500 schedule items' },
  });
  expect(await itemCounts()).toEqual([0, 0, ITEM_LIMIT]);
  expect((await pm.get(`${days[0].path}/schedule-history`)).items).toEqual([]);
});

test('others can write between its dates; stopped by that, it says how far it got and a repeat finishes', async () => {
  const { pm, days, apply, itemCounts } = await tourAndTemplate();
  const device = await pm.connect();
  onceFilled(days[0], () => days[2].change({ status: 'cancelled' }));

  expect((await apply()).body.message).toBe(
    'Stopped after 2 of 3 dates. The show on Sat Apr 3 is cancelled. Leave it out',
  );
  expect(await itemCounts()).toEqual([1, 1, 0]);
  await device.next('changed', ({ subject }) => subject === 'schedule');

  await pm.patch(days[2].path, { status: 'confirmed' });
  expect((await apply()).body).toEqual({ added: 1, changed: 0, removed: 0 });
  expect(await itemCounts()).toEqual([1, 1, 1]);
});

test.each([true, false])(
  'devices fetch everything again only if saved dates were never published: %s',
  async (fails) => {
    const { pm, days, apply, itemCounts } = await tourAndTemplate();
    const { store, jobs } = server.context;
    const cursor = (await pm.fetch('GET', '/me')).headers.get(CURSOR_HEADER);
    const device = await pm.connect();
    let failing;
    if (fails) {
      const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
      onTestFinished(() => logged.mockRestore());
      onceFilled(
        days[0],
        async () => (failing = vi.spyOn(store, 'write').mockRejectedValue(new Error('Gone'))),
      );
    }
    await apply();
    failing?.mockRestore();
    expect(await itemCounts()).toEqual(fails ? [1, 0, 0] : [1, 1, 1]);
    if (!fails) await device.next('changed', ({ subject }) => subject === 'schedule');

    // PostgreSQL's signals arrive a moment after their commit, so the first turn may be too early.
    await vi.waitFor(async () => {
      server.clock.advance({ seconds: UNPUBLISHED_LIMIT_SECONDS });
      await jobs.runAll();
      expect(device.socket.connected).toBe(!fails);
    }, 10_000);
    const { changes } = await (await pm.connect({ changes: cursor, talkback: cursor })).next('missed');
    expect(changes).toEqual(fails ? undefined : expect.arrayContaining([{ subject: 'schedule' }]));
  },
);

test('a date moved onto a clock change meanwhile is asked about, not passed over', async () => {
  const { days, apply, itemCounts } = await tourAndTemplate('26:30');
  onceFilled(days[0], () => days[2].change({ date: '2027-03-13' }));

  expect((await apply()).body).toMatchObject({
    message: expect.stringContaining('Stopped after 2 of 3 dates. Load In: 2:30 AM does not exist'),
    unsettled: [{ name: 'Load In' }],
  });
  expect(await itemCounts()).toEqual([1, 1, 0]);
});

test("a tour's crew cannot be put on a show that has left it", async () => {
  const { pm, tour, days } = await tourAndTemplate();
  await days[2].change({ tourId: null });
  const input = {
    crew: [{ memberId: pm.memberId, role: 'Audio' }],
    minutesBefore: 0,
    showIds: days.map(({ show }) => show.id),
  };
  expect((await pm.attempt('POST', `/tours/${tour.id}/assignments`, input)).status).toBe(404);
});

test('crew hear of a whole tour in one event, once all of it is there', async () => {
  const { pm, tour, apply } = await tourAndTemplate();
  await apply();
  const sam = await pm.invite('Sam');
  const device = await sam.connect();
  const crew = [{ memberId: sam.memberId, role: 'Audio' }];

  const assigning = pm.post(`/tours/${tour.id}/assignments`, { crew, minutesBefore: 0 });
  expect(await device.next('changed', ({ subject }) => subject === 'shows')).toEqual({ subject: 'shows' });
  expect((await sam.get('/shows')).items).toHaveLength(3);
  await assigning;
});

test('the same dates sent twice at once are added once', async () => {
  const { pm, tour, days } = await tourAndTemplate();
  const shows = [4, 5, 6].map((day) => ({
    date: `2027-04-0${day}`,
    venueId: days[0].show.venueId,
    status: 'draft',
  }));
  const send = () =>
    pm.post(`/tours/${tour.id}/shows`, { shows, days: [{ kind: 'off', date: '2027-04-07' }] });

  await Promise.all([send(), send()]);
  expect(await pm.get(`/tours/${tour.id}`)).toMatchObject({ showCount: 6, endDate: '2027-04-07' });
  expect((await pm.get('/tour-days')).items).toHaveLength(1);
});
