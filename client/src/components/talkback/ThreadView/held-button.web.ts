import type { GestureResponderEvent } from 'react-native';

/** A slow press on Confirm also reaches the message around it, which must not take it for its own. */
export const isOnButton = ({ target }: GestureResponderEvent): boolean =>
  target instanceof Element && target.closest('button') !== null;
