import type { Audience } from '@crew/core/details/audience';
import type { DetailKind } from '@crew/core/details/kinds';
import type { IconName } from '@/components/Icon/types';

export const USUAL_LABELS = ['Hotel', 'Contacts', 'Wi-Fi', 'Parking', 'Catering', 'Hospital'];

export const KIND_ICONS: Record<DetailKind, IconName> = {
  hotel: 'moon',
  contact: 'phone',
  wifi: 'wifi',
  parking: 'truck',
  catering: 'coffee',
  hospital: 'plus-square',
  other: 'info',
};

/** A show outside any tour has no party. */
export function wordAudience(
  audience: Audience,
  { tourId }: { tourId: string | null },
): { name: string; hint: string } {
  if (audience === 'guests')
    return { name: 'Guests too', hint: 'Everyone on this day, and day sheets for guests.' };
  if (audience === 'crew') return { name: 'All crew', hint: 'Everyone on this day, local hands too.' };
  return tourId
    ? { name: 'Party only', hint: 'The people who travel with the tour, and production managers.' }
    : { name: 'Managers only', hint: 'Production managers. This day is not on a tour, so it has no party.' };
}
