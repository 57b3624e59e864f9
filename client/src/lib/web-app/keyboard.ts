/** Safari lays its keyboard over the page instead of resizing it, so the app shrinks to what is left. */
export function followKeyboard(): void {
  const viewport = window.visualViewport;
  const { style } = document.documentElement;
  viewport?.addEventListener('resize', () => {
    // Multiplying by the scale leaves a pinch zoom out of it.
    const visible = Math.round(viewport.height * viewport.scale);
    if (visible >= document.documentElement.clientHeight - 1) {
      style.removeProperty('--visible-height');
      return;
    }
    style.setProperty('--visible-height', `${visible}px`);
    window.scrollTo(0, 0);
    document.activeElement?.scrollIntoView({ block: 'nearest' });
  });
}
