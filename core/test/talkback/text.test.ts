import { expect, test } from 'vitest';
import { findMentions, isMentioned, mentionChoices, splitMentions } from '../../src/talkback/mentions';
import { confirmationCount, EXCERPT_LIMIT, excerpt, wasDeliveredLate } from '../../src/talkback/rules';
import type { Message } from '../../src/talkback/schemas';
import { searchWords } from '../../src/talkback/search-words';

const people = [
  { memberId: 'sam', displayName: 'Sam', department: 'Audio' },
  { memberId: 'lee', displayName: 'Sam Lee', department: 'audio' },
  { memberId: 'zoe', displayName: 'Zoë O’Neil', department: 'Front of House' },
  { memberId: 'twin', displayName: 'Sam Lee', department: null },
];
const choices = mentionChoices(people);

test.each([
  ['@Sam, dock please', ['sam']],
  ['ask @sam lee', ['lee', 'twin']],
  ["(@zoe o'neil)", ['zoe']],
  ['@AUDIO and @front of house', ['sam', 'lee', 'zoe']],
  ['@everyone!', ['sam', 'lee', 'zoe', 'twin']],
  ['@Samantha, ops@audio.example, doors @ Sam', []],
])('%s mentions %j', (body, expected) => {
  const mentions = findMentions(body, choices);
  expect(people.filter((person) => isMentioned(mentions, person)).map((one) => one.memberId)).toEqual(
    expected,
  );
  const parts = splitMentions(body, mentions);
  expect(parts.map((part) => part.text).join('')).toBe(body);
});

test('search words ignore case, accents and punctuation', () => {
  expect(searchWords('Café-crème, STRAßE 5:00 café 👍 搬入口')).toEqual(
    'cafe creme strasse 5 00 👍 搬 入 口'.split(' '),
  );
});

test('an excerpt never ends in half a character', () => {
  const short = excerpt({ body: '👍'.repeat(EXCERPT_LIMIT) });
  expect(short).toBe(`${'👍'.repeat(EXCERPT_LIMIT / 2 - 1)}…`);
});

test('late means more than two minutes', () => {
  const writtenAt = '2027-03-12T14:00:00.000Z';
  expect(wasDeliveredLate({ writtenAt, createdAt: '2027-03-12T14:02:00.000Z' })).toBe(false);
  expect(wasDeliveredLate({ writtenAt, createdAt: '2027-03-12T14:02:00.001Z' })).toBe(true);
});

test('the count of an announcement', () => {
  expect(confirmationCount({ confirmedCount: 7, assignedCount: 12 } as Message)).toBe('7/12 confirmed');
  expect(confirmationCount({ confirmedCount: 0, assignedCount: 0 } as Message)).toBe('No crew assigned');
});
