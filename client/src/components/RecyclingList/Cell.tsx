/** A phone's screen reader follows the places of rows on screen, so the list's own cell serves. */
export { View as Cell } from 'react-native';
