import { isDeepStrictEqual } from 'node:util';
import { plotSchema, type NewPlotInput, type PlotPatch, type StagePlot } from '@crew/core/plots/schemas';
import { conflict } from '@crew/core/refusal';
import type { Actor } from '../../access/actor';
import { requireShow } from '../../access/shows';
import { publishToShow } from '../../realtime/publish';
import { repeatableId } from '../../repeatable-id';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { plotOf, readPlot } from './queries';

function publishPlots(tx: Tx, { orgId }: Actor, showId: string): Promise<void> {
  return publishToShow(tx, { id: showId, orgId }, ['plots']);
}

export async function createPlot(
  tx: Tx,
  actor: Actor,
  showId: string,
  { clientId, title, items }: NewPlotInput,
): Promise<StagePlot> {
  await requireShow(tx.db, actor, { id: showId });
  const id = repeatableId(actor, clientId);
  await requireRoom(tx, 'plots', { id, showId });
  const content = { title, items: JSON.stringify(items), updatedAt: tx.now };
  await tx.db
    .insertInto('plots')
    .values({ ...content, id, showId, version: 1, createdAt: tx.now })
    // A repeat must not wipe out what someone has drawn since.
    .onConflict((repeat) => repeat.column('id').doUpdateSet(content).where('plots.version', '=', 1))
    .execute();
  await publishPlots(tx, actor, showId);
  return readPlot(tx.db, actor, id);
}

export async function savePlot(tx: Tx, actor: Actor, id: string, patch: PlotPatch): Promise<StagePlot> {
  const before = await readPlot(tx.db, actor, id);
  const { title = before.title, items = before.items } = patch;
  // A save repeated after a lost reply is no conflict.
  if (title === before.title && isDeepStrictEqual(items, before.items)) return before;

  const saved =
    patch.version === before.version &&
    (await tx.db
      .updateTable('plots')
      .set({ title, items: JSON.stringify(items), version: before.version + 1, updatedAt: tx.now })
      .where('id', '=', id)
      .where('version', '=', before.version)
      .returningAll()
      .executeTakeFirst());
  if (!saved) {
    throw conflict(
      'Someone else saved this plot while you were editing it',
      plotSchema.parse(await readPlot(tx.db, actor, id)),
    );
  }
  await publishPlots(tx, actor, before.showId);
  return plotOf(saved);
}

export async function deletePlot(tx: Tx, actor: Actor, id: string): Promise<void> {
  const { showId } = await readPlot(tx.db, actor, id);
  await tx.db.deleteFrom('plots').where('id', '=', id).execute();
  await publishPlots(tx, actor, showId);
}
