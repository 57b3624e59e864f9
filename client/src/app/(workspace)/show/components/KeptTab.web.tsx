import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { afterPaint } from '@/lib/helpers/after-paint';
import { TabInFront } from '@/lib/helpers/in-front';
import { startTimer } from '@/lib/helpers/timers';
import type { KeptTabProps } from './KeptTab.types';

/** After longer away than this, the schedule should open at what is on by then. */
const KEPT_MS = 5 * 60_000;
/** Inline, so that `index.html` treats it as a covered screen, which keeps its layout. */
const COVERED = { display: 'none' } as const;

/** Once it has been shown, a tab waits under the others for a while, with its place and its filters. */
export function KeptTab({ shown, children }: KeptTabProps): ReactElement | null {
  const [kept, setKept] = useState(shown);
  if (shown && !kept) setKept(true);
  useEffect(() => (shown ? undefined : startTimer(() => setKept(false), KEPT_MS)), [shown]);

  // Telling the tab renders it again, which the change of tab need not wait for.
  const [inFront, setInFront] = useState(shown);
  useEffect(() => afterPaint(() => setInFront(shown)), [shown]);

  if (!kept) return null;
  return (
    <Box aria-hidden={!shown || undefined} style={[StyleSheet.absoluteFill, !shown && COVERED]}>
      <TabInFront value={inFront}>{children}</TabInFront>
    </Box>
  );
}
