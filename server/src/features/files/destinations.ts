import type { Home } from '@crew/core/tours/homes';
import type { Actor } from '../../access/actor';
import { belongsOn, requireHome } from '../../access/homes';
import { requireShow } from '../../access/shows';
import { requireThread } from '../../access/threads';
import { requireRoom } from '../../store/record-limits';
import type { Db, Tx } from '../../store/store';
import { lockThread } from '../talkback/thread/locked-thread';
import { requireRoomForFile } from './moving';

type FileHome = Home & { threadId: string | null };

/** Where an upload is going. */
export interface Destination {
  /** Throws the 404 unless the actor may still put a file there. Answers with a test of whether a file is there. */
  check(db: Db): Promise<(file: FileHome) => boolean>;
  /** The home of one more file, which stays until the commit. */
  makeRoom(tx: Tx): Promise<FileHome>;
}

export function toDay(actor: Actor, day: { showId: string; wholeTour?: boolean }): Destination {
  return {
    async check(db) {
      const show = await requireShow(db, actor, { id: day.showId });
      return (file) => belongsOn(file, show);
    },
    async makeRoom(tx) {
      const home = await requireHome(tx, actor, day);
      await requireRoom(tx, 'organisationFiles', actor);
      await requireRoomForFile(tx, home);
      return { ...home, threadId: null };
    },
  };
}

/** A day's thread keeps its files with its day's. */
export async function toThread(db: Db, actor: Actor, threadId: string): Promise<Destination> {
  const { showId } = await requireThread(db, actor, threadId);
  if (showId) return toDay(actor, { showId });
  return {
    async check(current) {
      await requireThread(current, actor, threadId);
      return (file) => file.threadId === threadId;
    },
    async makeRoom(tx) {
      await requireRoom(tx, 'organisationFiles', actor);
      await requireRoom(tx, 'threadFiles', { threadId });
      (await lockThread(tx, threadId)).requireWritable();
      return { showId: null, tourId: null, threadId };
    },
  };
}
