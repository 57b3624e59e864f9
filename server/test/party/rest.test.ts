import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** Sam travels, and Friday ends at 1:00 AM. */
async function lateFriday() {
  const pm = await server.owner();
  const tour = await pm.post('/tours', { name: 'Spring', startDate: '2027-03-19', endDate: '2027-03-21' });
  const path = `/tours/${tour.id}`;
  const { memberId } = await pm.invite('Sam', { department: 'Audio' });
  await pm.put(`${path}/party`, { people: [{ memberId, role: 'Monitors' }] });
  await pm.put(`${path}/calls`, { rules: [{ label: 'Load In', minutesBefore: 0 }] });
  async function show(date: string, loadIn: string) {
    const day = new ShowDay(pm, await pm.createShow({ tourId: tour.id, date }));
    await day.add('Load In', loadIn);
    await day.add('Load Out', '23:00-25:00');
    return day;
  }
  const other = async (kind: string) =>
    new ShowDay(pm, await pm.post(`${path}/days`, { kind, date: '2027-03-20' }));
  const warnings = async (day: ShowDay) =>
    (await pm.get(`${day.path}/crew-warnings`)).items.map(({ message }) => message);
  return { pm, friday: await show('2027-03-19', '9:00'), show, other, warnings };
}

const ROUTE = { from: 'Chicago', to: 'Detroit' };

test('a flight before the call ends the rest of those who take it', async () => {
  const { friday, show, warnings } = await lateFriday();
  const saturday = await show('2027-03-20', '14:00');
  const flight = await saturday.add('Flight', '6:00-8:00', { ...ROUTE, departments: ['Lighting'] });
  expect(await warnings(friday)).toEqual([]);

  await saturday.edit(flight, { departments: [] });
  expect(await warnings(saturday)).toEqual(['Sam has only 5 h of rest after Harbour Hall on Fri Mar 19']);
});

test("the night bus is not rest for the party, and does not lengthen a local's day", async () => {
  const { pm, friday, show, warnings } = await lateFriday();
  const saturday = await show('2027-03-20', '10:00');
  await pm.assign(saturday.show, await friday.join('Lou'), { callTime: saturday.at('10:00') });
  await friday.add('Bus', '26:00-32:00', ROUTE);

  expect(await warnings(saturday)).toEqual(['Sam has only 2 h of rest after Harbour Hall on Fri Mar 19']);
});

test('a travel day counts once it has an item, and its end is an instant in any zone', async () => {
  const { friday, show, other, warnings } = await lateFriday();
  const [travel, sunday] = [await other('travel'), await show('2027-03-21', '7:00')];
  expect(await warnings(friday)).toEqual([]);

  await travel.add('Flight', '7:00-24:30', { ...ROUTE, endTimezone: 'America/Detroit' });
  expect(await warnings(friday)).toEqual(['Sam has only 6 h of rest before the travel day on Sat Mar 20']);
  expect(await warnings(sunday)).toEqual([
    'Sam has only 6 h 30 min of rest after the travel day on Sat Mar 20',
  ]);
});

test('on a day off only a journey counts', async () => {
  const { friday, other, warnings } = await lateFriday();
  const off = await other('off');
  await off.add('Breakfast', '7:00');
  expect(await warnings(friday)).toEqual([]);

  await off.add('Train', '8:00-10:00', ROUTE);
  expect(await warnings(friday)).toEqual(['Sam has only 7 h of rest before the day off on Sat Mar 20']);
});
