import type { Addressees } from '@crew/core/talkback/checks';
import type { ReplyTarget } from '@crew/core/talkback/outgoing';
import { useEffect, useMemo, useState } from 'react';
import { accountStorage } from '@/lib/device/storage';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';

/** Text that outlasts the screen and the app. */
function useKeptText(key: string): [text: string, setText: (text: string) => void] {
  const [storage] = useState(accountStorage);
  const [typed, setTyped] = useState<string>();

  useEffect(() => {
    storage.get(key).then(
      (stored) => setTyped((text) => text ?? stored),
      () => undefined,
    );
  }, [storage, key]);

  function setText(text: string): void {
    setTyped(text);
    // With a full store the text is still on screen.
    (text ? storage.set(key, text) : storage.remove(key)).catch(() => undefined);
  }
  return [typed ?? '', setText];
}

/** What has been typed into a thread and not sent. */
export function useDraft(threadId: string): [text: string, setText: (text: string) => void] {
  return useKeptText(`draft/${threadId}`);
}

/** How the next thing sent to a thread goes, be it text, a file or a quick reply. */
export interface Intent {
  announcing?: boolean;
  /** These two belong to an announcement, and go when Announce is turned off. */
  to?: Addressees;
  answers?: string[];
  replyTo?: ReplyTarget;
}

export function useIntent(threadId: string): [intent: Intent, change: (change: Intent) => void] {
  const [stored, store] = useKeptText(`intent/${threadId}`);
  const intent = useMemo(() => JSON.parse(stored || '{}') as Intent, [stored]);
  const change = useSteadyCallback((changed: Intent) => {
    const next = { ...intent, ...changed };
    const kept = next.announcing ? next : { replyTo: next.replyTo };
    store(next.announcing || next.replyTo ? JSON.stringify(kept) : '');
  });
  return [intent, change];
}
