import { findMessage } from '@crew/core/talkback/thread';
import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { showFailure } from '@/lib/helpers/overlays';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import { fetchMessage } from '@/lib/subjects/talkback/queries';

/** Where the list was last sent. A new object for each request. */
export interface Place {
  /** Changes when the list must be laid out afresh. */
  visit: number;
  /** Of the message to show. Without it, the foot of the thread. */
  position?: number;
  /** It is only where the reader had got to, so its message is not picked out. */
  resumed?: boolean;
}

const keptPlaces = new WeakMap<LiveThread, number>();

/** Notes the top message on screen, or none at the foot, for as long as anything holds the thread. */
export function keepPlace(live: LiveThread, position: number | undefined): void {
  if (position) keptPlaces.set(live, position);
  else keptPlaces.delete(live);
}

/** Any screen that holds a thread may name a message in its address. */
type AnyScreen = Record<string, { messageId?: string }>;

interface Jumps {
  place: Place;
  jumpTo(position: number): void;
  jumpToLatest(): void;
}

/** Moves through a thread: to a pin, a quote, the message that the URL names, or the latest. */
export function useJumps(live: LiveThread): Jumps {
  const navigation = useNavigation<NavigationProp<AnyScreen>>();
  const { messageId } = useRoute<RouteProp<AnyScreen>>().params;
  const [place, setPlace] = useState<Place>({ visit: 0, position: keptPlaces.get(live), resumed: true });

  const jumpTo = useCallback(
    (position: number) => {
      const arrive = (): void => setPlace(({ visit }) => ({ visit: visit + 1, position }));
      // One that is loaded does not wait behind a fetch, which on a poor signal takes a while.
      if (live.sync.thread?.messages.some((message) => message.position === position)) arrive();
      else live.sync.jumpTo(position).then(arrive, showFailure);
    },
    [live],
  );

  function jumpToLatest(): void {
    keepPlace(live, undefined);
    if (messageId) navigation.setParams({ messageId: undefined });
    if (!live.sync.thread?.newerThan) return setPlace(({ visit }) => ({ visit }));
    live.returnToLatest().then(() => setPlace(({ visit }) => ({ visit: visit + 1 })), showFailure);
  }

  useEffect(() => {
    if (!messageId) return;
    const held = live.sync.thread && findMessage(live.sync.thread, messageId);
    if (held) jumpTo(held.position);
    else fetchMessage(messageId).then(({ position }) => jumpTo(position), showFailure);
  }, [live, messageId, jumpTo]);

  return { place, jumpTo, jumpToLatest };
}
