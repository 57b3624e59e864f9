import { expect, test } from 'vitest';
import { newItemFields } from '../../src/schedule/items';
import { formatItemTimes } from '../../src/schedule/journeys';
import {
  alternativeTo,
  correctionBetween,
  noCorrections,
  withItem,
  withLine,
  withLineAsRead,
  withOtherDayTaken,
} from '../../src/schedule-files/corrections';
import { onOwnClocks, ticketGuess } from '../../src/schedule-files/own-clocks';
import { planRows } from '../../src/schedule-files/plan';
import { describeDoubts, planReviewedDetails, reviewOf } from '../../src/schedule-files/review';
import { matchTourDays } from '../../src/schedule-files/tour-days';
import { choicesWith } from '../../src/tables/choices';
import { TimeSettler } from '../../src/time/settle';

const day = { id: 'show', date: '2027-03-12', timezone: 'America/New_York' };
const tabOf = (...lines: string[]) => ({
  lines,
  rows: lines.map((text, index) => ({ line: index + 1, cells: text.split('\t') })),
});
const review = (tab, corrections = noCorrections(0), remembered?) =>
  reviewOf([tab], day, corrections, () => remembered);
const times = ({ rows }) => rows.map(({ label, start }) => `${start / 60} ${label}`);

test('a correction answers its guess, holds through the next, and can be undone', () => {
  const tab = tabOf('9am Load In', 'Soundcheck TBD', '5:30 Dinner');
  const first = review(tab);
  expect(describeDoubts(first)).toBe('1 guessed, 1 left out');

  const [{ row, guesses }] = first.lines[2].items;
  const { label, patch } = alternativeTo(guesses[0], row, 12)!;
  expect(label).toBe('Use 5:30 AM');
  const both = withLine(withItem(first.corrections, 3, 0, patch), 2, {
    choice: { role: 'item', start: 16 * 60 },
  });
  expect(times(review(tab, both))).toEqual(['9 Load In', '16 Soundcheck', '5.5 Dinner']);
  expect(describeDoubts(review(tab, both))).toBe('');
  expect(times(review(tab, withLineAsRead(both, 3)))).toContain('17.5 Dinner');
});

test('a line of another day can be made an item of this one', () => {
  const tab = { ...tabOf('9am Load In', '7pm Doors'), name: '20 March' };
  expect(review(tab).lines.map(({ otherDay }) => otherDay)).toEqual([true, true]);
  expect(times(review(tab, withLine(noCorrections(0), 2, { choice: { role: 'item' } })))).toEqual([
    '19 Doors',
  ]);
  expect(times(review(tab, withOtherDayTaken(review(tab))))).toEqual(['9 Load In', '19 Doors']);
});

test('two columns change places in one choice, which holds for the next table with their headings', () => {
  const first = review(tabOf('Time\tItem\tStage', '7pm\tFoyer\tDoors'));
  const chosen = choicesWith(first.table!.columns, { position: 2, field: 'label' }, false);
  const next = review(tabOf('Time\tItem\tStage', '8pm\tMain\tShow'), undefined, chosen);
  expect(next.rows).toMatchObject([{ label: 'Show', stage: 'Main' }]);
});

test("a sheet's detail replaces the day's own, but not an earlier day's stay or what adds to it", () => {
  const saved = (label, text, showId = day.id) => ({ label, text, showId }) as any;
  const sheet = review(tabOf('Hotel: The Larch', 'Wifi: lamp-4', 'Parking: Dock Street', '7pm Doors'));
  const details = [
    saved('Hotel', 'The Drake', 'yesterday'),
    saved('Wi-Fi', 'lamp-42'),
    saved('Parking', 'Dock Street, bay 2'),
  ];
  expect(planReviewedDetails(sheet, details, day.id).map(({ kind }) => kind)).toEqual([
    'add',
    'edit',
    'keep',
  ]);
});

test('a journey keeps its zones through a review, and its new times can be taken as the ticket has them', () => {
  const input = {
    label: 'Flight',
    startsAt: '2027-03-12T18:00:00.000Z',
    startTimezone: 'America/Chicago',
    to: 'JFK',
  };
  const flight = { ...newItemFields(input), id: 'flight' } as any;
  const outcomeOf = (row) => planRows([row], [flight], day, new TimeSettler()).outcomes[0] as any;
  const saved = (row) =>
    formatItemTimes({ ...flight, ...JSON.parse(JSON.stringify(outcomeOf(row).edit)) }, day, 12);

  const asOnTicket = { label: 'Flight', start: 12 * 60, end: null };
  expect(ticketGuess(asOnTicket, outcomeOf(asOnTicket), day)).toBeNull();
  const edited = { ...onOwnClocks(asOnTicket, outcomeOf(asOnTicket), day), start: 12 * 60 + 30 };
  expect(saved({ ...asOnTicket, ...correctionBetween(asOnTicket, edited) })).toBe('12:30 PM CT');

  const later = { ...asOnTicket, start: 15 * 60 };
  expect(saved(later)).toBe('2:00 PM CT');
  expect(saved({ ...later, ...ticketGuess(later, outcomeOf(later), day)!.alternative.patch })).toBe(
    '3:00 PM CT',
  );
});

test("a tour's day takes the tab of its own date, and an undated tab fills none", () => {
  const tab = (name, ...days) => ({ name, itemCount: 0, dates: days.map((each) => `2027-03-${each}`) });
  const show = (id, date, status = 'confirmed') => ({ id, date: `2027-03-${date}`, status }) as any;
  const { days, strayDates } = matchTourDays(
    [tab('Usual'), tab('Overview', 12, 13, 15), tab('Friday', 12)],
    [show('a', 12), show('b', 13), show('c', 13), show('d', 14), show('e', 15, 'cancelled')],
  );
  expect(days.map(({ day, tab, otherTabs, sharesDate }) => [day.id, tab, otherTabs, sharesDate])).toEqual([
    ['a', 2, ['Overview'], false],
    ['b', 1, [], true],
    ['c', 1, [], true],
  ]);
  expect(strayDates).toEqual(['2027-03-15']);
});

test('taking the other name shows the first as left out, and the other time takes its brackets along', () => {
  const tab = tabOf('1pm Load In', 'Dinner', '6pm', 'Meet & greet', 'Doors 7:30pm (was 7pm)');
  const first = review(tab);
  const corrections = [3, 5].reduce((all, line) => {
    const [{ row, guesses }] = first.lines[line - 1].items;
    return withItem(all, line, 0, alternativeTo(guesses[0], row, 12)!.patch);
  }, first.corrections);

  const corrected = review(tab, corrections);
  expect(times(corrected)).toEqual(['13 Load In', '18 Dinner', '19 Doors']);
  expect(corrected.lines[1]).toMatchObject({ role: 'item', joins: 'Dinner' });
  expect(corrected.lines[3]).toMatchObject({ role: 'left-out', joins: null });
});
