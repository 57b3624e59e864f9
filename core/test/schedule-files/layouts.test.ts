import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readScheduleFile } from '../../src/schedule-files/read';
import { day, tabOf } from './reading';

const LABELS = [
  'Load In',
  'Rigging call',
  'Lunch',
  'Soundcheck',
  'Thank you dinner',
  'Hey Marigold',
  'Doors',
  'Hotel Lux',
  'Security meeting',
  'The Runners',
  'Café set',
  'Curfew',
  '搬入',
  'Bus call',
];
const DETAILS = [
  ['Wifi: Production / lamp-door-42', 'lamp-door-42'],
  ['Promoter Jo 555-0100', '555-0100'],
  ['Hotel: The Larch, 1200 Main St, check-out 11am', 'check-out 11am'],
  ['Parking: two buses on Dock Street', 'Dock Street'],
  ['Pat Lee (312) 555-0142', '555-0142'],
];

const two = (number) => String(number).padStart(2, '0');
const parts = (time) => ({ hour: Math.floor(time / 60) % 24, minute: two(time % 60) });
const twelve = (write) => (time) => {
  const { hour, minute } = parts(time);
  return write(hour % 12 || 12, minute, hour < 12 ? 'am' : 'pm');
};
const plain = (time) => `${two(parts(time).hour)}:${parts(time).minute}`;
const CLOCKS = {
  spaced: twelve((hour, minute, half) => `${hour}:${minute} ${half.toUpperCase()}`),
  short: twelve((hour, minute, half) => `${hour}${minute === '00' ? '' : `:${minute}`}${half}`),
  dotted: twelve((hour, minute, half) => `${hour}.${minute} ${half[0]}.m.`),
  bare: twelve((hour, minute) => `${hour}:${minute}`),
  plain,
  typed: plain,
  french: (time) => plain(time).replace(':', 'h'),
  fullWidth: (time) =>
    plain(time).replace(/./g, (figure) => String.fromCharCode(figure.charCodeAt(0) + 0xfee0)),
};

/** A day that starts by 11:00 AM and may run past midnight. */
const knownDay = fc
  .record({
    first: fc.integer({ min: 24, max: 44 }),
    labels: fc.shuffledSubarray(LABELS, { minLength: 4, maxLength: 9 }),
    steps: fc.array(fc.tuple(fc.integer({ min: 3, max: 8 }), fc.boolean()), { minLength: 9, maxLength: 9 }),
  })
  .map(({ first, labels, steps }) =>
    labels.map((label, index) => {
      const start = 15 * steps.slice(0, index).reduce((sum, [step]) => sum + step, first);
      return {
        label,
        start,
        end: steps[index][1] ? start + 30 : null,
        note: `Ask for ${'ABCDEFGHI'[index]}`,
      };
    }),
  );

const range = ({ start, end }, clock) => [start, ...(end ? [end] : [])].map(clock).join(' - ');

const list = fc
  .record({
    write: fc.constantFrom(
      (time, label) => `${time} ${label}`,
      (time, label) => `${label} ${time}`,
      (time, label) => `- ${label}: ${time}`,
      (time, label) => `• ${time} – ${label}`,
      (time, label) => `${label}.......${time}`,
      (time, label) => `${time}${'\t'.repeat(1 + (label.length % 3))}${label}`,
      (time, label) => `${time}\n${label}`,
      (time, label) => `${label}\n${time}`,
    ),
    gap: fc.constantFrom('\n', '\n\n'),
  })
  .map(
    ({ write, gap }) =>
      (items, clock) =>
        items.map((item) => write(range(item, clock), item.label)).join(gap),
  );

