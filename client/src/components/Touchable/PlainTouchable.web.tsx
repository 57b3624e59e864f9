import type { MouseEvent, ReactElement } from 'react';
import { unstable_createElement } from 'react-native-web';
import { themedStyles } from '@/constants/theme';
import type { PlainTouchableProps } from './types';

/** The browser's own button, shaded by `index.html`, so that a press, a hover or the focus renders nothing. */
export function PlainTouchable({ style, onPress, disabled, ...button }: PlainTouchableProps): ReactElement {
  const { shades } = useStyles();
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress?.();
  }
  return unstable_createElement('button', {
    role: 'button',
    ...button,
    type: 'button',
    // Safari focuses a clicked button only if it has this, and a closing sheet gives the focus back.
    tabIndex: disabled ? -1 : 0,
    'aria-disabled': disabled,
    'data-shaded': '',
    onClick,
    style: [shades, style],
  });
}

const useStyles = themedStyles(({ hovered, pressed }) => ({
  shades: { '--hovered': hovered, '--pressed': pressed } as object,
}));
