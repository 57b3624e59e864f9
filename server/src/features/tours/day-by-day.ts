import { randomUUID } from 'node:crypto';
import { mergeChanges, type Changed } from '@crew/core/changes';
import { groupedBy } from '@crew/core/grouped-by';
import { Refusal } from '@crew/core/refusal';
import type { Actor } from '../../access/actor';
import { writeAs, type MemberWrite } from '../../access/checked-write';
import { writeFor } from '../../access/published';
import type { Context } from '../../context';
import { asRefusal, logFault } from '../../faults';
import { inTurns } from '../../in-turns';
import { publish } from '../../realtime/publish';
import type { Tx } from '../../store/store';
import { callNewsIn, tellCallNews, type CallNews } from './call-news';

interface TourChange<Day, Result> {
  days: Day[];
  /** Must be harmless to repeat. */
  write: (memberWrite: MemberWrite, day: Day) => Promise<Result>;
  /** For a refusal that names what `write` found on several days. */
  refuseTogether?: () => void;
  /** The caller has already refused whatever a day would, so no day is rehearsed. */
  isChecked?: boolean;
}

interface HeldChange extends Changed {
  to: string[];
}

const REHEARSED = new Error('A rehearsal is rolled back');

async function rehearse(
  context: Context,
  actor: Actor,
  write: (memberWrite: MemberWrite) => Promise<unknown>,
): Promise<void> {
  try {
    await writeAs(context, actor, async (memberWrite) => {
      await write(memberWrite);
      throw REHEARSED;
    });
  } catch (error) {
    if (error !== REHEARSED) throw error;
  }
}

/** Devices would otherwise fetch their lists again, and sound, for every day. */
function holdingChanges(tx: Tx, held: HeldChange[], news: CallNews[]): Tx {
  return {
    ...tx,
    signal(signal) {
      const calls = callNewsIn(signal);
      if (calls.length > 0) news.push(...calls);
      else if (signal.type === 'emit' && signal.event === 'changed')
        held.push({ ...signal.payload, to: signal.to });
      else tx.signal(signal);
    },
  };
}

function publishEachSubject(tx: Tx, held: HeldChange[]): void {
  for (const change of mergeChanges(held)) {
    const to = held.flatMap((each) => (each.subject === change.subject ? each.to : []));
    publish(tx, [...new Set(to)], change);
  }
}

async function tellOf(
  { store }: Context,
  actor: Actor,
  writeId: string,
  held: HeldChange[],
  news: CallNews[],
): Promise<void> {
  await writeFor(store, actor, (tx) => {
    tx.signal({ type: 'long-write', writeId, orgId: actor.orgId, isPublished: true });
    return Promise.resolve(publishEachSubject(tx, held));
  });
  const byMember = [...groupedBy(news, ({ memberId }) => memberId)];
  for await (const [[memberId, own]] of inTurns(byMember, 1))
    await writeFor(store, actor, (tx) => tellCallNews(tx, memberId, own));
}

/**
 * Changes a whole tour with a transaction for each day, since a single one would hold up talkback for seconds.
 * Every day is rehearsed first, so a refusal changes nothing. Only a fault or someone else's change can stop it
 * part of the way, and then it says so.
 */
export async function writeDayByDay<Day, Result>(
  context: Context,
  actor: Actor,
  { days, write, refuseTogether, isChecked }: TourChange<Day, Result>,
): Promise<Result[]> {
  for await (const [day] of inTurns(isChecked ? [] : days, 1))
    await rehearse(context, actor, (memberWrite) => write(memberWrite, day));
  refuseTogether?.();

  const writeId = randomUUID();
  const results: Result[] = [];
  const held: HeldChange[] = [];
  const news: CallNews[] = [];
  async function save(day: Day): Promise<Result> {
    const saved = await writeAs(context, actor, async (memberWrite) => {
      memberWrite.tx.signal({ type: 'long-write', writeId, orgId: actor.orgId, isPublished: false });
      const ofDay: CallNews[] = [];
      const result = await write({ ...memberWrite, tx: holdingChanges(memberWrite.tx, held, ofDay) }, day);
      refuseTogether?.();
      return { result, ofDay };
    });
    news.push(...saved.ofDay);
    return saved.result;
  }
  try {
    for await (const [day] of inTurns(days, 1)) results.push(await save(day));
    return results;
  } catch (error) {
    if (results.length === 0) throw error;
    const { status, message, details } = asRefusal(error);
    throw new Refusal(status, `Stopped after ${results.length} of ${days.length} dates. ${message}`, details);
  } finally {
    await tellOf(context, actor, writeId, held, news).catch(logFault);
  }
}
