import type { JoinTabs } from './tabs.types';

export const joinTabs: JoinTabs = (scope, onTold) => {
  const name = `outbox/${scope}`;
  const channel = new BroadcastChannel(name);
  channel.onmessage = onTold;
  return {
    tell: () => channel.postMessage(null),
    close: () => channel.close(),
    // Browsers withhold Web Locks on plain HTTP.
    exclusively: (lane, work) => (isSecureContext ? navigator.locks.request(name + lane, work) : work()),
  };
};
