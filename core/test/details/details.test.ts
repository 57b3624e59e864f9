import { blankDetails, detailsOn, tonightsHotel } from '@crew/core/details/day';
import { addressIn, dialled, passwordIn, phonesIn } from '@crew/core/details/text';
import { expect, test } from 'vitest';

const detail = (label, text, more = {}) => ({
  id: label + text,
  date: '2027-03-12',
  nights: 1,
  label,
  text,
  ...more,
});

test('a hotel fills the blank on each of its nights, and not on the day of checking out', () => {
  const stay = detail('Hotel', 'The Alder', { nights: 3 });
  const on = (date) => detailsOn(date, [detail('hotel', '', { date })], [stay]);
  expect(['11', '13', '14', '15'].map((day) => tonightsHotel(on(`2027-03-${day}`))?.text)).toEqual([
    undefined,
    'The Alder',
    'The Alder',
    undefined,
  ]);
  expect(blankDetails(on('2027-03-14'))).toEqual([]);
  expect(blankDetails(on('2027-03-15'))).toHaveLength(1);
});

test("tonight's hotel is the one that begins today, and never a hotel's Wi-Fi", () => {
  const own = [detail('Hotel Wi-Fi', 'guest'), detail('Crew hôtel', 'The Birch')];
  const stays = [detail('Hotel', 'The Alder', { date: '2027-03-11', nights: 2 })];
  expect(tonightsHotel(detailsOn('2027-03-12', own, stays)).text).toBe('The Birch');
});

test.each([
  ['Pat (312) 555-0142, Lee 312.555.0143', ['3125550142', '3125550143']],
  ['+44 (0)20 7946 0958', ['+442079460958']],
  ['Dana (555 0101)', ['5550101']],
  ['Luc 06 39 98 12 34', ['0639981234']],
  ['3125550142', ['3125550142']],
  ['Conf # 8841 2207 31\nBooking no. 1234567890\n48213377', []],
  ['2027-03-12, 12.03.2027, 12.00-14.30, 1200-1430, IL 60601-1234, UA1234567890', []],
])('the numbers to call in %j', (text, numbers) => {
  expect(phonesIn({ label: 'Promoter', text }).map(dialled)).toEqual(numbers);
});

test('a Wi-Fi password is copied, and not called', () => {
  expect(passwordIn({ text: 'Backstage\nPassword: two words \nSlow in the pit' })).toBe('two words');
  expect(passwordIn({ text: 'No password needed' })).toBeUndefined();
  expect(phonesIn({ label: 'WiFi', text: 'Backstage / 312 555 0142' })).toEqual([]);
});

test.each([
  ['Hotel', 'The Alder\n21 E Huron St\nChicago, IL 60611\nConf 8841', '21 E Huron St, Chicago, IL 60611'],
  ['Hotel', 'The Alder, 21 E Huron St, 312 555 0142, conf 8841', 'The Alder, 21 E Huron St'],
  ['Hotel', 'The Alder - booking 8841', 'The Alder, Chicago'],
  ['Parking', 'Two buses\nKöpenicker Straße 70\n10179 Berlin', 'Köpenicker Straße 70, 10179 Berlin'],
  ['Parking', 'Two buses behind the dock', undefined],
  ['Catering', 'Lunch for 12 at noon', undefined],
])('the address in %s: %j', (label, text, address) => {
  expect(addressIn({ label, text }, 'Chicago')).toBe(address);
});
