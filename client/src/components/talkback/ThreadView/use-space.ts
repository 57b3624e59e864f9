import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Below this, the pins, quick replies and composer leave the thread a line or two. */
const SHORT_PIXELS = 330;
/** From this, the quick replies fit beside the composer. */
const WIDE_PIXELS = 640;

/** `short` is a phone with its keyboard up, and `short-and-wide` one on its side. */
type Space = 'ample' | 'short' | 'short-and-wide';

/** Measures the tab itself, since an open keyboard does not change the window's size everywhere. */
export function useSpace(): [space: Space, onLayout: (event: LayoutChangeEvent) => void] {
  const [space, setSpace] = useState<Space>('ample');

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another covers measures nothing.
    if (layout.width === 0) return;
    if (layout.height >= SHORT_PIXELS) setSpace('ample');
    else setSpace(layout.width >= WIDE_PIXELS ? 'short-and-wide' : 'short');
  }
  return [space, onLayout];
}
