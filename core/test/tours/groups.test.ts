import { expect, test } from 'vitest';
import { formatTourDates } from '../../src/tours/groups';

test("a tour's dates name the year only when it is not this one", () => {
  const spring = { startDate: '2027-03-12', endDate: '2027-04-18' };
  expect(formatTourDates(spring, '2027-01-06')).toBe('Mar 12 to Apr 18');
  expect(formatTourDates(spring, '2028-01-06')).toBe('Mar 12 to Apr 18, 2027');
  expect(formatTourDates({ ...spring, endDate: '2028-01-02' }, '2027-01-06')).toBe(
    'Mar 12, 2027 to Jan 2, 2028',
  );
});
