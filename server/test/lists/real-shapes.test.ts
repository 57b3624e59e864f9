import { describe, expect, test } from 'vitest';
import { previewCrewList, previewRouting } from '../../src/features/schedule-files/lists';

const known = { tour: { startDate: '2027-03-12', endDate: '2027-03-20' }, venues: [], booked: [] };
const daysOf = async (text: string) =>
  (await previewRouting({ bytes: Buffer.from(text), query: {}, known, now: new Date('2027-01-20') })).days;
const calendarOf = (...events: string[][]) =>
  [
    'BEGIN:VCALENDAR',
    ...events.flatMap((lines, index) => ['BEGIN:VEVENT', `UID:${index}`, ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
  ].join('\r\n');
const peopleOf = async (...lines: string[]) =>
  (await previewCrewList({ bytes: Buffer.from(lines.join('\n')), query: {}, roster: [] })).people;

describe('a routing', () => {
  test('has no “at” in a venue’s name', async () => {
    expect(await daysOf('March 12 - Austin, Texas, at Harbour Hall')).toMatchObject([
      { venueName: 'Harbour Hall', city: 'Austin, Texas', guesses: [] },
    ]);
  });

  test('from a calendar has each event’s place, on its date in that place', async () => {
    const days = await daysOf(
      calendarOf(
        [
          'DTSTART:20270313T020000Z',
          'SUMMARY:The Owls – Harbour Hall (Night 1)',
          'LOCATION:Harbour Hall\\, Denver\\, CO',
        ],
        [
          'DTSTART;VALUE=DATE:20270314',
          'DTEND;VALUE=DATE:20270316',
          'SUMMARY:The Barn',
          'LOCATION:Dallas\\, TX',
        ],
        ['DTSTART;VALUE=DATE:20270316', 'SUMMARY:Day off'],
        ['DTSTART:20270318T020000Z', 'SUMMARY:The Shed'],
      ),
    );
    expect(days).toMatchObject([
      { date: '2027-03-12', venueName: 'Harbour Hall', timezone: 'America/Denver', guesses: [] },
      { date: '2027-03-14', venueName: 'The Barn', city: 'Dallas, TX' },
      { date: '2027-03-15', venueName: 'The Barn' },
      { date: '2027-03-16', kind: 'off' },
      { guesses: ['Its date is the one in UTC, and may be a day out'] },
    ]);
  });
});

describe('a crew list', () => {
  test('among other matter has its people, each under their own headings', async () => {
    const people = await peopleOf(
      'Client email\tjo@example.com',
      'CREW\tNAME\tROLE\tPHONE\tEMAIL',
      '\tSam Lee (6/24 only)\tA1\t312-555-0142\tsam@example.com',
      '\tKim Wu\tV1',
      '',
      'HOTEL\tCheck In\t5/2/26\t5/3/26\tCheck Out',
      'Parking\t14 E Cedar St\t$110',
      'Driver\t6/23 @ 12:00 PM',
      'NAME\tPHONE\tEMAIL',
      'Ana Ruiz\t312-555-0143\tana@example.com',
    );
    expect(people.map(({ displayName, email }) => [displayName, email])).toEqual([
      ['Sam Lee', 'sam@example.com'],
      ['Kim Wu', null],
      ['Ana Ruiz', 'ana@example.com'],
    ]);
  });

  test('carries down a department that is written once, as a guess', async () => {
    const people = await peopleOf(
      'Dept,Name,Email',
      'Audio,Sam Lee,sam@example.com',
      ',Ana Ruiz,ana@example.com',
    );
    expect(people[1]).toMatchObject({ department: 'Audio', guesses: ['The department is the one above'] });
  });

  test.each([
    [
      'an address book',
      'First Name,Last Name,Organization Title,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value\nSam,Lee,FOH,Work,sam@example.com,312 555 0142',
    ],
    ['several lines', 'FOH\nSam Lee\nm: 312 555 0142\ne: sam@example.com\n\nLD\nAna Ruiz\nana@example.com'],
  ])('reads a person from %s', async (_kind, text) => {
    const [sam] = await peopleOf(text);
    expect(sam).toMatchObject({
      displayName: 'Sam Lee',
      job: 'FOH',
      phone: '312 555 0142',
      email: 'sam@example.com',
    });
  });

  test('reads a mail’s recipients with their surnames first', async () => {
    const people = await peopleOf('To: "Lee, Sam" <sam@example.com>; Ruiz, Ana <ana@example.com>');
    expect(people.map(({ displayName }) => displayName)).toEqual(['Sam Lee', 'Ana Ruiz']);
  });
});
