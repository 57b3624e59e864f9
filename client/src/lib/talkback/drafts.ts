import { useEffect, useState } from 'react';
import { accountStorage } from '@/lib/storage';

/** What has been typed into a thread and not sent. It outlasts the screen and the app. */
export function useDraft(threadId: string): [text: string, setText: (text: string) => void] {
  const key = `draft/${threadId}`;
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
