import type { ThreadDescription } from '@crew/core/talkback/description';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { MenuAction } from '@/components/ActionMenu';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import { setMuted, threadStatusQuery } from '@/lib/subjects/talkback/queries';

const MUTED = 'Muted. Mentions, announcements and time changes still get through.';

/** A thread's entries in its screen's menu. */
export function useThreadMenu(description: ThreadDescription): MenuAction[] {
  const { showId, threadId } = description;
  const navigation = useNavigation();
  const muted = useQuery(threadStatusQuery(description)).data?.muted ?? false;
  return [
    {
      label: 'Search talkback',
      icon: 'search',
      onPress: () => navigation.navigate('Search', showId ? { showId } : { threadId }),
    },
    {
      label: muted ? 'Unmute talkback' : 'Mute talkback',
      icon: muted ? 'bell' : 'bell-off',
      onPress: () =>
        void setMuted(description, !muted).then(() => showToast(muted ? 'Unmuted' : MUTED), showFailure),
    },
  ];
}
