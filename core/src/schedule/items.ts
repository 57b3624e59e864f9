import { differingFields, sameValue } from '../edits';
import { fold } from '../fold';
import { invalid, notFound } from '../refusal';
import { addMinutes, minutesBetween } from '../time/instants';
import { ITEM_FIELDS, type ItemField, type ItemFields, type ItemInput, type ItemPatch } from './schemas';

export type Timed = Pick<ItemFields, 'startsAt' | 'endsAt'>;

export function itemWithId<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find((each) => each.id === id);
  if (!item) throw notFound('schedule item');
  return item;
}

export function lastMoment(item: Timed): string {
  return item.endsAt ?? item.startsAt;
}

/** When the last of these items is over, or null without any. */
export function scheduleEnd(items: readonly Timed[]): string | null {
  return items.map(lastMoment).sort().pop() ?? null;
}

export function shiftedTimes(item: Timed, minutes: number): Timed {
  return {
    startsAt: addMinutes(item.startsAt, minutes),
    endsAt: item.endsAt && addMinutes(item.endsAt, minutes),
  };
}

/** "Load-in" is "Load In" and "Sound check" is "Soundcheck", but "Set 1-2" is not "Set 12". */
export function labelKey(label: string): string {
  return fold(label).replace(/[ ./_\u2010-\u2015-]+/g, (gap, at: number, text: string) =>
    /^\d\d$/.test(text.charAt(at - 1) + text.charAt(at + gap.length)) ? ' ' : '',
  );
}

/** "Main Stage" and "main stage" are one stage. Items without one share the empty key. */
export function stageKey(item: Pick<ItemFields, 'stage'>): string {
  return item.stage ? fold(item.stage) : '';
}

/** Each stage once, as first spelled, in schedule order. */
export function stagesOf(items: readonly Pick<ItemFields, 'stage'>[]): string[] {
  const stages = new Map<string, string>();
  for (const item of items) {
    if (item.stage && !stages.has(stageKey(item))) stages.set(stageKey(item), item.stage);
  }
  return [...stages.values()];
}

function checked<Item extends ItemFields>(item: Item): Item {
  if (item.endsAt && item.endsAt <= item.startsAt) throw invalid(`${item.label} must end after it starts`);
  return item;
}

/** All of an item but its times. */
export type Untimed = Omit<ItemFields, keyof Timed>;

export const UNTIMED_FIELDS = Object.keys(untimedFields({})) as (keyof Untimed)[];

/** Each field that is left out is blank. */
export function untimedFields(input: Partial<Untimed>): Untimed {
  return {
    label: input.label ?? '',
    locked: input.locked ?? false,
    tbc: input.tbc ?? false,
    stage: input.stage ?? null,
    note: input.note ?? null,
    from: input.from ?? null,
    to: input.to ?? null,
    startTimezone: input.startTimezone ?? null,
    endTimezone: input.endTimezone ?? null,
    departments: input.departments ?? [],
    memberIds: input.memberIds ?? [],
  };
}

export function newItemFields(input: ItemInput): ItemFields {
  return checked({ ...untimedFields(input), startsAt: input.startsAt, endsAt: input.endsAt ?? null });
}

export function pickFields(item: Partial<ItemFields>, fields: readonly ItemField[]): Partial<ItemFields> {
  return Object.fromEntries(fields.map((field) => [field, item[field]]));
}

/** The fields to which `edit` gives a value that `item` does not have. */
export function changedFields(item: ItemFields, edit: Partial<ItemFields>): ItemField[] {
  return differingFields(ITEM_FIELDS, item, edit);
}

/** Moving a start keeps the item's length unless the end is given too. */
export function editedItem<Item extends ItemFields>(item: Item, edit: Partial<ItemFields>): Item {
  const keepsLength = edit.endsAt === undefined;
  const minutes = minutesBetween(item.startsAt, edit.startsAt ?? item.startsAt);
  const times = keepsLength && shiftedTimes(item, minutes);
  return checked({ ...item, ...times, ...pickFields(edit, changedFields(item, edit)) });
}

/** The version at which each field last changed. One that never has is absent. */
export type FieldVersions = Partial<Record<ItemField, number>>;

/** The fields that someone has changed in a way that a write based on `version` has not seen. */
export function unseenFields(
  item: ItemFields & { fieldVersions: FieldVersions },
  { version, basedOn = {} }: Pick<ItemPatch, 'version' | 'basedOn'>,
): ItemField[] {
  return ITEM_FIELDS.filter(
    (field) =>
      (item.fieldVersions[field] ?? 0) > version &&
      (basedOn[field] === undefined || !sameValue(item[field], basedOn[field])),
  );
}

/** The fields that an edit would overwrite unseen. Repeating a value is no conflict. */
export function conflictingFields(
  item: ItemFields & { fieldVersions: FieldVersions },
  edit: ItemPatch,
): ItemField[] {
  const edited = changedFields(item, edit);
  return unseenFields(item, edit).filter((field) => edited.includes(field));
}

export const FIELD_NAMES: Record<ItemField, string> = {
  label: 'label',
  startsAt: 'start',
  endsAt: 'end',
  locked: 'lock',
  tbc: 'TBC mark',
  stage: 'stage',
  note: 'note',
  from: 'place of departure',
  to: 'destination',
  startTimezone: 'time zone of departure',
  endTimezone: 'time zone of arrival',
  departments: 'departments',
  memberIds: 'people',
};
