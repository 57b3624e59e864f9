import type { Tour } from '@crew/core/tours/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '@/components/ActionMenu';
import { GuestLinksSheet } from '@/components/guests/GuestLinksSheet';
import { TourDaySheet } from '@/components/tours/TourDaySheet';
import { TourSheet } from '@/components/tours/TourSheet';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { deleteTour } from '@/lib/subjects/tours';

interface Props {
  tour: Tour;
  /** What a new show or day starts with. */
  nextDate: string;
}

export function TourMenu({ tour, nextDate }: Props): ReactElement {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'tour' | 'day' | 'guests' | null>(null);
  const next = { tourId: tour.id, date: nextDate };

  async function remove(): Promise<void> {
    const message =
      'Its shows stay, as one-offs. Its other days are deleted, unless they have hours, files or messages. Its talkback stays, as a group.';
    if (!(await askToDelete(tour.name, message))) return;
    await deleteTour(tour.id);
    navigation.goBack();
  }

  return (
    <>
      <MenuButton
        label="Tour menu"
        title={tour.name}
        actions={[
          { label: 'New show', icon: 'plus', onPress: () => navigation.navigate('NewShow', next) },
          { label: 'New travel, off or work day', icon: 'truck', onPress: () => setSheet('day') },
          { label: 'Guest links', icon: 'link', onPress: () => setSheet('guests') },
          { label: 'Edit tour', icon: 'edit-2', onPress: () => setSheet('tour') },
          {
            label: 'Delete tour',
            icon: 'trash-2',
            danger: true,
            onPress: () => void remove().catch(showFailure),
          },
        ]}
      />
      {sheet === 'tour' && <TourSheet tour={tour} onClose={() => setSheet(null)} />}
      {sheet === 'guests' && (
        <GuestLinksSheet scope={{ of: 'tours', id: tour.id }} onClose={() => setSheet(null)} />
      )}
      {sheet === 'day' && <TourDaySheet {...next} onClose={() => setSheet(null)} />}
    </>
  );
}
