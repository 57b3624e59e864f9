import { create } from 'zustand';

export type Installability =
  /** The browser has offered, and the Install button will work. */
  | { kind: 'offered'; install: () => Promise<void> }
  | { kind: 'installed' }
  /** Plain HTTP away from localhost, where browsers withhold service workers. */
  | { kind: 'insecure' }
  | { kind: 'ios' }
  | { kind: 'browser-menu' };

interface WebAppState {
  /** Undefined in the phone app. */
  installability?: Installability;
  /** Whether the app's files are stored, so that it starts without a connection. */
  startsOffline: boolean;
  /** Whether the browser has promised not to evict this app's storage. */
  storageProtected: boolean;
  /** Set while a new version is waiting. */
  reload?: () => void;
}

export const useWebApp = create<WebAppState>(() => ({ startsOffline: false, storageProtected: false }));

/** What the browser does around the app. A phone's system does all of it unasked. */
export interface WebAppHost {
  start(): void;
  protectStorage(): void;
  setBarColor(color: string, dark: boolean): void;
}
