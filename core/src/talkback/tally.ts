import { fold } from '../fold';
import { groupedBy } from '../grouped-by';
import type { Confirmation, Message } from './schemas';

/** An answer as it reads after a number. "OK" and "FOH ready" keep their capitals. */
function inSentence(answer: string): string {
  return answer.replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase());
}

/** "7/12 confirmed". A check counts its first answer alone: "12/14 aboard". */
export function confirmationCount(message: Message): string {
  const { confirmedCount = 0, assignedCount = 0, answers: [awaited] = [], answerCounts = [] } = message;
  if (assignedCount === 0) return 'No crew assigned';
  if (!awaited) return `${confirmedCount}/${assignedCount} confirmed`;
  return `${answerCounts[0] ?? 0}/${assignedCount} ${inSentence(awaited)}`;
}

/** The rest of a check's count, such as "1 on my way · 1 to answer". Empty for a plain announcement. */
export function otherAnswers({ answers = [], answerCounts = [], assignedCount = 0 }: Message): string {
  if (answers.length === 0) return '';
  const silent = answerCounts.reduce((left, count) => left - count, assignedCount);
  const counts = answers.map((answer, at): [number, string] => [answerCounts[at] ?? 0, inSentence(answer)]);
  return [...counts.slice(1), [silent, 'not answered'] as const]
    .flatMap(([count, words]) => (count > 0 ? `${count} ${words}` : []))
    .join(' · ');
}

export interface ConfirmationGroup {
  heading: string;
  people: Confirmation[];
}

/** A check's people by department. Those who are missing come first, and so do their departments. */
export function groupByDepartment(all: Confirmation[], awaited: string): ConfirmationGroup[] {
  const groups = [...groupedBy(all, ({ department }) => fold(department ?? '')).values()].map((people) => {
    const missing = people.filter(({ answer }) => answer !== awaited);
    const name = people[0]?.department ?? 'No department';
    return {
      heading: `${name} · ${people.length - missing.length}/${people.length} ${inSentence(awaited)}`,
      people: [...missing, ...people.filter(({ answer }) => answer === awaited)],
      order: `${missing.length > 0 ? 0 : 1} ${fold(name)}`,
    };
  });
  return groups.sort((first, second) => (first.order < second.order ? -1 : 1));
}
