import { useEffect } from 'react';
import { newId } from '@/lib/ids';
import { isInOrganisation } from '@/lib/session';
import { scopeOf, useSession } from '@/lib/session/store';
import { storageOf } from '@/lib/storage';
import { INTERRUPTED_FORM_PREFIX } from '@/lib/storage/keys';

/** What was typed into a form that the app had to close. */
export interface InterruptedForm {
  title?: string;
  text: string;
}

/** The open fields that have been typed into. */
const typed = new Set<{ label: string; text: string }>();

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
 * Stores the typed text for Unsent if every screen closes with no chance to ask: the session or membership
 * ends, or another tab changes organisation. Returns a function that stops.
 */
export function keepIfInterrupted(form: { title?: string; discarded?: boolean }): () => void {
  return useSession.subscribe(({ me, claims, expired }, before) => {
    const closing = isInOrganisation(before.me) && !isInOrganisation(me);
    const signedOut = !expired && claims?.sub !== before.claims?.sub;
    if (!closing || signedOut || form.discarded || typed.size === 0) return;
    const text = [...typed].map((field) => `${field.label}: ${field.text}`).join('\n');
    // A form beneath this one would store the same text again.
    typed.clear();
    const kept: InterruptedForm = { title: form.title, text };
    storageOf(scopeOf(before.claims))
      .set(INTERRUPTED_FORM_PREFIX + newId(), JSON.stringify(kept))
      .catch(() => undefined);
  });
}
