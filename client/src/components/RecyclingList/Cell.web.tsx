import {
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { RowKeys } from './row-keys';

// The list reuses its cells and places them by position, while Tab and screen readers follow the page's order.

const SETTLE_MS = 100;

const indices = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

/** Moving an element takes away its focus and its selected text, so the others are moved around that one. */
function putInOrder(list: Element): void {
  const cells = [...list.children].filter((cell) => indices.has(cell));
  const ordered = [...cells].sort((first, second) => (indices.get(first) ?? 0) - (indices.get(second) ?? 0));
  if (ordered.every((cell, at) => cell === cells[at])) return;
  const holding = (node: Node | null = null): Element | undefined =>
    cells.find((cell) => cell.contains(node));
  const fixed = holding(document.activeElement) ?? holding(getSelection()?.anchorNode) ?? cells[0];
  if (!fixed) return;
  const at = ordered.indexOf(fixed);
  fixed.before(...ordered.slice(0, at));
  fixed.after(...ordered.slice(at + 1));
}

let pointerDown = false;
for (const type of ['pointerdown', 'pointerup', 'pointercancel'])
  addEventListener(type, () => (pointerDown = type === 'pointerdown'), { capture: true, passive: true });

function putInOrderSoon(list: Element): void {
  clearTimeout(timers.get(list));
  // An element that moves between a press and its release gets no click, and one that is dragged is let go.
  const attempt = (): void =>
    list.isConnected && (pointerDown || list.matches(':active')) ? putInOrderSoon(list) : putInOrder(list);
  timers.set(list, setTimeout(attempt, SETTLE_MS));
}

/** Once a cell shows another item, a key press in it would act on that one, so the focus goes to the list. */
function FocusGuard({ index, view }: { index: number; view: RefObject<View | null> }): null {
  const key = useContext(RowKeys)(index);
  useLayoutEffect(() => {
    const cell = view.current as unknown as HTMLElement | null;
    const list = cell?.parentElement;
    if (!list || !cell.contains(document.activeElement)) return;
    list.tabIndex = -1;
    list.style.outline = 'none';
    list.focus({ preventScroll: true });
  }, [key, view]);
  return null;
}

export function Cell({
  index,
  children,
  ref,
  ...props
}: ViewProps & { index: number; ref: Ref<View> }): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);

  useLayoutEffect(() => {
    const cell = view.current as unknown as HTMLElement;
    const list = cell.parentElement;
    if (!list) return;
    indices.set(cell, index);
    putInOrderSoon(list);
    // A held Tab key scrolls the list without ever letting it settle.
    cell.onkeydown = ({ key }) => void (key === 'Tab' && putInOrder(list));
  }, [index]);

  return (
    <View ref={view} {...props}>
      <FocusGuard index={index} view={view} />
      {children}
    </View>
  );
}
