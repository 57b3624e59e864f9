export interface MarkProps {
  size: number;
}

/** A crew headset around three running-order lines, on a 32-unit tile. */
export const MARK = {
  viewBox: '0 0 32 32',
  tile: { width: 32, height: 32, rx: 8 },
  strokes: {
    d: 'M7 18v-3a9 9 0 0 1 18 0v5a6 6 0 0 1-6 6h-3M6 15v4M26 15v4M12.5 13h7M12.5 17h7M12.5 21h3',
    fill: 'none',
    strokeWidth: 2.2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  },
} as const;
