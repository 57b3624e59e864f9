import { randomUUID } from 'node:crypto';
import { planDetails } from '@crew/core/schedule-files/details';
import type { ImportedDetail } from '@crew/core/schedule-files/schemas';
import type { LockedShow } from '../../access/show-locks';
import { readOwnDetails } from '../details/queries';
import { changeDetail, insertDetail } from '../details/service';

/** A text that someone has changed since the preview is kept, and the file's is added beside it. */
export async function saveImportedDetails(locked: LockedShow, imported: ImportedDetail[]): Promise<void> {
  if (imported.length === 0) return;
  const details = await readOwnDetails(locked.tx.db, locked.show.id);
  const outcomes = planDetails(imported, details, ({ text }, { replaces }) => text === replaces);
  for (const [index, { label, text }] of imported.entries()) {
    const outcome = outcomes[index];
    if (outcome?.kind === 'add') await insertDetail(locked, randomUUID(), { label, text });
    if (outcome?.kind === 'edit') await changeDetail(locked, outcome.detail.id, { text });
  }
}
