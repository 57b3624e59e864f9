import { readFileSync } from 'node:fs';
import { SCHEDULE_FILE_BYTE_LIMIT, SCHEDULE_FILE_UNPACKED_LIMIT } from '@crew/core/schedule-files/schemas';
import { describe, expect, test } from 'vitest';
import { previewFile } from '../../src/features/schedule-files/preview';
import { NOW, ShowDay } from '../schedule/show-day';
import { serverForFile } from '../support/vitest-server';
import { workbookOf } from './workbook';

const server = await serverForFile({ now: NOW });

const preview = (day: ShowDay, content, query = '') =>
  day.pm.upload(`${day.path}/schedule-previews${query}`, 'sheet', content);
const apply = (day: ShowDay, body) => day.pm.attempt('POST', `${day.path}/schedule-imports`, body);
const at = (hour: number, minute = 0) => hour * 60 + minute;

describe('a preview', () => {
  test("gives a workbook's items as instants in the show's zone, and saves nothing", async () => {
    const day = await ShowDay.create(server);
    const { status, body } = await preview(
      day,
      readFileSync(new URL('../samples/rundown.xlsx', import.meta.url)),
    );
    expect(status).toBe(200);
    expect(body.items[0]).toEqual({
      label: 'Walk in',
      startsAt: '2027-03-12T16:00:00.000Z',
      endsAt: '2027-03-12T16:26:00.000Z',
      stage: null,
      note: null,
    });
    expect(await day.items()).toEqual([]);
  });

  test('gives the details, and takes the choices that come with the file', async () => {
    const day = await ShowDay.create(server);
    const withChoices = (choices: string) => {
      const form = new FormData();
      form.append('choices', choices);
      form.append('file', new Blob(['Soundcheck TBD\nWifi: lamp-door']), 'sheet');
      return day.pm.attempt('POST', `${day.path}/schedule-previews`, form);
    };
    const { body } = await withChoices(JSON.stringify({ lines: [{ line: 1, role: 'item', start: at(16) }] }));
    expect(body).toMatchObject({ items: [{ label: 'Soundcheck', startsAt: day.at('16:00') }], problems: [] });
    expect(body.details).toEqual([{ label: 'Wifi', text: 'lamp-door' }]);
    expect((await withChoices('{')).status).toBe(422);
  });

  test('refuses a file that is too large, too long or missing, and anyone but a manager', async () => {
    const day = await ShowDay.create(server);
    expect(await preview(day, 'x'.repeat(SCHEDULE_FILE_BYTE_LIMIT + 1))).toEqual({
      status: 413,
      body: { message: 'A schedule file can be at most 5 MB' },
    });
    expect(await preview(day, '7pm Doors\n'.repeat(5_001))).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('5,000 rows') },
    });
    expect((await day.pm.attempt('POST', `${day.path}/schedule-previews`, {})).status).toBe(422);
    const crew = await day.join('Sam');
    expect((await crew.upload(`${day.path}/schedule-previews`, 'sheet', '7pm Doors')).status).toBe(403);
  });

  test.each([
    ['501 items', () => Buffer.from('7pm Doors\n'.repeat(501)), 'at most 500'],
    ['a workbook of 5,001 rows', () => workbookOf({ Day: Array(5_001).fill(['Doors']) }), '5,000 rows'],
    [
      'a workbook that unpacks too far',
      () => workbookOf({ Day: [] }, { 'big.xml': ' '.repeat(SCHEDULE_FILE_UNPACKED_LIMIT) }),
      '50 MB',
    ],
    ['half a workbook', () => workbookOf({ Day: [['7pm', 'Doors']] }).subarray(0, 300), 'cannot be read'],
    ['a PDF', () => Buffer.from('%PDF-1.7\n1 0 obj'), 'That PDF is damaged'],
    ['rich text', () => Buffer.from('{\\rtf1\\ansi\n7pm Doors\\par\n}'), 'not plain text'],
    ['a calendar', () => Buffer.from('BEGIN:VCALENDAR\r\nEND:VCALENDAR'), 'has no events'],
    [
      'other binary data',
      () => Buffer.from(Array.from({ length: 900 }, (_, index) => index * 7)),
      'not plain text, CSV',
    ],
  ])('says what is wrong with %s', async (_name, bytes, message) => {
    const day = { date: '2027-03-12', timezone: 'America/Chicago' };
    await expect(previewFile({ bytes: bytes(), day })).rejects.toThrow(message);
  });
});

