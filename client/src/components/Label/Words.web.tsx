import { cloneElement, createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement } from 'react-native-web';
import type { WordsProps } from './types';

const Nested = createContext(false);

/** One element, without the layout, touch and locale hooks that each `Text` sets up. `index.html` has its base style. */
export function Words(props: WordsProps): ReactElement {
  const { children, style, numberOfLines: lines = 0, selectable, role } = props;
  const nested = useContext(Nested);
  const clamp = lines === 1 ? styles.oneLine : lines > 1 && [styles.someLines, { WebkitLineClamp: lines }];
  const element = unstable_createElement(nested ? 'span' : 'div', {
    role,
    'aria-level': props['aria-level'],
    'aria-live': props['aria-live'],
    'aria-hidden': props['aria-hidden'],
    style: [clamp, style, selectable !== undefined && (selectable ? styles.selectable : styles.fixed)],
  });
  if (nested) return cloneElement(element, {}, children);
  const content = typeof children === 'string' ? children : <Nested value>{children}</Nested>;
  return cloneElement(element, { dir: 'auto', 'data-words': '' }, content);
}

const CUT_SHORT = { maxWidth: '100%', textOverflow: 'ellipsis' };

const styles = StyleSheet.create({
  oneLine: { ...CUT_SHORT, overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' } as object,
  someLines: {
    ...CUT_SHORT,
    overflow: 'clip',
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
  } as object,
  selectable: { userSelect: 'text' },
  fixed: { userSelect: 'none' },
});
