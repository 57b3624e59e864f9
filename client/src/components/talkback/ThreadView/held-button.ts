import type { GestureResponderEvent } from 'react-native';

/** On a phone a button keeps its own press, so the message around it never hears of one. */
export const isOnButton = (_press: GestureResponderEvent): boolean => false;
