import { mayDeleteFile } from '@crew/core/files/rights';
import type { FileAsset } from '@crew/core/files/schemas';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { deleteFile } from '@/lib/subjects/files';

/** Nothing for someone who may not delete the file. */
export function DeleteButton({ file }: { file: FileAsset }): ReactElement | null {
  const { member } = useMe();
  if (!mayDeleteFile({ memberId: member.id, role: member.role }, file)) return null;

  async function remove(): Promise<void> {
    const message = `It goes for everyone on the ${file.tourId ? 'tour' : 'show'}, and cannot be brought back.`;
    if (await askToDelete(file.name, message)) await deleteFile(file).catch(showFailure);
  }

  return <Button label="Delete" icon="trash-2" variant="danger" onPress={remove} />;
}
