import { expect, test } from 'vitest';
import {
  findMentions,
  isMentioned,
  mentionBeingTyped,
  mentionChoices,
  splitMentions,
} from '../../src/talkback/mentions';
import { EXCERPT_LIMIT, excerpt, wasDeliveredLate } from '../../src/talkback/rules';
import type { Message } from '../../src/talkback/schemas';
import { searchWords } from '../../src/talkback/search-words';
import { confirmationCount } from '../../src/talkback/tally';

const people = [
  { memberId: 'sam', displayName: 'Sam', department: 'Audio' },
  { memberId: 'lee', displayName: 'Sam Lee', department: 'audio' },
  { memberId: 'zoe', displayName: 'Zoë O’Neil', department: 'Front of House' },
  { memberId: 'twin', displayName: 'Sam Lee', department: null },
  { memberId: 'ana', displayName: 'Ana Ruiz', department: null },
  { memberId: 'jo', displayName: 'Jo Park', department: null },
  { memberId: 'jo2', displayName: 'Jo Diaz', department: null },
  { memberId: 'tanaka', displayName: '田中 健', department: null },
];
const choices = mentionChoices(people);

test.each([
  ['@Sam, dock please', ['sam']],
  ['ask @sam lee', ['lee', 'twin']],
  ["(@zoe o'neil)", ['zoe']],
  ['@AUDIO and @front of house', ['sam', 'lee', 'zoe']],
  ['@everyone!', people.map((one) => one.memberId)],
  ['@Ana, dock please', ['ana']],
  ['@Jo, dock please', []],
  ['@jo park/@ana', ['ana', 'jo']],
  ['搬入は@Anaさんお願いします', ['ana']],
  ['＠田中さん、@Sam님', ['sam', 'tanaka']],
  ['@Anatole, see https://example.com/@ana', []],
  ['@Samantha, ops@audio.example, doors @ Sam', []],
])('%s mentions %j', (body, expected) => {
  const mentions = findMentions(body, choices);
  expect(people.filter((person) => isMentioned(mentions, person)).map((one) => one.memberId)).toEqual(
    expected,
  );
  const parts = splitMentions(body, mentions);
  expect(parts.map((part) => part.text).join('')).toBe(body);
});

test.each([
  ['@Sam', ['Sam', 'Sam Lee', 'Sam Lee']],
  ['@Sam ', []],
  ['@Sam L', ['Sam Lee', 'Sam Lee']],
  ['@ana', ['Ana Ruiz']],
  ['@Ana Ruiz', []],
  ['@Jo ', ['Jo Park', 'Jo Diaz']],
  ['お疲れ様@田', ['田中 健']],
  ['ops@a', []],
])('typing "%s" offers %j', (typed, expected) => {
  expect(mentionBeingTyped(typed, choices).offered.map(({ name }) => name)).toEqual(expected);
});

test('a first name that two people have is marked as unclear', () => {
  expect(splitMentions('@Jo hi', choices)[0]).toEqual({ text: '@Jo', mentions: [], unclear: true });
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
