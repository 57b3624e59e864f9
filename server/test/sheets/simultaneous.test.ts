import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** Another manager adds Doors after the import has read the schedule, and before it is saved. */
async function importOvertaken(fields = {}) {
  const day = await ShowDay.create(server);
  const { store } = server.context;
  const { snapshot } = store;
  store.snapshot = async (work) => {
    store.snapshot = snapshot;
    const seen = await snapshot(work);
    await day.add('Doors', '18:00');
    return seen;
  };
  const rows = [{ label: 'Doors', start: 19 * 60 }];
  const answer = await day.pm.attempt('POST', `${day.path}/schedule-imports`, { rows, ...fields });
  return { ...answer, sheet: await day.sheet() };
}

test('an import matches an item that was added while it was worked out, and doubles nothing', async () => {
  expect(await importOvertaken()).toEqual({
    status: 200,
    body: { added: 0, changed: 1, removed: 0 },
    sheet: ['19:00 Doors'],
  });
});

test('an import that names its revision is refused by such a change', async () => {
  expect(await importOvertaken({ revision: 0 })).toMatchObject({ status: 409, sheet: ['18:00 Doors'] });
});
