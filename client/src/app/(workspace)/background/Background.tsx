import { useEffect, type ReactElement } from 'react';
import { webAppHost } from '@/lib/device/web-app/host';
import { setIconBadge } from '@/lib/device/web-app/icon-badge';
import { useUnreadCount } from '@/lib/subjects/talkback/unread';
import { CalendarBackground } from './CalendarBackground';
import { FilesBackground } from './FilesBackground';
import { TalkbackBackground } from './TalkbackBackground';
import { UnsentOverlays } from './UnsentOverlays';
import { useLaterCode } from './use-later-code';

/** What runs for as long as someone is in an organisation, whichever screen is open. */
export function Background(): ReactElement {
  const unread = useUnreadCount();
  useLaterCode();

  useEffect(() => {
    webAppHost?.protectStorage();
    return () => setIconBadge(0);
  }, []);

  useEffect(() => setIconBadge(unread), [unread]);

  return (
    <>
      <TalkbackBackground />
      <FilesBackground />
      <CalendarBackground />
      <UnsentOverlays />
    </>
  );
}
