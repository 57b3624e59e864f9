import type { Changed } from '@crew/core/changes';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { readShared, useShareIn } from '@/lib/device/share-in';
import { showFailure } from '@/lib/helpers/overlays';
import { dropErasedDownloads, showsWithDownloads } from '@/lib/subjects/files/downloads';
import { getSocket } from '@/lib/sync/socket';

function dropErasedFrom(showIds: string[]): void {
  // Reconnecting tries again.
  for (const showId of showIds) dropErasedDownloads(showId).catch(() => undefined);
}

/** Takes the device's copy of a file away when the file is erased. Returns a function that stops. */
function followErasures(): () => void {
  const socket = getSocket();
  const onConnect = (): void => dropErasedFrom(showsWithDownloads());
  function onChanged({ subject, showId }: Changed): void {
    if (subject === 'files' && showId) dropErasedFrom([showId]);
  }
  socket.on('connect', onConnect).on('changed', onChanged);
  if (socket.connected) onConnect();
  return () => void socket.off('connect', onConnect).off('changed', onChanged);
}

/** Opens the share-in sheet for each new share, and for one that arrived while signed out. */
export function FilesBackground(): null {
  const navigation = useNavigation();
  const files = useShareIn((shared) => shared.files);
  const offered = useRef(new Set<string>());

  useEffect(followErasures, []);
  useEffect(() => void readShared().catch(showFailure), []);

  useEffect(() => {
    if (!files?.some(({ id }) => !offered.current.has(id))) return;
    offered.current = new Set(files.map(({ id }) => id));
    navigation.navigate('Share');
  }, [files, navigation]);

  return null;
}
