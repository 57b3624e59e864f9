import type { ReactElement } from 'react';
import { unstable_createElement } from 'react-native-web';
import type { BoxProps } from './types';

/** One element, without the hooks and the paint layer of each `View`. `index.html` has its base style. */
export function Box({ accessible: _forPhones, ...props }: BoxProps): ReactElement {
  return unstable_createElement('div', { ...props, 'data-box': '' });
}