describe('a revised sheet', () => {
  test('moves, adds and removes in one go: nothing doubles, calls stay tied, one post goes out', async () => {
    const day = await ShowDay.create(server);
    const loadIn = await day.add('Load In', '9:00-11:00', { note: 'North dock' });
    await day.add('Doors', '19:00');
    const meet = await day.add('Meet and greet', '18:00');
    await day.add('Curfew', '23:00', { locked: true });
    const sam = await day.join('Sam', { follows: { itemId: loadIn.id, minutesBefore: 30 } });

    const { rows } = (await preview(day, '8am LOAD IN\n4pm Soundcheck\n7:30pm Doors')).body;
    const result = await apply(day, { rows, removeIds: [meet.id] });

    expect(result.body).toEqual({ added: 1, changed: 2, removed: 1 });
    expect(await day.sheet()).toEqual([
      '08:00-10:00 Load In',
      '16:00 Soundcheck',
      '19:30 Doors',
      '23:00 Curfew',
    ]);
    expect((await day.items())[0]).toMatchObject({ id: loadIn.id, note: 'North dock' });
    expect((await sam.get(day.path)).myCallTime).toBe(day.at('7:30'));
    const { messages } = await sam.get(`/threads/${day.show.threadId}/messages`);
    expect(messages.map(({ body }) => body)).toEqual([
      'Load In moved 9:00 AM to 8:00 AM\nDoors moved 7:00 PM to 7:30 PM',
    ]);
    expect((await apply(day, { rows })).body).toEqual({ added: 0, changed: 0, removed: 0 });
  });

  test('is refused whole when the schedule changed under its preview, or a removal makes no sense', async () => {
    const day = await ShowDay.create(server);
    const doors = await day.add('Doors', '19:00');
    const rows = [
      { label: 'Doors', start: at(20) },
      { label: 'Show', start: at(21) },
    ];
    const stranger = await (await ShowDay.create(server)).add('Doors', '19:00');

    expect((await apply(day, { rows, revision: 0 })).status).toBe(409);
    expect((await apply(day, { rows, removeIds: [doors.id] })).status).toBe(422);
    expect((await apply(day, { rows, removeIds: [stranger.id] })).status).toBe(404);
    const many = Array.from({ length: 500 }, (_, index) => ({ label: `Cue ${index}`, start: at(9) + index }));
    expect((await apply(day, { rows: many })).body.message).toContain('at most 500');
    expect(await day.sheet()).toEqual(['19:00 Doors']);
  });

  test('has a time in a clock change settled first', async () => {
    const day = await ShowDay.create(server, { date: '2027-11-06' });
    const { body } = await preview(day, '11pm Load Out\n1:30am Bus call');
    expect(body.items.map(({ label }) => label)).toEqual(['Load Out']);
    expect(body.problems).toEqual([{ line: 2, message: expect.stringContaining('happens twice') }]);

    const refused = await apply(day, { rows: body.rows });
    expect(refused).toMatchObject({ status: 422, body: { message: expect.stringContaining('Bus call') } });
    const [{ key, choices }] = refused.body.unsettled;
    await apply(day, { rows: body.rows, settled: [{ key, instant: choices[1].instant }] });
    expect((await day.items())[1].startsAt).toBe('2027-11-07T07:30:00.000Z');
    expect((await apply(day, { rows: body.rows })).body).toEqual({ added: 0, changed: 0, removed: 0 });
  });
});
