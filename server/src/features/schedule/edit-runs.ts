import { notFound, Refusal } from '@crew/core/refusal';
import { repeatableId } from '@crew/core/repeatable-id';
import { GONE } from '@crew/core/repeats';
import type { EditRun, RunEdit } from '@crew/core/schedule/edit-runs';
import { sql } from 'kysely';
import type { MemberWrite } from '../../access/checked-write';
import { lockShow } from '../../access/show-locks';
import type { Signal } from '../../realtime/signals';
import { wasSaved } from '../../store/once';
import { openSchedule, type OpenSchedule } from './change';
import { addItem, dragItem, editItem, removeItem } from './items';
import { pushItems, undoPush } from './shifts';

/** Each edit may rewrite the whole schedule while talkback waits, so a run ends once it has read this many items. */
const ITEMS_PER_RUN = 2_000;

/** A repeat counts as saved even when the item has gone since, as it has if a later edit of the run deleted it. */
async function saveEdit(open: OpenSchedule, edit: RunEdit): Promise<unknown> {
  const { tx, actor, show, items } = open;
  switch (edit.kind) {
    case 'add':
      return addItem(open, edit.body).catch((error: unknown) => {
        if (!(error instanceof Refusal && error.status === GONE)) throw error;
      });
    case 'edit':
      return (await wasSaved(tx.db, actor, 'itemEdit', edit.body)) || editItem(open, edit.itemId, edit.body);
    case 'remove':
      return items.some(({ id }) => id === edit.itemId) && removeItem(open, edit.itemId, edit.body ?? {});
    case 'place':
      return dragItem(open, edit.itemId, edit.body);
    case 'push':
      return pushItems(open, edit.body);
    case 'undo':
      await tx.db
        .selectFrom('scheduleShifts')
        .select('id')
        .where((eb) => eb.and({ id: edit.shiftId, showId: show.id }))
        .executeTakeFirstOrThrow(() => notFound('push'));
      return undoPush(open, edit.shiftId);
  }
}

/** A push that its own run undoes never reaches the crew, so they are not asked to confirm its reason. */
function withoutUndoneReasons({ actor }: MemberWrite, edits: RunEdit[]): RunEdit[] {
  const undone = new Set(edits.flatMap((edit) => (edit.kind === 'undo' ? edit.shiftId : [])));
  return edits.map((edit) =>
    edit.kind === 'push' && undone.has(repeatableId(actor, edit.body.clientId))
      ? { ...edit, body: { ...edit.body, reason: undefined } }
      : edit,
  );
}

/** A notification that the same run replaces would only make a phone buzz again. */
function withoutReplaced(signals: Signal[]): Signal[] {
  const kept = new Set(signals);
  const latest = new Map<string, { signal: Signal; replacesId: string | undefined }>();
  for (const signal of signals) {
    if (signal.type !== 'emit-each' || signal.event !== 'notification') continue;
    const [only, ...others] = signal.each;
    if (!only || others.length > 0) continue;
    const keyOf = (id: string): string => [id, ...signal.to].join();
    const earlier = latest.get(keyOf(only.payload.replacesId ?? only.payload.id));
    if (earlier) {
      kept.delete(earlier.signal);
      // It takes down whatever that one would have.
      only.payload = { ...only.payload, replacesId: earlier.replacesId };
    }
    latest.set(keyOf(only.payload.id), { signal, replacesId: only.payload.replacesId });
  }
  return [...kept];
}

/**
 * Saves edits in order, in one transaction. They all happen at one moment, so their posts merge however slow the
 * sender's link is. One that is refused leaves no trace and holds up no other.
 */
export async function saveEditRun(write: MemberWrite, showId: string, edits: RunEdit[]): Promise<EditRun> {
  const { db } = write.tx;
  const signals: Signal[] = [];
  const held: MemberWrite = { ...write, tx: { ...write.tx, signal: (signal) => void signals.push(signal) } };
  const refusals: EditRun['refusals'] = [];
  let itemsRead = 0;

  for (const edit of withoutUndoneReasons(write, edits)) {
    if (itemsRead >= ITEMS_PER_RUN) break;
    const open = await openSchedule(await lockShow(held, showId));
    itemsRead += open.items.length;
    const signalsBefore = signals.length;
    await sql`savepoint one_edit`.execute(db);
    try {
      await saveEdit(open, edit);
      refusals.push(null);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await sql`rollback to savepoint one_edit`.execute(db);
      signals.length = signalsBefore;
      refusals.push({ ...error.details, status: error.status, message: error.message });
    }
    await sql`release savepoint one_edit`.execute(db);
  }
  withoutReplaced(signals).forEach((signal) => write.tx.signal(signal));
  return { refusals };
}
