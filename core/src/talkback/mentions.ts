import { fold, UNSPACED } from '../fold';
import { groupedBy } from '../grouped-by';
import { isMarkedLocal, withoutLocalMark } from '../passes/names';
import type { Mention, Person } from './schemas';

type Mentionable = Pick<Person, 'memberId' | 'displayName' | 'department'>;

interface BodyPart {
  text: string;
  /** Empty for plain text; several where people share a name. */
  mentions: Mention[];
  /** It is a first name that several people have, and so calls none of them. */
  unclear?: boolean;
}

/** Any further "@" in one message is plain text. */
const MENTION_LIMIT = 100;
/** A longer run of spaces or stray accents ends a name. */
const GAP_LIMIT = 3;
/** How far back from the caret a name being typed can start. */
const TYPED_LIMIT = 40;

const AT_SIGN = /[@＠]/g;

/** A quick look that spares loading the people for a text that calls nobody. */
export const mayMention = (text: string): boolean => text.search(AT_SIGN) >= 0;
const LETTER_WITH_MARKS = /[^]\p{M}{0,12}/uy;
// These scripts put no space around a name, and Korean joins its endings to one.
const SPACED_LETTER = new RegExp(`(?![${UNSPACED}\\uac00-\\ud7af\\uff66-\\uff9f])[\\p{L}\\p{N}]`, 'uy');

/** Everyone, then each department, then each person. */
export function mentionChoices(people: Mentionable[]): Mention[] {
  const departments = new Map(
    people.flatMap(({ department }) => (department ? [[fold(department), department] as const] : [])),
  );
  return [
    { kind: 'everyone', name: 'everyone' },
    ...[...departments.values()].map((name): Mention => ({ kind: 'department', name })),
    ...people.map(({ memberId, displayName }): Mention => ({ kind: 'member', name: displayName, memberId })),
  ];
}

/** Whom each folded name calls. A first name calls the only person who has it, unless it is a name in full. */
function calledBy(choices: Mention[]): Map<string, Mention[]> {
  const inFull = groupedBy(choices, ({ name }) => fold(name));
  const called = new Map(inFull);
  const people = choices.filter(({ kind }) => kind === 'member');
  // A pass holder comes second, so that the name they type takes nobody's mentions away.
  for (const local of [false, true]) {
    const among = people.filter(({ name }) => isMarkedLocal(name) === local);
    const byFirstName = groupedBy(among, ({ name }) => fold(withoutLocalMark(name)).split(' ', 1).join());
    for (const [firstName, named] of byFirstName) {
      if (!called.has(firstName)) called.set(firstName, named.length === 1 ? named : []);
    }
  }
  return called;
}

function isSpacedLetter(text: string, index: number): boolean {
  SPACED_LETTER.lastIndex = index;
  return index >= 0 && SPACED_LETTER.test(text);
}

/** The "@" of an email address, or of a link such as example.com/@sam, mentions nobody. */
function startsMention(text: string, at: number, lastMentionEnd: number): boolean {
  if (at === lastMentionEnd) return true;
  return text[at - 1] === '/' ? at - 1 === lastMentionEnd : !isSpacedLetter(text, at - 1);
}

function firstNotBefore(sorted: string[], sought: string): string | undefined {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? '') < sought) low = middle + 1;
    else high = middle;
  }
  return sorted[low];
}

type NameReader = (text: string, from: number) => { name: string; end: number } | undefined;

/** Finds the longest of `names` at a place. It reads a letter at a time, and only while some name still fits. */
function nameReader(names: string[]): NameReader {
  const sorted = [...names].sort();
  const foldedLetters = new Map<string, string>();
  return (text, from) => {
    let longest: ReturnType<NameReader>;
    let [typed, gap, end] = ['', 0, from];
    while (gap <= GAP_LIMIT) {
      const start = (LETTER_WITH_MARKS.lastIndex = end);
      const letter = LETTER_WITH_MARKS.exec(text)?.[0];
      if (letter === undefined) break;
      end += letter.length;
      const folded = foldedLetters.get(letter) ?? fold(letter);
      foldedLetters.set(letter, folded);
      if (folded === '') {
        if (typed === '') break;
        gap += 1;
        continue;
      }
      typed += gap > 0 ? ` ${folded}` : folded;
      gap = 0;
      const name = firstNotBefore(sorted, typed);
      if (!name?.startsWith(typed)) break;
      if (name === typed && !(isSpacedLetter(text, start) && isSpacedLetter(text, end)))
        longest = { name, end };
    }
    return longest;
  };
}

/** Cuts a body at each "@name" among `choices`, ignoring case and accents. The longest name wins. */
export function splitMentions(body: string, choices: Mention[]): BodyPart[] {
  const called = calledBy(choices);
  const readName = nameReader([...called.keys()]);
  const parts: BodyPart[] = [];
  let [taken, tried] = [0, 0];
  for (const { index } of body.matchAll(AT_SIGN)) {
    if (index < taken || !startsMention(body, index, taken)) continue;
    if (++tried > MENTION_LIMIT) break;
    const found = readName(body, index + 1);
    if (!found) continue;
    if (index > taken) parts.push({ text: body.slice(taken, index), mentions: [] });
    const mentions = called.get(found.name) ?? [];
    parts.push({ text: body.slice(index, found.end), mentions, unclear: mentions.length === 0 });
    taken = found.end;
  }
  if (taken < body.length) parts.push({ text: body.slice(taken), mentions: [] });
  return parts;
}

/** Who the "@" just before the caret could mean, an exact name first, and where the name starts. */
export function mentionBeingTyped(
  beforeCaret: string,
  choices: Mention[],
): { from: number; offered: Mention[] } {
  const from = Math.max(beforeCaret.lastIndexOf('@'), beforeCaret.lastIndexOf('＠')) + 1;
  const typed = beforeCaret.slice(from);
  const isName = from > 0 && typed.length <= TYPED_LIMIT && !/^\s|\n/.test(typed);
  if (!isName || !startsMention(beforeCaret, from - 1, 0)) return { from, offered: [] };

  const start = fold(typed);
  const fitting = choices.filter(({ name }) => ` ${fold(name)}`.includes(` ${start}`));
  const exact = fitting.filter(({ name }) => fold(name) === start);
  // A space after a name that calls someone settles it, so that Enter sends and does not choose a longer one.
  const settled = /\s$/.test(typed)
    ? Boolean(calledBy(fitting).get(start)?.length)
    : exact.length === fitting.length;
  return { from, offered: settled ? [] : [...new Set([...exact, ...fitting])] };
}

export function findMentions(body: string, choices: Mention[]): Mention[] {
  return [...new Set(splitMentions(body, choices).flatMap((part) => part.mentions))];
}

export function isMentioned(
  mentions: Mention[] | undefined,
  person: Pick<Person, 'memberId' | 'department'>,
): boolean {
  return (mentions ?? []).some(
    ({ kind, name, memberId }) =>
      kind === 'everyone' ||
      memberId === person.memberId ||
      (kind === 'department' && fold(name) === fold(person.department ?? '')),
  );
}
