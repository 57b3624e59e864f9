import { isDeepStrictEqual } from 'node:util';
import { plotSchema, type NewPlotInput, type PlotPatch, type StagePlot } from '@crew/core/plots/schemas';
import { conflict } from '@crew/core/refusal';
import type { Home, HomeInput } from '@crew/core/tours/homes';
import type { Actor } from '../../access/actor';
import { requireHome, requireNewHome } from '../../access/homes';
import { requireShow } from '../../access/shows';
import { publishToHome } from '../../realtime/publish';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { plotOf, readPlot } from './queries';

function publishPlots(tx: Tx, { orgId }: Actor, home: Home): Promise<void> {
  return publishToHome(tx, orgId, home, 'plots');
}

async function requireRoomForPlot(tx: Tx, { showId, tourId }: Home): Promise<void> {
  if (showId) await requireRoom(tx, 'plots', { showId });
  if (tourId) await requireRoom(tx, 'tourPlots', { tourId });
}

export async function createPlot(
  tx: Tx,
  actor: Actor,
  showId: string,
  input: NewPlotInput,
): Promise<StagePlot> {
  await requireShow(tx.db, actor, { id: showId });
  const read = (id: string): Promise<StagePlot> => readPlot(tx.db, actor, id);
  return createOnce(tx, actor, 'plots', input, {
    async create(id, { title, items, wholeTour }) {
      const home = await requireHome(tx, actor, { showId, wholeTour });
      await requireRoomForPlot(tx, home);
      await tx.db
        .insertInto('plots')
        .values({
          ...home,
          id,
          title,
          items: JSON.stringify(items),
          version: 1,
          createdAt: tx.now,
          updatedAt: tx.now,
        })
        .execute();
      await publishPlots(tx, actor, home);
      return read(id);
    },
    read,
    correct: async (id, patch) => savePlot(tx, actor, id, { ...patch, version: (await read(id)).version }),
  });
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
  await publishPlots(tx, actor, before);
  return plotOf(saved);
}

/** Gives a day's plot to its tour, or a tour's plot to one of its days. */
export async function movePlot(tx: Tx, actor: Actor, id: string, to: HomeInput): Promise<StagePlot> {
  const plot = await readPlot(tx.db, actor, id);
  const home = await requireNewHome(tx, actor, plot, to);
  if (home.showId === plot.showId) return plot;
  await requireRoomForPlot(tx, home);
  await tx.db.updateTable('plots').set(home).where('id', '=', id).execute();
  await publishPlots(tx, actor, home.tourId ? home : plot);
  return { ...plot, ...home };
}

export async function deletePlot(tx: Tx, actor: Actor, id: string): Promise<void> {
  const plot = await readPlot(tx.db, actor, id);
  await tx.db.deleteFrom('plots').where('id', '=', id).execute();
  await publishPlots(tx, actor, plot);
}
