import { create } from 'zustand';
import { afterModals, modalsSettled } from './modal-turns';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Toast {
  id: number;
  /** When it goes, in epoch milliseconds, however many sheets open and close meanwhile. */
  until: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

interface Overlays {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: Toast | null;
  /** The open sheets, bottom first. Questions and toasts are drawn in the last. */
  layers: string[];
  /** How many things stand where a toast would, at the foot of the screen. */
  atFoot: number;
}

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null, layers: [], atFoot: 0 }));

/** Closes a layer, or resolves to false if the person chose to keep it. */
export type Dismiss = () => void | Promise<boolean>;

const dismissals = new Map<string, Dismiss>();

/** Lists a sheet or menu as open. Returns a function that stops. */
export function addLayer(layer: string, dismiss: Dismiss): () => void {
  dismissals.set(layer, dismiss);
  useOverlays.setState({ layers: [...dismissals.keys()] });
  return () => {
    dismissals.delete(layer);
    useOverlays.setState({ layers: [...dismissals.keys()] });
  };
}

/** Closes every layer from the top, each asking as its Close would. Resolves to whether none was kept. */
export async function dismissLayers(): Promise<boolean> {
  for (const dismiss of [...dismissals.values()].reverse()) {
    if ((await dismiss()) === false) return false;
    await modalsSettled();
  }
  return true;
}

/** Resolves to whether the person went ahead. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useOverlays.setState({ question: null });
      afterModals(() => resolve(confirmed));
    }
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function askToDelete(what: string, message?: string): Promise<boolean> {
  return askToConfirm({ title: `Delete ${what}?`, message, confirmLabel: 'Delete', danger: true });
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    danger: true,
  });
}

export function askToDiscardUnsent(what: string = 'this'): Promise<boolean> {
  const message = 'The server did not take it, and it will be gone from this device.';
  return askToConfirm({
    title: `Discard ${what}?`,
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    danger: true,
  });
}

const SHOWN_MS = 5_000;
const SHOWN_WITH_ACTION_MS = 10_000;
let toastsShown = 0;

export function showToast(message: string, action?: Toast['action']): void {
  const until = Date.now() + (action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
  useOverlays.setState({ toast: { id: ++toastsShown, until, message, action } });
}

/** Sends toasts to the head of the screen. Returns a function that stops. */
export function keepToastsOffFoot(): () => void {
  const count = (more: number): void => useOverlays.setState(({ atFoot }) => ({ atFoot: atFoot + more }));
  count(1);
  return () => count(-1);
}

export function hideToast(): void {
  useOverlays.setState({ toast: null });
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}

/** For a mutation's `onError`, where no form is there to show the reason. */
export function showFailure(error: unknown): void {
  showToast(messageOf(error));
}
