import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 10, gutter: 12, lg: 16, xl: 24 } as const;
export const radius = { input: 8, bar: 10, button: 12, card: 16, sheet: 20, pill: 999 } as const;

/** The least height and width of anything tappable; `glove` is for what crew tap mid-job. */
export const target = { normal: 48, glove: 56 } as const;

export const maxWidth = { dialog: 420, sheet: 600, form: 680, content: 1450 } as const;

/** The least that a day's bar, tabs and buttons take of the window's height. */
export const DAY_FRAME_HEIGHT = 206;

interface Breakpoints {
  /** The smallest phones, where gutters and wording give way. */
  cramped: boolean;
  twoColumns: boolean;
  /** Below this a table stacks into label and value pairs. */
  table: boolean;
  /** The drawer stays open. */
  desktop: boolean;
  /** Talkback sits beside a show's other tabs. */
  wide: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width } = useWindowDimensions();
  return {
    cramped: width < 350,
    twoColumns: width >= 700,
    table: width >= 768,
    desktop: width >= 900,
    wide: width >= 1200,
  };
}

/** A FlashList's `overrideProps`. By default it fills its first screen two rows at a time, with a layout for each. */
export const SCREENFUL_AT_ONCE = { initialDrawBatchSize: 10 };
