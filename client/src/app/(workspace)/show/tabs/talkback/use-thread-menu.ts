import type { Show } from '@crew/core/shows/schemas';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { MenuAction } from '@/components/ActionMenu';
import { showFailure, showToast } from '@/lib/overlays';
import { setMuted, threadStatusQuery } from '@/lib/talkback/queries';

const MUTED = 'Muted. Mentions, announcements and time changes still get through.';

/** Talkback's entries in a show's menu. */
export function useThreadMenu(show: Show): MenuAction[] {
  const navigation = useNavigation();
  const muted = useQuery(threadStatusQuery(show)).data?.muted ?? false;
  return [
    {
      label: 'Search talkback',
      icon: 'search',
      onPress: () => navigation.navigate('Search', { showId: show.id }),
    },
    {
      label: muted ? 'Unmute talkback' : 'Mute talkback',
      icon: muted ? 'bell' : 'bell-off',
      onPress: () =>
        void setMuted(show, !muted).then(() => showToast(muted ? 'Unmuted' : MUTED), showFailure),
    },
  ];
}
