import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** This much of the row before stays in view, to show that the list goes on above. */
const GLIMPSE = 30;
/** Notices above the rows, and bars above the list, can arrive a moment after it. */
const SETTLES_MS = 1_000;

interface OpeningRow {
  /** For an empty view at the top of the content, and for one just above the row to open at. */
  top: RefObject<View | null>;
  marker: RefObject<View | null>;
  /** For whenever the list or its content changes size. */
  realign: () => void;
  /** For when the person starts to scroll. */
  release: () => void;
}

/** Scrolls a list to its marker as it opens, and never afterwards. */
export function useOpeningRow(scroller: RefObject<ScrollView | null>): OpeningRow {
  const top = useRef<View>(null);
  const marker = useRef<View>(null);
  const opening = useRef(true);

  function realign(): void {
    if (!opening.current || !top.current || !marker.current) return;
    const y = marker.current.getBoundingClientRect().top - top.current.getBoundingClientRect().top;
    scroller.current?.scrollTo({ y: Math.max(0, y - GLIMPSE), animated: false });
  }
  function release(): void {
    opening.current = false;
  }

  useLayoutEffect(realign);
  useEffect(() => {
    const timer = setTimeout(release, SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);
  return { top, marker, realign, release };
}
