import { describeDayThread } from '@crew/core/talkback/description';
import { formatDay } from '@crew/core/time/dates';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { ScreenProps, ShowTabProps } from '@/app/params';
import { MenuButton, type MenuAction } from '@/components/ActionMenu';
import { useThreadMenu } from '@/components/talkback/ThreadView/use-thread-menu';
import { askToConfirm, askToDelete, showFailure, showToast } from '@/lib/helpers/overlays';
import { useIsManager } from '@/lib/session';
import { deleteShow, editShow, setFollowing } from '@/lib/subjects/shows';
import { DuplicateSheet } from './DuplicateSheet';
import { SaveTemplateSheet } from './SaveTemplateSheet';

const reporting = (action: () => Promise<void>) => (): void => void action().catch(showFailure);

export function ShowMenu({ show }: ShowTabProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Show'>['navigation']>();
  const isManager = useIsManager();
  const talkback = useThreadMenu(describeDayThread(show));
  const [sheet, setSheet] = useState<'duplicate' | 'template' | null>(null);
  const { id: showId, tourId, venueId, following } = show;
  const name = `${show.venueName} on ${formatDay(show.date)}`;

  async function toggleFollowing(): Promise<void> {
    await setFollowing(showId, !following);
    showToast(following ? 'You no longer follow this show' : 'You follow this show');
  }

  async function cancel(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Cancel ${name}?`,
      message:
        'Talkback posts that it is cancelled, then it and the schedule become read-only. You can reinstate the show later.',
      confirmLabel: 'Cancel show',
      cancelLabel: 'Keep show',
      danger: true,
    });
    if (confirmed) await editShow(showId, { status: 'cancelled' });
  }

  async function reinstate(): Promise<void> {
    await editShow(showId, { status: 'confirmed' });
    showToast('Show reinstated');
  }

  async function remove(): Promise<void> {
    const message = 'Its schedule, calls and stage plots go with it. This cannot be undone.';
    if (!(await askToDelete(name, message))) return;
    await deleteShow(showId);
    navigation.goBack();
  }

  const forEveryone: (MenuAction | false)[] = [
    ...talkback,
    venueId !== null && {
      label: 'Venue details',
      icon: 'map-pin',
      onPress: () => navigation.navigate('Venue', { venueId }),
    },
    tourId !== null && {
      label: 'Whole tour',
      icon: 'truck',
      onPress: () => navigation.navigate('Tour', { tourId }),
    },
  ];
  const forManagers: (MenuAction | false)[] = [
    { label: 'Edit show', icon: 'edit-2', onPress: () => navigation.navigate('EditShow', { showId }) },
    {
      label: following ? 'Unfollow' : 'Follow',
      icon: following ? 'eye-off' : 'eye',
      onPress: reporting(toggleFollowing),
    },
    { label: 'Duplicate', icon: 'copy', onPress: () => setSheet('duplicate') },
    { label: 'Save as template', icon: 'bookmark', onPress: () => setSheet('template') },
    ...forEveryone,
    show.status === 'cancelled'
      ? { label: 'Reinstate show', icon: 'rotate-ccw', onPress: reporting(reinstate) }
      : { label: 'Cancel show', icon: 'slash', danger: true, onPress: reporting(cancel) },
    { label: 'Delete show', icon: 'trash-2', danger: true, onPress: reporting(remove) },
  ];

  return (
    <>
      <MenuButton label="Show menu" title={name} actions={isManager ? forManagers : forEveryone} />
      {sheet === 'duplicate' && <DuplicateSheet show={show} onClose={() => setSheet(null)} />}
      {sheet === 'template' && <SaveTemplateSheet show={show} onClose={() => setSheet(null)} />}
    </>
  );
}
