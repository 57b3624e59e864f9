import { isBlank } from '../details/day';
import type { Detail } from '../details/schemas';
import { fold } from '../fold';
import { labelKey } from '../schedule/items';
import type { FoundDetail, ImportedDetail } from './schemas';

export type DetailOutcome = { kind: 'add' } | { kind: 'keep' | 'edit'; detail: Detail };

const hasLabelOf = (found: FoundDetail, detail: Detail): boolean =>
  labelKey(found.label) === labelKey(detail.label);

/** The same words, or those and more that someone has added since. "Room 1" is not within "Room 12". */
function alreadySays(detail: Detail, found: FoundDetail): boolean {
  const spaced = (text: string): string =>
    ` ${fold(text)
      .replace(/[\s,;]+/g, ' ')
      .trim()} `;
  return hasLabelOf(found, detail) && spaced(detail.text).includes(spaced(found.text));
}

/**
 * What saving each would do to a day's details. One that is there already changes nothing. Any other fills a blank
 * of its label, or one that `mayReplace` allows, or else is added.
 */
export function planDetails<Found extends FoundDetail>(
  found: readonly Found[],
  details: readonly Detail[],
  mayReplace: (detail: Detail, by: Found) => boolean,
): DetailOutcome[] {
  const kept = found.map((each) => details.find((detail) => alreadySays(detail, each)));
  const taken = new Set(kept);
  return found.map((each, index): DetailOutcome => {
    const same = kept[index];
    if (same) return { kind: 'keep', detail: same };
    const free = details.filter((detail) => !taken.has(detail) && hasLabelOf(each, detail));
    const detail = free.find(isBlank) ?? free.find((other) => mayReplace(other, each));
    taken.add(detail);
    return detail ? { kind: 'edit', detail } : { kind: 'add' };
  });
}

/** What an import sends for these outcomes. It names the text that it replaces, so that none is lost unseen. */
export function detailsToSave(
  found: readonly FoundDetail[],
  outcomes: readonly DetailOutcome[],
): ImportedDetail[] {
  return found.flatMap(({ label, text }, index) => {
    const outcome = outcomes[index];
    if (!outcome || outcome.kind === 'keep') return [];
    return { label, text, replaces: outcome.kind === 'edit' ? outcome.detail.text : undefined };
  });
}
