import { parseRange } from '../typed-time/notation';

export interface Pairs {
  /** For each line that is only a time, the index of the line that names it. */
  names: Map<number, number>;
  /** Those on the other side of each time. */
  otherNames: Map<number, number>;
  /** The names could as well be on the other side of their times. */
  isGuess: boolean;
}

const isOnlyATime = (text = ''): boolean =>
  text.length < 40 && /\D/.test(text) && parseRange(text.replace(/ ?[:\u2013-]$/, '')) !== null;

/** Text copied from a PDF often has each time on a line of its own, with all names below or all above. */
export function pairTimesWithNames(texts: string[], mayBeName: (index: number) => boolean): Pairs {
  const filled = texts.flatMap((text, index) => (text ? index : []));
  const isTime = filled.map((index) => isOnlyATime(texts[index]));
  const count = isTime.filter(Boolean).length;
  const looking = (step: number): { names: Map<number, number>; closeness: number } => {
    const names = new Map<number, number>();
    let closeness = 0;
    filled.forEach((index, place) => {
      const name = filled[place + step];
      // After a column of times, the first name is not that of the last time.
      if (!isTime[place] || isTime[place - step] || name === undefined || !mayBeName(name)) return;
      names.set(index, name);
      closeness += name === index + step ? 2 : 1;
    });
    return { names, closeness };
  };
  const [below, above] = [looking(1), looking(-1)];
  const [taken, other] = above.closeness > below.closeness ? [above, below] : [below, above];
  return {
    names: taken.names,
    otherNames: other.names,
    isGuess: taken.names.size < count || other.names.size === count,
  };
}
