import { isDeepStrictEqual } from 'node:util';
import {
  contentOf,
  plotSchema,
  type NewPlotInput,
  type PlotContent,
  type PlotPatch,
  type StagePlot,
} from '@crew/core/plots/schemas';
import { conflict, invalid } from '@crew/core/refusal';
import type { Home, HomeInput } from '@crew/core/tours/homes';
import type { Actor } from '../../access/actor';
import { requireHome, requireNewHome } from '../../access/homes';
import { requireShow, type ShowRow } from '../../access/shows';
import { publishToHome } from '../../realtime/publish';
import { lockRecord } from '../../store/lock-record';
import { createOnce } from '../../store/once';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import type { Tables } from '../../store/tables';
import { isPlotOfDay, plotOf, readPlot } from './queries';

function publishPlots(tx: Tx, { orgId }: Actor, home: Home): Promise<void> {
  return publishToHome(tx, orgId, home, 'plots');
}

async function requireRoomForPlot(tx: Tx, { showId, tourId }: Home): Promise<void> {
  if (showId) await requireRoom(tx, 'plots', { showId });
  if (tourId) await requireRoom(tx, 'tourPlots', { tourId });
}

function columnsOf(content: PlotContent): Pick<Tables['plots'], keyof PlotContent> {
  const json = (name: keyof PlotContent): string => JSON.stringify(content[name]);
  return {
    ...content,
    items: json('items'),
    stage: json('stage'),
    inputs: json('inputs'),
    mixes: json('mixes'),
  };
}

/** The tour stays locked, so that two managers cannot both take the day's copy. */
async function requireReplaceable(
  tx: Tx,
  { orgId }: Actor,
  day: ShowRow,
  home: Home,
  id: string,
): Promise<void> {
  if (!day.tourId || home.tourId) throw invalid('Only a day of a tour can have its own copy of a plot');
  await lockRecord(tx, 'tours', orgId, day.tourId);
  await tx.db
    .selectFrom('plots')
    .select('id')
    .where((eb) => eb.and({ id, tourId: day.tourId }))
    .where(isPlotOfDay(day))
    .executeTakeFirstOrThrow(() =>
      invalid('That is not the tour’s plot any more, or this day already has its own copy'),
    );
}

/** The copies of a plot that is no longer the tour's are plots like any other. */
async function freeCopies(tx: Tx, { id, tourId }: StagePlot): Promise<void> {
  if (tourId)
    await tx.db.updateTable('plots').set({ replacesId: null }).where('replacesId', '=', id).execute();
}

export async function createPlot(
  tx: Tx,
  actor: Actor,
  showId: string,
  input: NewPlotInput,
): Promise<StagePlot> {
  const day = await requireShow(tx.db, actor, { id: showId });
  const read = (id: string): Promise<StagePlot> => readPlot(tx.db, actor, id);
  return createOnce(tx, actor, 'plots', input, {
    async create(id, { wholeTour, replacesId, ...content }) {
      const home = await requireHome(tx, actor, { showId, wholeTour });
      if (replacesId) await requireReplaceable(tx, actor, day, home, replacesId);
      await requireRoomForPlot(tx, home);
      await tx.db
        .insertInto('plots')
        .values({
          ...home,
          id,
          ...columnsOf(contentOf(content)),
          replacesId,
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
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  const content = contentOf({ ...before, ...Object.fromEntries(given) });
  // A save repeated after a lost reply is no conflict.
  if (isDeepStrictEqual(content, contentOf(before))) return before;

  const saved =
    patch.version === before.version &&
    (await tx.db
      .updateTable('plots')
      .set({ ...columnsOf(content), version: before.version + 1, updatedAt: tx.now })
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
  await tx.db
    .updateTable('plots')
    .set({ ...home, replacesId: null })
    .where('id', '=', id)
    .execute();
  await freeCopies(tx, plot);
  await publishPlots(tx, actor, home.tourId ? home : plot);
  return { ...plot, ...home, replacesId: null };
}

export async function deletePlot(tx: Tx, actor: Actor, id: string): Promise<void> {
  const plot = await readPlot(tx.db, actor, id);
  await tx.db.deleteFrom('plots').where('id', '=', id).execute();
  await freeCopies(tx, plot);
  await publishPlots(tx, actor, plot);
}
