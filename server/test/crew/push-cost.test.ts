import { describeRestCost, restCosts } from '@crew/core/crew/push-cost';
import { planPush } from '@crew/core/schedule/push';
import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile({ now: NOW });

/** What the push's preview says. */
async function costOf(day, from, minutes: number, namesShown?: number) {
  const list = async (part: string) => (await day.pm.get(`${day.path}/${part}`)).items;
  const items = await day.items();
  const { moves } = planPush(items, { fromItemId: from.id, minutes });
  const after = items.map((item) => moves.find(({ before }) => before === item)?.after ?? item);
  const costs = restCosts(await list('duties'), await list('assignments'), items, after);
  return costs.map((cost) => describeRestCost(cost, namesShown));
}

async function twoNights() {
  const day = await ShowDay.create(server);
  const next = new ShowDay(day.pm, await day.pm.createShow({ date: '2027-03-13' }, { name: 'The Foundry' }));
  return { day, next, loadOut: await day.add('Load Out', '23:00-24:00') };
}

test('a push names those whose rest it makes short, as the warnings do once it is made', async () => {
  const { day, next, loadOut } = await twoNights();
  for (const [name, call] of Object.entries({ Ali: '8:10', Bo: '8:10', Cy: '7:30', Di: '12:00' })) {
    await day.pm.assign(next.show, await day.join(name), { callTime: next.at(call) });
  }
  expect(await costOf(day, loadOut, -10)).toEqual([]);
  expect(await costOf(day, loadOut, 10)).toEqual([
    'Cy would have only 7 h 20 min of rest before The Foundry on Sat Mar 13',
  ]);
  expect((await costOf(day, loadOut, 30, 1))[1]).toBe(
    'Ali and 1 more would have only 7 h 40 min of rest before The Foundry on Sat Mar 13',
  );
  expect((await costOf(day, loadOut, 8 * 60))[0]).toBe(
    'Cy would have no rest before The Foundry on Sat Mar 13',
  );

  await day.push(loadOut, 30);
  const { items } = await day.pm.get(`${day.path}/crew-warnings`);
  expect(items.map(({ message }) => /^(\w+) has only (.*) of rest/.exec(message).slice(1).join(' '))).toEqual(
    ['Ali 7 h 40 min', 'Bo 7 h 40 min', 'Cy 7 h'],
  );
});

test('a push to an earlier time counts the calls that follow it, and a departure before the call', async () => {
  const { day, next } = await twoNights();
  const loadIn = await next.add('Load In', '9:00-11:00');
  const [ali, bo] = [await day.join('Ali'), await day.join('Bo')];
  await day.pm.assign(next.show, ali, { follows: { itemId: loadIn.id, minutesBefore: 30 } });
  await day.pm.assign(next.show, bo, { callTime: next.at('14:00') });
  expect(await costOf(next, loadIn, -60)).toEqual([
    'Ali would have only 7 h 30 min of rest after Harbour Hall on Fri Mar 12',
  ]);
  const van = await next.add('Van', '8:15-8:45', { to: 'Detroit' });
  expect(await costOf(next, van, -20)).toEqual([
    'Ali and Bo would have only 7 h 55 min of rest after Harbour Hall on Fri Mar 12',
  ]);
});
