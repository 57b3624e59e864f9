import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { readShared, useShareIn } from '@/lib/device/share-in';
import { showFailure } from '@/lib/helpers/overlays';

/** Opens the share-in sheet for each new share, and for one that arrived while signed out. */
export function FilesBackground(): null {
  const navigation = useNavigation();
  const files = useShareIn((shared) => shared.files);
  const offered = useRef(new Set<string>());

  useEffect(() => void readShared().catch(showFailure), []);

  useEffect(() => {
    if (!files?.some(({ id }) => !offered.current.has(id))) return;
    offered.current = new Set(files.map(({ id }) => id));
    navigation.navigate('Share');
  }, [files, navigation]);

  return null;
}
