// Whom an item is for filters and highlights it. It never decides who may see it.
import { counted } from '../counted';
import { fold } from '../fold';
import { listNames } from '../list-names';
import type { ItemFields } from './schemas';

type Audience = Pick<ItemFields, 'departments' | 'memberIds'>;

export interface CrewPerson {
  memberId: string;
  department: string | null;
}

export function isForEveryone({ departments = [], memberIds = [] }: Audience): boolean {
  return departments.length + memberIds.length === 0;
}

/** Whether the item names this person or their department. */
export function singlesOut({ departments = [], memberIds = [] }: Audience, person: CrewPerson): boolean {
  const department = fold(person.department ?? '');
  return memberIds.includes(person.memberId) || departments.some((name) => fold(name) === department);
}

/** What the Mine filter keeps: nobody should miss the bus because it was for everyone. */
export function isMeantFor(item: Audience, person: CrewPerson): boolean {
  return isForEveryone(item) || singlesOut(item, person);
}

/** "Audio and Sam Reyes", or "" for everyone. Those who are not among `people` are only counted. */
export function describeAudience(
  { departments = [], memberIds = [] }: Audience,
  people: readonly { memberId: string; displayName: string }[],
): string {
  const names = memberIds.flatMap((id) => people.find(({ memberId }) => memberId === id)?.displayName ?? []);
  const others = memberIds.length - names.length;
  return listNames([...departments, ...names, ...(others > 0 ? [counted(others, 'person', 'people')] : [])]);
}
