import { groupedBy } from '../grouped-by';
import type { Findings } from './findings';

export const STAGE_HEADING =
  /^(?:\S+ ){0,3}(?:\w*(?:stage|bühne)|tent|room|hall|arena)(?: \w{1,2})?:?$|^(?:stage|scène|escenario):? \D{1,30}$/i;
const NOT_A_PLACE =
  /\b(?:schedule|times?|timings?|timetable|running order|run of show|itinerary|agenda|programm?e?|line.?up|day|sheet|today|tonight|tomorrow|morning|afternoon|evening|night|am|pm|production|crew|band|artists?|show|travel|notes?|catering|meals|load|sound.?checks?|tour|festival|manager)\b/i;
const LONGEST_NAME = 40;

export const namesAStage = (text: string): boolean =>
  text.length <= LONGEST_NAME &&
  STAGE_HEADING.test(text) &&
  !/^stage (?:manager|times|call|plot|hands)|\b(?:back|on|off|dark) ?stage\b/i.test(text);

/** The name in a title such as `"Bowl Stage" (by the lake)`. Any other title is returned as it is. */
export function stageNameIn(title: string): string {
  const [, quoted] = /["“]([^"“”]+)["”]/.exec(title) ?? [];
  const [opening = ''] = title.split(/ ?[(\u2013\u2014]| - /);
  return [title, quoted, opening].find((name) => name && namesAStage(name)) ?? title;
}

/**
 * Gives the items under a title that title as their stage. One such as "The Barn" could be the sheet's own, so it
 * counts only beside another, and as a guess.
 */
export function assignStages(findings: Findings): void {
  const unplaced = findings.entries.filter(({ stage }) => stage === null);
  const blocks = [...groupedBy(unplaced, ({ title }) => title)].flatMap(([title, entries]) => {
    if (!title) return [];
    const isCertain = namesAStage(title.text);
    const mayBe =
      title.text.length <= LONGEST_NAME && !NOT_A_PLACE.test(title.text) && !/[.!?,]$|\d{3}/.test(title.text);
    return isCertain || mayBe ? { title, entries, isCertain } : [];
  });
  const hasStages =
    blocks.filter(({ isCertain, entries }) => isCertain || entries.length > 1).length > 1 ||
    blocks.some(({ isCertain }) => isCertain);
  if (!hasStages) return;
  for (const { title, entries, isCertain } of blocks) {
    const stage = title.text.replace(/^stage: |:$/gi, '');
    findings.addHeading(title.line, 'The stage of the items below');
    for (const entry of entries) {
      Object.assign(entry, { stage, hasStageTitle: true });
      if (!isCertain || title.hasRival)
        entry.guesses.push({ about: 'stage', message: `The heading “${stage}” was taken as its stage` });
    }
  }
}
