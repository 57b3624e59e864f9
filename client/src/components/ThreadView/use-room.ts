import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Below this, the pins, quick replies and composer leave the thread a line or two. */
const SHORT_PIXELS = 330;
/** From this, the quick replies fit beside the composer. */
const WIDE_PIXELS = 640;

/** `short` is a phone with its keyboard up, and `short-and-wide` one on its side. */
type Room = 'ample' | 'short' | 'short-and-wide';

/** Measures the tab itself, since an open keyboard does not change the window's size everywhere. */
export function useRoom(): [room: Room, onLayout: (event: LayoutChangeEvent) => void] {
  const [room, setRoom] = useState<Room>('ample');

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers measures nothing.
    if (layout.width === 0) return;
    if (layout.height >= SHORT_PIXELS) setRoom('ample');
    else setRoom(layout.width >= WIDE_PIXELS ? 'short-and-wide' : 'short');
  }
  return [room, onLayout];
}
