import type { JoinTabs } from './tabs.types';

/** A phone runs one copy of the app. */
export const joinTabs: JoinTabs = () => ({ tell: () => undefined, stopListening: () => undefined });
