import type { FileAsset } from '@crew/core/files/schemas';
import { invalid } from '@crew/core/refusal';
import type { Home, HomeInput } from '@crew/core/tours/homes';
import type { Actor } from '../../access/actor';
import { requireNewHome } from '../../access/homes';
import { publishToHome } from '../../realtime/publish';
import { requireRoom } from '../../store/record-limits';
import type { Tx } from '../../store/store';
import { detachFile } from '../talkback/changing/attachments';
import { readFile } from './queries';

export async function requireRoomForFile(tx: Tx, { showId, tourId }: Home): Promise<void> {
  if (showId) await requireRoom(tx, 'showFiles', { showId });
  if (tourId) await requireRoom(tx, 'tourFiles', { tourId });
}

/** Gives a day's file to its tour, or a tour's file to one of its days. */
export async function moveFile(tx: Tx, actor: Actor, id: string, to: HomeInput): Promise<FileAsset> {
  const file = await readFile(tx.db, actor, id);
  const home = await requireNewHome(tx, actor, file, to);
  if (home.showId === file.showId) return file;
  if (file.status !== 'ready') throw invalid('That file has not finished uploading');
  await requireRoomForFile(tx, home);
  if (home.showId) await detachFile(tx, id, home.showId);
  await tx.db.updateTable('files').set(home).where('id', '=', id).execute();
  await publishToHome(tx, actor.orgId, home.tourId ? home : file, 'files');
  return { ...file, ...home };
}
