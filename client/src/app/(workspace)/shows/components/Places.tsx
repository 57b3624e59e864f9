import { tonightsHotel } from '@crew/core/details/day';
import { addressIn } from '@crew/core/details/text';
import type { Show } from '@crew/core/shows/schemas';
import { nightOf } from '@crew/core/shows/today';
import { formatDay } from '@crew/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { copyText } from '@/lib/device/clipboard';
import { mapsLink } from '@/lib/device/maps';
import { openMaps } from '@/lib/device/open-maps';
import { detailsQuery } from '@/lib/subjects/details';
import { heldShows } from '@/lib/subjects/shows';
import { venueQuery } from '@/lib/subjects/venues';
import { TodayLine } from './TodayLine';

interface PlaceProps {
  icon: IconName;
  caption: string;
  text: string;
  address: string;
}

function PlaceLine({ address, ...line }: PlaceProps): ReactElement {
  const link = mapsLink(address);
  return (
    <TodayLine
      {...line}
      action={link ? 'Map' : 'Copy'}
      onPress={() => (link ? openMaps(link) : copyText(address))}
    />
  );
}

export function VenueLine({ venueId }: { venueId: string }): ReactElement | null {
  const { data: venue } = useQuery(venueQuery(venueId));
  if (!venue?.addressText) return null;
  const text = venue.addressText.replace(/\s*\n\s*/g, ', ');
  const address = venue.city && !text.includes(venue.city) ? `${text}, ${venue.city}` : text;
  return <PlaceLine icon="map-pin" caption="Address" text={text} address={address} />;
}

/** After a late load out the next date has begun, but the bed is still that of the day before. */
export function HotelLine({ day, now }: { day: Show; now: number }): ReactElement | null {
  const night = nightOf(now, day.timezone);
  const eve =
    night < day.date && day.tourId
      ? heldShows().find(
          ({ tourId, date, status }) => tourId === day.tourId && date === night && status !== 'cancelled',
        )
      : undefined;
  const stay = eve ?? day;
  const hotel = tonightsHotel(useQuery(detailsQuery(stay.id)).data ?? []);
  if (!hotel) return null;
  const [name = ''] = hotel.text.split('\n');
  const caption = stay.date <= night ? "Tonight's hotel" : `Hotel on ${formatDay(stay.date)}`;
  return (
    <PlaceLine icon="moon" caption={caption} text={name} address={addressIn(hotel, stay.city) ?? name} />
  );
}
