import type { TextProps } from 'react-native';

/** What a label may ask of its text. Font scaling and `onPress` are for phones, since a browser has zoom and links. */
export type WordsProps = Pick<
  TextProps,
  | 'children'
  | 'style'
  | 'numberOfLines'
  | 'selectable'
  | 'role'
  | 'aria-hidden'
  | 'aria-live'
  | 'accessible'
  | 'allowFontScaling'
  | 'maxFontSizeMultiplier'
  | 'onPress'
> & { 'aria-level'?: number };
