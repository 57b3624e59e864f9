const PAPER_ID = 'printed-in-page';

const ONLY_THE_PAPER = `
#${PAPER_ID} { display: none; }
@media print {
  html, body { height: auto !important; overflow: visible !important; contain: none !important; }
  html, body { background: none !important; color-scheme: light !important; }
  body > :not(#${PAPER_ID}) { display: none !important; }
  #${PAPER_ID} { display: block; }
}`;

let putAppBack: (() => void) | undefined;

/** The size and margins of the paper count only outside a shadow root. */
function pageRulesOf(shadow: ShadowRoot): string[] {
  return [...shadow.querySelectorAll('style')]
    .flatMap((style) => [...(style.sheet?.cssRules ?? [])])
    .filter((rule) => rule instanceof CSSPageRule)
    .map((rule) => rule.cssText);
}

/** Prints a document in the app's place. A shadow root keeps the styles of the two apart. */
export function printInPage(html: string): void {
  putAppBack?.();
  const printed = new DOMParser().parseFromString(html, 'text/html');
  const [paper, style] = [document.createElement('div'), document.createElement('style')];
  const appTitle = document.title;
  // It names the PDF.
  document.title = printed.title;
  paper.id = PAPER_ID;
  const shadow = paper.attachShadow({ mode: 'open' });
  shadow.append(printed.documentElement);
  document.body.append(paper);
  style.textContent = [ONLY_THE_PAPER, ...pageRulesOf(shadow)].join('\n');
  document.head.append(style);

  // A phone draws the pages after `print` has returned, and again when the paper changes, so they stay until a touch.
  const restore = (): void => {
    window.removeEventListener('pointerdown', restore, { capture: true });
    paper.remove();
    style.remove();
    if (document.title === titleWhilePrinting) document.title = appTitle;
    putAppBack = undefined;
  };
  const titleWhilePrinting = document.title;
  putAppBack = restore;
  window.addEventListener('pointerdown', restore, { capture: true });
  window.print();
}
