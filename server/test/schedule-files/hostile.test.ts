import { expect, test } from 'vitest';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';
import { expectBombsRefused, preview } from './bombs';

const server = await serverForFile({ now: NOW });

test('a workbook that takes all memory ends only its own read', { timeout: 90_000 }, async () => {
  await expectBombsRefused(await ShowDay.create(server));
});

test('a cell of 300,000 dashes is cut and marked, and the rest is read', async () => {
  const day = await ShowDay.create(server);
  const { body } = await preview(day, `Time,Item\n6pm,a${'-'.repeat(300_000)}b\n7pm,Doors`);
  expect(body).toMatchObject({
    items: [{ label: `a${'-'.repeat(118)}…`, note: `a${'-'.repeat(998)}…` }, { label: 'Doors' }],
    guesses: [
      [
        { message: 'Its note was cut to fit' },
        { message: 'Its name was cut to fit, and goes on in its note' },
      ],
      [],
    ],
  });
});

test(
  "one organisation's many files are refused, and another's is still read",
  { timeout: 90_000 },
  async () => {
    const [busy, other] = [await ShowDay.create(server), await ShowDay.create(server)];
    const many = Promise.all(Array.from({ length: 14 }, () => preview(busy, '7pm Doors')));
    expect((await preview(other, '7pm Doors')).status).toBe(200);
    expect(new Set((await many).map(({ status }) => status))).toEqual(new Set([200, 429]));
  },
);
