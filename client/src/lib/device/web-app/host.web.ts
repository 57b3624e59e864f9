import { holdUntilFirstFrame } from '@/lib/helpers/first-frame';
import { leaveComposingKeysAlone } from './composition';
import { watchInstallability } from './install';
import { useWebApp, type WebAppHost } from './store';
import { keepUpToDate } from './updates';

/** Safari lays its keyboard over the page instead of resizing it, so the app shrinks to what is left. */
function followKeyboard(): void {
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

export const webAppHost: WebAppHost | undefined = {
  start() {
    holdUntilFirstFrame();
    watchInstallability();
    followKeyboard();
    leaveComposingKeysAlone();
    if ('serviceWorker' in navigator && !__DEV__) keepUpToDate();
  },

  protectStorage() {
    // Plain HTTP has no storage manager, and nor have some builds of WebKit.
    const storage = navigator.storage as Partial<StorageManager> | undefined;
    storage?.persist?.().then(
      (storageProtected) => useWebApp.setState({ storageProtected }),
      () => undefined,
    );
  },

  setBarColor(color, dark) {
    for (const tag of document.querySelectorAll('meta[name="theme-color"]'))
      tag.setAttribute('content', color);
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  },
};
