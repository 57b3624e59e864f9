import { pendingUndo, type PendingPush } from '@crew/core/schedule/pending';
import { useState } from 'react';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import { myself, queueEdit } from '@/lib/subjects/schedule/queue';
import { isOnline } from '@/lib/sync/connection';

interface Undo {
  /** Says what is being pushed, such as "3 items 20 min", with an Undo beside it. */
  offer: (push: PendingPush, summary: string) => void;
  /** For once the toast has gone. Undefined when there is nothing to undo. */
  undoLast: (() => void) | undefined;
}

export function useUndo(): Undo {
  const [last, setLast] = useState<{ undo: () => void }>();

  function offer(push: PendingPush, summary: string): void {
    function undo(): void {
      queueEdit(pendingUndo(myself(), push), `Undo the push of ${summary}`).then(() => {
        setLast(undefined);
        showToast('Undoing the push');
      }, showFailure);
    }
    setLast({ undo });
    const message = isOnline() ? `Pushing ${summary}` : `Will push ${summary} when you have a signal`;
    showToast(message, { label: 'Undo', onPress: undo });
  }

  return { offer, undoLast: last?.undo };
}
