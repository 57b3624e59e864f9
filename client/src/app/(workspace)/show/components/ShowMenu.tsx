import { dayAsText } from '@crew/core/reach/plain-text';
import { DAY_KIND_NAMES, nameOfDay, nounOfDay } from '@crew/core/shows/names';
import { describeDayThread } from '@crew/core/talkback/description';
import { formatDay } from '@crew/core/time/dates';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Extra } from '@/app/deferred/Extra';
import type { ScreenProps, ShowTabProps } from '@/app/params';
import { MenuButton, type MenuAction } from '@/components/ActionMenu';
import { Box } from '@/components/Box';
import { DetailsSheet } from '@/components/details/DetailsSheet';
import { IconButton } from '@/components/IconButton';
import { useThreadMenu } from '@/components/talkback/ThreadView/use-thread-menu';
import { useBreakpoints } from '@/constants/layout';
import { useHourCycle } from '@/lib/device/preferences';
import { shareText } from '@/lib/device/texting';
import { askToConfirm, askToDelete, showFailure, showToast } from '@/lib/helpers/overlays';
import { useHasPass, useIsManager } from '@/lib/session';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { deleteShow, editShow, setFollowing } from '@/lib/subjects/shows';
import { useDaySteps } from '../use-day-steps';

const reporting = (action: () => Promise<void>) => (): void => void action().catch(showFailure);

/** The end of a day's top bar. A narrow phone has no room there for the steps, so they join the menu. */
export function ShowMenu({ show }: ShowTabProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Show'>['navigation']>();
  const isManager = useIsManager();
  const hasPass = useHasPass();
  const talkback = useThreadMenu(describeDayThread(show));
  const steps = useDaySteps(show);
  // A browser shares only straight from a tap, so the schedule has to be at hand.
  const { data: schedule } = useQuery(scheduleQuery(show.id));
  const cycle = useHourCycle();
  const { cramped } = useBreakpoints();
  const [sheet, setSheet] = useState<'details' | 'duplicate' | 'template' | 'guests' | null>(null);
  const close = (): void => setSheet(null);
  const { id: showId, tourId, venueId, following } = show;
  const noun = nounOfDay(show);
  const name = `${nameOfDay(show)} on ${formatDay(show.date)}`;

  async function toggleFollowing(): Promise<void> {
    await setFollowing(showId, !following);
    showToast(following ? `You no longer follow this ${noun}` : `You follow this ${noun}`);
  }

  async function cancel(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Cancel ${name}?`,
      message: `Talkback posts that it is cancelled, then it and the schedule become read-only. You can reinstate the ${noun} later.`,
      confirmLabel: `Cancel ${noun}`,
      cancelLabel: `Keep ${noun}`,
      danger: true,
    });
    if (confirmed) await editShow(showId, { status: 'cancelled' });
  }

  async function reinstate(): Promise<void> {
    await editShow(showId, { status: 'confirmed' });
    showToast(`${DAY_KIND_NAMES[show.kind]} reinstated`);
  }

  async function remove(): Promise<void> {
    const message = 'Its schedule, calls, details and stage plots go with it. This cannot be undone.';
    if (!(await askToDelete(name, message))) return;
    await deleteShow(showId);
    navigation.goBack();
  }

  const forEveryone: (MenuAction | false)[] = [
    ...(cramped ? steps.filter(({ disabled }) => !disabled) : []),
    ...talkback,
    { label: 'Hotel and details', icon: 'info', onPress: () => setSheet('details') },
    schedule !== undefined && {
      label: 'Share as text',
      icon: 'share',
      onPress: reporting(() => shareText(dayAsText(show, schedule, cycle))),
    },
    { label: 'Desk mode', icon: 'monitor', onPress: () => navigation.navigate('Desk', { showId }) },
    venueId !== null && {
      label: 'Venue details',
      icon: 'map-pin',
      onPress: () => navigation.navigate('Venue', { venueId }),
    },
    tourId !== null &&
      !hasPass && {
        label: 'Whole tour',
        icon: 'truck',
        onPress: () => navigation.navigate('Tour', { tourId }),
      },
  ];
  const forManagers: (MenuAction | false)[] = [
    { label: `Edit ${noun}`, icon: 'edit-2', onPress: () => navigation.navigate('EditShow', { showId }) },
    {
      label: following ? 'Unfollow' : 'Follow',
      icon: following ? 'eye-off' : 'eye',
      onPress: reporting(toggleFollowing),
    },
    { label: 'Guest links', icon: 'link', onPress: () => setSheet('guests') },
    { label: 'Duplicate', icon: 'copy', onPress: () => setSheet('duplicate') },
    { label: 'Save as template', icon: 'bookmark', onPress: () => setSheet('template') },
    ...forEveryone,
    show.status === 'cancelled'
      ? { label: `Reinstate ${noun}`, icon: 'rotate-ccw', onPress: reporting(reinstate) }
      : { label: `Cancel ${noun}`, icon: 'slash', danger: true, onPress: reporting(cancel) },
    { label: `Delete ${noun}`, icon: 'trash-2', danger: true, onPress: reporting(remove) },
  ];

  return (
    <Box style={styles.buttons}>
      {!cramped && steps.map(({ icon, ...step }) => <IconButton key={icon} icon={icon} {...step} />)}
      <MenuButton
        label={show.kind === 'show' ? 'Show menu' : 'Day menu'}
        title={name}
        actions={isManager ? forManagers : forEveryone}
      />
      {sheet === 'details' && <DetailsSheet show={show} onClose={close} />}
      {sheet === 'guests' && (
        <Extra onClose={close}>
          {({ GuestLinksSheet }) => <GuestLinksSheet scope={{ of: 'shows', id: showId }} onClose={close} />}
        </Extra>
      )}
      {sheet === 'duplicate' && (
        <Extra onClose={close}>
          {({ DuplicateSheet }) => <DuplicateSheet show={show} onClose={close} />}
        </Extra>
      )}
      {sheet === 'template' && (
        <Extra onClose={close}>
          {({ SaveTemplateSheet }) => <SaveTemplateSheet show={show} onClose={close} />}
        </Extra>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