const HEADINGS = {
  start: ['Start', 'Time', 'Time Start', 'start_time', 'Début'],
  end: ['End', 'Time End', 'Finish'],
  label: ['Item', 'Activity', 'Title', 'Who'],
  // Beside an unknown heading such as Who, a Description may be the item.
  note: ['Description', 'Details', 'Comments', 'Notes'],
  ref: ['Ref'],
};
const table = fc
  .record({
    order: fc.shuffledSubarray(Object.keys(HEADINGS), { minLength: 5 }),
    wording: fc.nat(),
    isHeaded: fc.boolean(),
  })
  .map(({ order, wording, isHeaded }) => (items, clock) => {
    const names = isHeaded ? order : order.filter((name) => name === 'start' || name === 'label');
    const headings = names.map((name) => HEADINGS[name][wording % HEADINGS[name].length]);
    const rows = items.map((item, index) => {
      const start = isHeaded ? clock(item.start) : range(item, clock);
      const cells = { ...item, start, end: item.end ? clock(item.end) : '', ref: `k${index}x` };
      return names.map((name) => cells[name]);
    });
    return [...(isHeaded ? [headings] : []), ...rows].map((cells) => cells.join('|')).join('\n');
  });

const sheet = fc
  .record({
    items: knownDay,
    layout: fc.oneof(list, table),
    clock: fc.constantFrom(...Object.keys(CLOCKS)),
    above: fc.subarray(['Hi all,', 'Spring tour', 'Friday 12 March']),
    details: fc.shuffledSubarray(DETAILS),
    detailsFirst: fc.boolean(),
    below: fc.subarray(['Thanks!']),
  })
  .map(({ items, layout, clock, above, details, detailsFirst, below }) => {
    const blocks = [layout(items, CLOCKS[clock]), details.map(([line]) => line).join('\n')];
    const text = [...above, ...(detailsFirst ? blocks.reverse() : blocks), ...below].join('\n\n');
    return { items, clock, details, text };
  });

function read({ text, clock }) {
  const tab = tabOf(text);
  const typedIn = ({ cells }) =>
    cells.flatMap((cell, position) => (/^\d\d:\d\d$/.test(cell) ? position : []));
  const rows = clock === 'typed' ? tab.rows.map((row) => ({ ...row, typed: typedIn(row) })) : tab.rows;
  return readScheduleFile({ ...tab, rows }, day);
}

const seeded = { seed: 20270312, numRuns: 400 };

test('a known day is read back from any layout, and a time with no AM or PM says that it is a guess', () => {
  const property = fc.property(sheet, (known) => {
    const { rows, details, problems } = read(known);
    const times = ({ label, start, end }) => [label, start, end];
    expect(rows.map(({ row }) => times(row))).toEqual(known.items.map(times));
    expect(details.map(({ text }) => text)).toEqual(
      known.details.map(([, kept]) => expect.stringContaining(kept)),
    );
    expect(problems).toEqual([]);
    if (known.clock === 'bare')
      for (const { guesses } of rows) expect(guesses.map(({ about }) => about)).toContain('half');
  });
  fc.assert(property, seeded);
});

test('every line and cell is in an item or a detail, or is shown as left out, whatever is chosen for a line', () => {
  const choice = fc.record({
    line: fc.integer({ min: 1, max: 20 }),
    role: fc.constantFrom('item', 'note', 'detail', 'left-out'),
  });
  const property = fc.property(sheet, fc.array(choice, { maxLength: 3 }), ({ text }, lines) => {
    const tab = tabOf(text);
    const { source, rows, details } = readScheduleFile(tab, day, { lines });
    const letters = (written) => written.normalize('NFKC').replace(/[\s|]/g, '');
    const written = tab.lines.flatMap((line, index) => (line ? [[index + 1, letters(line)]] : []));
    expect(source.map(({ line, cells }) => [line, letters(cells.map((cell) => cell.text).join(''))])).toEqual(
      written,
    );
    expect(new Set(source.flatMap((line) => line.rows)).size).toBe(rows.length);

    for (const { cells, role, reason, detail, rows: indexes } of source) {
      const kept = JSON.stringify([indexes.map((index) => rows[index].row), details[detail]]);
      if (role === 'left-out' || role === 'heading') expect(reason).toBeTruthy();
      else {
        const isTableRow = cells.some(({ field }) => field);
        const used = cells.filter(({ field }) => !isTableRow || field === 'label' || field === 'note');
        for (const word of used.flatMap((cell) => cell.text.match(/\p{L}{3,}/gu) ?? []))
          expect(kept).toContain(word);
      }
    }
  });
  fc.assert(property, seeded);
});
