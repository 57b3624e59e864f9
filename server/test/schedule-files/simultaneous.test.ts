import { expect, test, vi } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** Imports Doors at 19:00. `meanwhile` runs after the import has read the schedule, and before it is saved. */
async function importOvertaken(meanwhile: (day: ShowDay) => Promise<unknown>, fields = {}) {
  const day = await ShowDay.create(server);
  const { store } = server.context;
  const overtaken = vi.spyOn(store, 'snapshot').mockImplementation(async (work) => {
    overtaken.mockRestore();
    const seen = await store.snapshot(work);
    await meanwhile(day);
    return seen;
  });
  const rows = [{ label: 'Doors', start: 19 * 60 }];
  const answer = await day.pm.attempt('POST', `${day.path}/schedule-imports`, { rows, ...fields });
  return { ...answer, sheet: await day.sheet() };
}

const addDoors = (day: ShowDay) => day.add('Doors', '18:00');

test('an import matches an item that was added while it was worked out, and doubles nothing', async () => {
  expect(await importOvertaken(addDoors)).toEqual({
    status: 200,
    body: { added: 0, changed: 1, removed: 0 },
    sheet: ['19:00 Doors'],
  });
});

test('an import that names its revision is refused by such a change', async () => {
  expect(await importOvertaken(addDoors, { revision: 0 })).toMatchObject({
    status: 409,
    sheet: ['18:00 Doors'],
  });
});

test.each([{ date: '2027-03-20' }, { timezone: 'Europe/Berlin' }])(
  'an import follows an empty show that has just moved to %j',
  async (move) => {
    expect(await importOvertaken((day) => day.change(move))).toMatchObject({ sheet: ['19:00 Doors'] });
  },
);

test('an import is refused by a show that has just been cancelled', async () => {
  expect(await importOvertaken((day) => day.change({ status: 'cancelled' }))).toMatchObject({
    status: 422,
    sheet: [],
  });
});
