import type { JoinTabs } from './tabs.types';

export const joinTabs: JoinTabs = (scope, onTold) => {
  const name = `outbox/${scope}`;
  const channel = new BroadcastChannel(name);
  channel.onmessage = onTold;
  return {
    tell: () => channel.postMessage(null),
    // Left open, since a write that is under way will still tell.
    stopListening: () => (channel.onmessage = null),
    // Browsers withhold Web Locks on plain HTTP.
    exclusively: (lane, task) => (isSecureContext ? navigator.locks.request(name + lane, task) : task()),
  };
};
