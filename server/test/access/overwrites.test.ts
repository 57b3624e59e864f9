import { describe, expect, test } from 'vitest';
import { serverForFile } from '../support/vitest-server';

const server = await serverForFile();
const pm = await server.owner();
const newTour = () => pm.post('/tours', { name: 'Spring', startDate: '2027-03-01', endDate: '2027-03-31' });
const located = (list, record) => ({ path: `/${list}/${record.id}`, record });

describe.each([
  {
    kind: 'venue',
    make: async () => located('venues', await pm.get(`/venues/${(await pm.createShow()).venueId}`)),
    field: 'contacts',
    values: ['Pat 555 0101', 'Lee 555 0102'],
    other: { capacity: 2000 },
  },
  {
    kind: 'show',
    make: async () => located('shows', await pm.createShow()),
    field: 'date',
    values: ['2027-04-01', '2027-04-02'],
    other: { status: 'done' },
  },
  {
    kind: 'tour',
    make: async () => located('tours', await newTour()),
    field: 'name',
    values: ['Early spring', 'Late spring'],
    other: { endDate: '2027-04-30' },
  },
  {
    kind: 'tour day',
    make: async () =>
      located(
        'tour-days',
        await pm.post(`/tours/${(await newTour()).id}/days`, { kind: 'off', date: '2027-03-13' }),
      ),
    field: 'note',
    values: ['Laundry', 'Press at noon'],
    other: { city: 'Oslo' },
  },
  {
    kind: 'detail',
    make: async () =>
      located(
        'details',
        await pm.post(`/shows/${(await pm.createShow()).id}/details`, { label: 'Hotel', text: '' }),
      ),
    field: 'text',
    values: ['The Alder', 'The Birch'],
    other: { audience: 'crew' },
  },
  {
    kind: 'member',
    make: async () => {
      const { memberId } = await pm.invite('Sam');
      return located('members', await pm.patch(`/members/${memberId}`, {}));
    },
    field: 'department',
    values: ['Audio', 'Lighting'],
    other: { role: 'pm' },
  },
  {
    kind: 'profile',
    make: async () => ({ path: '/me', record: (await pm.patch('/me', { displayName: 'Pat' })).user }),
    recordIn: ({ user }) => user,
    field: 'displayName',
    values: ['Pat Morgan', 'Patricia'],
    other: { phone: '555 0101' },
  },
])(
  'two edits of a $kind',
  ({ make, recordIn = (answer) => answer, field, values: [first, second], other }) => {
    test('both apply to different fields, and the second to one field is refused with the record', async () => {
      const { path, record: basedOn } = await make();
      const edit = (fields) => pm.attempt('PATCH', path, { ...fields, basedOn });
      expect((await edit({ [field]: first })).status).toBe(200);
      expect((await edit({ [field]: first })).status).toBe(200);
      const current = recordIn((await edit(other)).body);
      expect(current).toMatchObject({ [field]: first, ...other });

      expect(await edit({ [field]: second })).toEqual({
        status: 409,
        body: { message: expect.stringMatching(/^Someone else has just changed the /), current },
      });
      expect(recordIn(await pm.patch(path, { [field]: second, basedOn: current }))).toMatchObject({
        [field]: second,
      });
      expect(recordIn(await pm.patch(path, { [field]: first }))).toMatchObject({ [field]: first });
    });

    test('sent at the same moment let only one through', async () => {
      for (let round = 0; round < 4; round++) {
        const { path, record: basedOn } = await make();
        const answers = await Promise.all(
          [first, second].map((value) => pm.attempt('PATCH', path, { [field]: value, basedOn })),
        );
        expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
      }
    });
  },
);
