import { watchInstallability } from './install';
import { followKeyboard } from './keyboard';
import { useWebApp, type WebAppHost } from './store';
import { keepUpToDate } from './updates';

export const webAppHost: WebAppHost | undefined = {
  start() {
    watchInstallability();
    followKeyboard();
    if ('serviceWorker' in navigator && !__DEV__) keepUpToDate();
  },

  protectStorage() {
    if (!window.isSecureContext) return;
    void navigator.storage.persist().then((storageProtected) => useWebApp.setState({ storageProtected }));
  },

  setBarColor(color, dark) {
    for (const tag of document.querySelectorAll('meta[name="theme-color"]'))
      tag.setAttribute('content', color);
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
  },
};
