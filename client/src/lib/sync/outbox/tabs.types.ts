import type { OutboxOptions } from '@crew/core/outbox/outbox';

/** The app's other windows, which share this one's stored queue. */
interface OtherTabs extends Pick<OutboxOptions, 'exclusively'> {
  tell(): void;
  stopListening(): void;
}

export type JoinTabs = (scope: string, onTold: () => void) => OtherTabs;
