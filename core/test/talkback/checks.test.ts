import { expect, test } from 'vitest';
import { foldQuickReplies } from '../../src/talkback/reply-runs';
import { confirmationCount, groupByDepartment, otherAnswers } from '../../src/talkback/tally';

test('a check counts its first answer, and says what the rest answered', () => {
  const check = {
    answers: ['Aboard', 'On my way', 'Not riding'],
    answerCounts: [12, 1, 0],
    assignedCount: 14,
  };
  expect(confirmationCount({ ...check, confirmedCount: 13 })).toBe('12/14 aboard');
  expect(otherAnswers(check)).toBe('1 on my way · 1 not answered');
  expect(confirmationCount({ answers: ['OK'], answerCounts: [1], assignedCount: 2 })).toBe('1/2 OK');
});

test('the missing and their departments come first', () => {
  const people = [
    { displayName: 'Ana', department: 'Audio', answer: 'Ready' },
    { displayName: 'Bo', department: 'Video', answer: 'Ready' },
    { displayName: 'Cy', department: 'video', answer: 'Not ready' },
    { displayName: 'Di', department: null },
  ];
  const groups = groupByDepartment(people, 'Ready');
  expect(groups.map(({ heading, people }) => [heading, ...people.map((one) => one.displayName)])).toEqual([
    ['No department · 0/1 ready', 'Di'],
    ['Video · 1/2 ready', 'Cy', 'Bo'],
    ['Audio · 1/1 ready', 'Ana'],
  ]);
});

/** Each entry is a sender, then what differs from a "Copy" at 14:00. */
function folded(...entries: (string | [string, object])[]) {
  const messages = entries.map((entry) => {
    const [senderId, { minute = '00', ...fields }] = typeof entry === 'string' ? [entry, {}] : entry;
    const at = `2027-03-12T14:${minute}:00.000Z`;
    return {
      senderId,
      kind: 'quick',
      body: 'Copy',
      replyToId: null,
      createdAt: at,
      writtenAt: at,
      ...fields,
    };
  });
  const folding = {
    isOwn: (one) => one.senderId === 'me',
    standsAlone: () => false,
    startsAfresh: () => false,
  };
  return foldQuickReplies(messages, folding).map((line) => line.map(({ senderId }) => senderId).join('+'));
}

test('a run of one quick reply is one line, and my own keeps its line', () => {
  expect(folded('a', 'b', 'me', 'c')).toEqual(['a+b+c', 'me']);
  expect(folded('a', ['me', { body: '👍' }], 'b')).toEqual(['a', 'me', 'b']);
});

test.each([
  { body: 'On my way' },
  { kind: 'text' },
  { replyToId: 'another' },
  { pinned: true },
  { minute: '11' },
  { writtenAt: '2027-03-12T13:00:00.000Z' },
])('a reply with %j is not folded into the run', (fields) => {
  expect(folded('a', 'b', ['c', fields])).toEqual(['a+b', 'c']);
});
