import type { ScheduleItem } from '@crew/core/schedule/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useCalendarEntry } from '@/lib/device/calendar/entry';
import { showFailure, showToast } from '@/lib/helpers/overlays';

export function CalendarButton({ show, item }: { show: Show; item: ScheduleItem }): ReactElement {
  const { state, add } = useCalendarEntry(show, item);
  const adding = useMutation({
    mutationFn: add,
    onSuccess: (message) => message && showToast(message),
    onError: showFailure,
  });

  if (state === 'added') {
    return (
      <Banner tone="success" message="In your calendar. It follows changes whenever this app is open." />
    );
  }
  if (state === 'refused') {
    return (
      <Banner
        tone="info"
        message="To add items to your calendar, allow calendar access in Settings."
        action={{ label: 'Settings', onPress: openSettings }}
      />
    );
  }
  return (
    <Button
      label="Add to calendar"
      icon="calendar"
      variant="secondary"
      loading={adding.isPending}
      onPress={adding.mutate}
    />
  );
}
