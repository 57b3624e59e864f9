import { useEffect, useLayoutEffect, useRef } from 'react';
import { storageOf } from '@/lib/device/storage';
import { INTERRUPTED_FORM_PREFIX } from '@/lib/device/storage/keys';
import { newId } from '@/lib/helpers/ids';
import { scopeOf, useSession } from '@/lib/session/store';

/** What was typed into a form that the app had to close. */
export interface InterruptedForm {
  title?: string;
  text: string;
}

/** The open fields that have been typed into. */
const typed = new Set<{ label: string; text: string }>();
/** Their text, during a render that closes screens unasked. */
let atRisk = '';

/** Offers a field's unsaved text for keeping. Never call it for a password. */
export function useTypedText(label: string, text: string): void {
  useEffect(() => {
    if (text.trim() === '') return;
    const field = { label, text };
    typed.add(field);
    return () => void typed.delete(field);
  }, [label, text]);
}

/**
 * For a component whose children close, with no chance to ask, when `footing` changes or is lost. React runs
 * the closing forms' cleanups between these two effects, so only those forms are kept.
 */
export function useInterruption(footing: string | boolean | undefined): void {
  const previous = useRef(footing);
  useLayoutEffect(() => {
    if (previous.current && previous.current !== footing)
      atRisk = [...typed].map(({ label, text }) => `${label}: ${text}`).join('\n');
    previous.current = footing;
  }, [footing]);
  useEffect(() => {
    atRisk = '';
  }, [footing]);
}

/** Returns what to call as an unsaved form closes, which stores its text for Unsent if it was interrupted. */
export function keepIfInterrupted(form: { title?: string; discarded?: boolean }): () => void {
  const writer = useSession.getState().claims;
  return () => {
    const { claims, expired } = useSession.getState();
    const signedOut = !expired && claims?.sub !== writer?.sub;
    if (!atRisk || !writer || signedOut || form.discarded) return;
    const kept: InterruptedForm = { title: form.title, text: atRisk };
    // A form beneath this one would store the same text again.
    atRisk = '';
    storageOf(scopeOf(writer))
      .set(INTERRUPTED_FORM_PREFIX + newId(), JSON.stringify(kept))
      .catch(() => undefined);
  };
}
