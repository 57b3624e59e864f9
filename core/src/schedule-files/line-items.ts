import { UNSPACED } from '../fold';
import { splitLine } from '../typed-time/line';
import { TIME_PATTERN } from '../typed-time/notation';
import { ZONE_NAMES } from '../typed-time/zones';
import { parseDuration, type Entry, type ReadGuess } from './entries';

export type LineItem = Pick<Entry, 'label' | 'range' | 'duration' | 'loneHour' | 'guesses'>;

const BETWEEN_ITEMS = / \/\/? | [|•·] |[,;] /;
const IN_BRACKETS = / ?[([][^()[\]]*[)\]]/g;
const ONLY_A_DURATION = /^(?:(\d+ ?min(?:ute)?s?)[ :-]+(.+)|(.+?)[ :(-]+(\d+ ?min(?:ute)?s?)\)?)$/i;
const FULL_TIME = String.raw`(?=\d\d?(?:[:.h]\d\d| ?[ap]\.?m))${TIME_PATTERN}`;
const TWO_TIMES = new RegExp(`(^| )(${FULL_TIME}) (${FULL_TIME})(?= |$)`, 'i');
// Japanese and Chinese put no space between a time and its name.
const BESIDE_UNSPACED = new RegExp(String.raw`([${UNSPACED}])(\d\d?:)|(:\d\d)(?=[${UNSPACED}])`, 'g');
// A table that is copied from a page can lose the gap between its cells, as in "08:00Bus call".
const RUNS_INTO_NAME = /(\d:\d\d(?: ?[ap]m| ?[AP]M)?)(?=\p{Lu}\p{Ll})/gu;
const NOT_A_PLAN =
  /\b(?:cancell?ed|postponed|was|not|no|before|after|until|till|updated|revised|printed|sent|as of|length|duration|tomorrow|yesterday|next day|is|are|will|run|runs|please|must|see you|hi all|tickets?|price|fee|buyout|(?:drive|travel|running) time)\b/i;
const LONGEST_LIKELY_NAME = 10;

const aboutTime = (message: string, instead: ReadGuess['instead'] = { is: 'no-item' }): ReadGuess[] => [
  { about: 'time', message, instead },
];

/** The items of "Doors 7pm / Support 8pm". None unless every part has a time and a name, in the same order. */
function runTogetherIn(text: string): LineItem[] {
  const parts = text.split(BETWEEN_ITEMS);
  if (parts.length === 1 || NOT_A_PLAN.test(text) || new Set(parts.map((part) => /^\d/.test(part))).size > 1)
    return [];
  const items = parts
    .flatMap((part) => splitLine(part) ?? [])
    .filter(({ rest, onlyDigits }) => rest && !onlyDigits && !ZONE_NAMES.has(rest))
    // A part with a second time, or with words on both sides of its time, was not cut between two items.
    .filter(({ rest, after }) => doubtsAbout(rest, after).length === 0)
    .map(({ rest, range }) => ({ label: rest, range, duration: null, guesses: [] }));
  return items.length === parts.length ? items : [];
}

/** A time that opens its line is plainly the item's. Anywhere else it may only be mentioned. */
function doubtsAbout(rest: string, after: string): ReadGuess[] {
  const other = splitLine(rest);
  if (other?.onlyDigits === false) {
    // In "Doors (was 7pm)" the brackets go with their time.
    const unbracketed = rest.replace(IN_BRACKETS, (aside) =>
      splitLine(aside)?.onlyDigits === false ? '' : aside,
    );
    const name = unbracketed === rest ? other.rest : unbracketed;
    return aboutTime('The line has more than one time', { is: 'time', range: other.range, name });
  }
  if (
    /^(?:\(?(?:a\.?m|p\.?m|cancell?ed)\b|[/&] ?\d|or \d|\d\d?(?:[^\d ]\d\d|[ap]m))/i.test(after) ||
    /cancell?ed|postponed/i.test(rest)
  ) {
    return aboutTime('The line says more about its time than was read');
  }
  const isMention =
    rest !== after &&
    ((after.length > 0 && !/^\(|^tb[acd]$/i.test(after)) ||
      NOT_A_PLAN.test(rest) ||
      rest.split(' ').length > LONGEST_LIKELY_NAME);
  return isMention ? aboutTime('The time is inside a sentence, so this may not be an item') : [];
}

/** The items on one line of text. A lone number, as in `8 Load In`, is a time only where the caller allows it. */
export function itemsIn(written: string, allowsLoneHour: boolean): LineItem[] {
  const spaced = written.replace(BESIDE_UNSPACED, '$1$3 $2').replace(RUNS_INTO_NAME, '$1 ');
  const text = spaced.replace(TWO_TIMES, '$1$2-$3');
  const split = splitLine(text);
  if (split && !split.onlyDigits) {
    const several = runTogetherIn(text);
    if (several.length > 0) return several;
    const guesses =
      text === spaced
        ? doubtsAbout(split.rest, split.after)
        : aboutTime('Its second time was taken as its end', { is: 'no-end' });
    return [{ label: split.rest, range: split.range, duration: null, guesses }];
  }
  const [, leading, after, before, trailing] = ONLY_A_DURATION.exec(text) ?? [];
  const duration = parseDuration(leading ?? trailing ?? '');
  if (duration) return [{ label: after ?? before ?? '', range: null, duration, guesses: [] }];
  if (!split || !allowsLoneHour) return [];
  const guesses = aboutTime('A number on its own was taken as the time');
  return [{ label: split.rest, range: split.range, duration: null, loneHour: true, guesses }];
}
