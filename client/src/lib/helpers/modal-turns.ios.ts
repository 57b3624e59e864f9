// UIKit ignores a request to present or dismiss while another is under way, and React Native never tries again.
// What was to open then stays unseen, and what was to close stays on as a layer that takes every touch.
// So everything that iOS presents takes its turn here.
import { useLayoutEffect, useState } from 'react';
import { dismissAbove } from '@/lib/device/stray-modals';

/** A modal that has been unmounted reports nothing more, so its going is timed. */
const MODAL_MS = 200;
/** The pickers answer as they start to slide away. */
const SYSTEM_SHEET_MS = 600;

const waiting = new Set<() => void>();
let modalsShown = 0;
let systemSheetsShown = 0;
/** A modal closed out of turn, as two stacked sheets do when their screen goes. */
let mayHaveStrayed = false;
let change: ReturnType<typeof setTimeout> | undefined;

function noteChange(): void {
  clearTimeout(change);
  change = setTimeout(settle, MODAL_MS);
}

function settle(): void {
  if (mayHaveStrayed) {
    mayHaveStrayed = false;
    noteChange();
    void dismissAbove(modalsShown);
    return;
  }
  change = undefined;
  for (const attempt of [...waiting]) attempt();
}

/** Returns a function that gives up the wait. */
function whenSettled(act: () => void, isReady = (): boolean => true): () => void {
  function attempt(): void {
    if (change !== undefined || !isReady()) return;
    waiting.delete(attempt);
    act();
  }
  waiting.add(attempt);
  attempt();
  return () => void waiting.delete(attempt);
}

/** Whether a modal that lies within `depth` others may be presented. Each can present only one at a time. */
export function useModalTurn(depth: number): boolean {
  const [isShown, setShown] = useState(false);
  useLayoutEffect(() => {
    let hadTurn = false;
    const giveUp = whenSettled(
      () => {
        hadTurn = true;
        modalsShown += 1;
        noteChange();
        setShown(true);
      },
      () => modalsShown === depth,
    );
    return () => {
      giveUp();
      if (!hadTurn) return;
      modalsShown -= 1;
      mayHaveStrayed ||= change !== undefined || systemSheetsShown > 0;
      noteChange();
    };
  }, [depth]);
  // Drawing a large sheet can use up the time that was allowed for it.
  useLayoutEffect(() => void (isShown && noteChange()), [isShown]);
  return isShown;
}

/** For whatever follows the closing of a modal, and may close another or open something. */
export function afterModals(act: () => void): void {
  // React has yet to unmount a modal that was closed in this tick.
  setTimeout(() => whenSettled(act));
}

export function modalsSettled(): Promise<void> {
  return new Promise(afterModals);
}

/** Opens a picker, share sheet or the like, and answers once it has gone. */
export async function withSystemSheet<Result>(open: () => Promise<Result>): Promise<Result> {
  await modalsSettled();
  systemSheetsShown += 1;
  const result = await open().finally(() => (systemSheetsShown -= 1));
  await new Promise((resolve) => setTimeout(resolve, SYSTEM_SHEET_MS));
  return result;
}
