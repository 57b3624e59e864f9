import { isTemporary } from '@crew/core/refusal';
import type { Shift } from '@crew/core/schedule/schemas';
import { useState } from 'react';
import { messageOf, showToast } from '@/lib/helpers/overlays';
import { undoPush } from '@/lib/subjects/schedule/edits';

interface Undo {
  /** Says what was pushed, with an Undo beside it. */
  offer: (shift: Shift, summary: string) => void;
  /** For once the toast has gone. Undefined when there is nothing to undo. */
  undoLast: (() => void) | undefined;
}

export function useUndo(): Undo {
  const [lastId, setLastId] = useState<string>();

  async function undo(shiftId: string): Promise<void> {
    try {
      await undoPush(shiftId);
      setLastId(undefined);
      showToast('Push undone');
    } catch (error) {
      showToast(
        messageOf(error),
        isTemporary(error) ? { label: 'Retry', onPress: () => undo(shiftId) } : undefined,
      );
    }
  }

  return {
    offer({ shiftId }, summary) {
      setLastId(shiftId);
      showToast(summary, { label: 'Undo', onPress: () => undo(shiftId) });
    },
    undoLast: lastId ? () => undo(lastId) : undefined,
  };
}
