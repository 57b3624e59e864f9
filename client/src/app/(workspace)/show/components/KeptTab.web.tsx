import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/Box';
import { afterPaint } from '@/lib/helpers/after-paint';
import { TabInFront } from '@/lib/helpers/in-front';
import { startTimer } from '@/lib/helpers/timers';
import type { KeptTabProps } from './KeptTab.types';

/** Inline, so that `index.html` treats it as a covered screen, which keeps its layout. */
const COVERED = { display: 'none', zIndex: -1 } as const;

/** A tab that is left is only hidden at first, so that the next is drawn before this one is taken apart. */
export function KeptTab({ shown, keptMs = 0, children }: KeptTabProps): ReactElement | null {
  const [kept, setKept] = useState(shown);
  if (shown && !kept) setKept(true);

  // What a tab starts or stops with this, such as joining a thread, can wait for the frame too.
  const [inFront, setInFront] = useState(false);
  useEffect(() => (shown === inFront ? undefined : afterPaint(() => setInFront(shown))), [shown, inFront]);

  const waiting = kept && !shown && !inFront;
  useEffect(() => (waiting ? startTimer(() => setKept(false), keptMs) : undefined), [waiting, keptMs]);

  if (!kept) return null;
  return (
    <Box aria-hidden={!shown || undefined} style={[StyleSheet.absoluteFill, !shown && COVERED]}>
      <TabInFront value={inFront}>{children}</TabInFront>
    </Box>
  );
}
