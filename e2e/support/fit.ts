import { expect, type Page } from '@playwright/test';

/** Runs in the page. */
function findMisfits() {
  const CONTROLS =
    'button, input, textarea, a, [role=button], [role=tab], [role=link], [role=radio], [role=checkbox], [role=switch], [role=menuitem]';
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const hasText = (element: Element) => [...element.childNodes].some((node) => node instanceof Text);
  const endsInDots = (element: Element) => getComputedStyle(element).textOverflow === 'ellipsis';
  const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';
  const parentsOf = ({ parentElement: parent }: Element): Element[] =>
    parent ? [parent, ...parentsOf(parent)] : [];

  function sticksOut(element: Element) {
    if (hasText(element) && !endsInDots(element) && element.scrollWidth > element.clientWidth + 1)
      return true;
    const { left, right } = element.getBoundingClientRect();
    for (const parent of parentsOf(element)) {
      const style = getComputedStyle(parent);
      if (endsInDots(parent) || scrolls(style.overflowX)) return false;
      // An edge that nobody can see may be crossed, as badges do.
      if (style.overflowX === 'visible' && style.backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const edge = parent.getBoundingClientRect();
      if (left < edge.left - 1 || right > edge.right + 1) return true;
    }
    return false;
  }

  // A plain page scrolls as a whole, which the app does not.
  const pageScrolls = getComputedStyle(document.body).overflowY === 'visible';
  const isOutOfReach = (element: Element) =>
    !pageScrolls &&
    element.getBoundingClientRect().bottom > innerHeight + 1 &&
    !parentsOf(element).some(
      (parent) => scrolls(getComputedStyle(parent).overflowY) && !isOutOfReach(parent),
    );

  return [...layer.querySelectorAll('*')].flatMap((element) => {
    const isControl = element.matches(CONTROLS);
    if (!(isControl || hasText(element)) || element.closest('[aria-hidden=true], [inert]')) return [];
    // A radio button is tapped by its whole label.
    const { width, height } = (
      element.matches('[type=radio]') ? (element.closest('label') ?? element) : element
    ).getBoundingClientRect();
    const { display, textIndent } = getComputedStyle(element);
    // Text for screen readers is shrunk or moved away, and a link in a sentence has the size of its words.
    if (height <= 1 || parseFloat(textIndent) < 0 || display === 'inline') return [];
    const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
    const isDense = element.closest('[role=grid]') && matchMedia('(pointer: fine)').matches;
    if (isControl && Math.min(width, height) < (isDense ? 24 : 47.5))
      return `${name}: ${Math.round(width)} by ${Math.round(height)}`;
    if (sticksOut(element)) return `${name}: sticks out sideways`;
    return isOutOfReach(element) ? `${name}: below the window` : [];
  });
}

/** Checks that each control in front is large enough for a glove, and that nothing is cut off. */
export async function expectToFit(page: Page) {
  await expect
    .poll(() => page.evaluate(findMisfits), { message: 'small or cut off', intervals: [50] })
    .toEqual([]);
}
