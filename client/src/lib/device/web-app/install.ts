import { isOnIos } from './phone-browser';
import { useWebApp, type Installability } from './store';

interface InstallPromptEvent extends Event {
  prompt(): Promise<unknown>;
}

function withoutPrompt(): Installability {
  if (!window.isSecureContext) return { kind: 'insecure' };
  if (window.matchMedia('(display-mode: standalone)').matches) return { kind: 'installed' };
  return { kind: isOnIos() ? 'ios' : 'browser-menu' };
}

export function watchInstallability(): void {
  const set = (installability: Installability): void => useWebApp.setState({ installability });
  set(withoutPrompt());

  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    set({
      kind: 'offered',
      async install() {
        // The browser's prompt can be shown only once.
        set(withoutPrompt());
        await (event as InstallPromptEvent).prompt();
      },
    });
  });
  window.addEventListener('appinstalled', () => set({ kind: 'installed' }));
}
