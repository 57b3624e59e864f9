// The package ships no types, and React Native's cover all else that the app takes from it.
declare module 'react-native-web' {
  import type { ReactElement } from 'react';

  /** A DOM element that takes React Native's styles and accessibility props. */
  export function unstable_createElement(tag: string, props: object): ReactElement<Record<string, unknown>>;
}
