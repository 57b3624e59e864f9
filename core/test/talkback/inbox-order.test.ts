import { expect, test } from 'vitest';
import { withSilentDaysByDate } from '../../src/talkback/inbox-order';

const day = (date: string, lastMessage = null) => ({
  threadId: date,
  show: { date: `2027-03-${date}`, timezone: 'America/Chicago' },
  lastMessage,
});

test('silent days follow the threads in use, from today on, and past ones come last', () => {
  const threads: any = [day('14'), day('20', {}), day('11'), day('12'), { threadId: 'group' }, day('10', {})];
  const ordered = withSilentDaysByDate(threads, '2027-03-13T03:00:00Z');
  expect(ordered.map(({ threadId }) => threadId)).toEqual(['20', 'group', '10', '12', '14', '11']);
});
