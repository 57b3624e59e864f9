import { describe, expect, test } from 'vitest';
import { matchRows } from '../../src/schedule-files/match';
import { earliestInstant } from '../../src/time/clock';
import { day } from './reading';

describe('matching rows to items', () => {
  const row = ([label, hour, stage = null]) => ({ label, start: hour * 60, stage });
  const match = (rows, existing) => {
    const items = existing
      .map(row)
      .map((each, id) => ({ ...each, id, startsAt: earliestInstant(each.start, day), endsAt: null }));
    return matchRows(rows.map(row), items, day).map((item) => item?.id);
  };

  test('keeps stages apart, whatever the case or accents', () => {
    const items = [
      ['Café set', 12, 'Main'],
      ['Café set', 13, 'Tent'],
    ];
    expect(
      match(
        [
          ['CAFE SET', 12, 'tent'],
          ['Café set', 15, 'Barn'],
        ],
        items,
      ),
    ).toEqual([1, undefined]);
  });

  test('does not double an item when the sheet leaves its stage out', () => {
    expect(match([['Doors', 20]], [['Doors', 19, 'Foyer']])).toEqual([0]);
  });

  test('pairs repeated labels in order, or by closeness when their number changed', () => {
    const items = [
      ['Changeover', 19],
      ['Changeover', 20],
    ];
    expect(
      match(
        [
          ['Changeover', 20],
          ['Changeover', 21],
        ],
        items,
      ),
    ).toEqual([0, 1]);
    expect(match([['Changeover', 20]], items)).toEqual([1]);
  });
});
