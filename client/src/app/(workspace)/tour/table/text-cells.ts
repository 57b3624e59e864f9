import { tonightsHotel } from '@crew/core/details/day';
import { kindOfLabel } from '@crew/core/details/kinds';
import type { Detail } from '@crew/core/details/schemas';
import { counted } from '@crew/core/counted';
import { formatDay } from '@crew/core/time/dates';
import { zoneLabel } from '@crew/core/time/zones';
import { newId } from '@/lib/helpers/ids';
import { addDetail, editDetail } from '@/lib/subjects/details';
import { setCity } from '@/lib/subjects/tours';
import type { PlannedDay } from '../use-tour-days';

export type TextPart = 'city' | 'hotel';

/** A cell of words, as its day stood when the edit began, so that someone else's change meanwhile is refused. */
export interface TextCell {
  label: string;
  text: string;
  /** What typing here changes, and what it leaves. */
  about: string;
  /** Why it cannot be emptied here, if it cannot. */
  mustStay?: string;
  save: (text: string) => Promise<unknown>;
}

/** Tonight's, or else the blank that waits for it. */
export function hotelOf({ details = [] }: PlannedDay): Detail | undefined {
  return tonightsHotel(details) ?? details.find(({ label }) => kindOfLabel(label) === 'hotel');
}

function cityCell({ show }: PlannedDay): TextCell {
  return {
    label: 'City',
    text: show.city ?? '',
    about: `The day stays on ${zoneLabel(show.timezone)}`,
    save: (city) => setCity(show, city || null),
  };
}

/** The cell holds a hotel's first line, which is its name. */
function hotelCell(day: PlannedDay): TextCell {
  const hotel = hotelOf(day);
  const [text = '', ...rest] = hotel?.text.split('\n') ?? [];
  const cell = { label: 'Hotel', text };
  const add = (name: string): Promise<Detail> =>
    addDetail(day.id, { label: 'Hotel', text: name, clientId: newId() });
  if (!hotel) return { ...cell, about: 'For this night, and only the party sees it', save: add };
  const mustStay = 'Open the whole hotel to shorten or delete it';
  if (hotel.showId !== day.id) {
    const about = `The stay began on ${formatDay(hotel.date)}. Another name is for this night alone`;
    return { ...cell, about, mustStay, save: add };
  }
  const kept = rest.filter(Boolean).join(', ');
  return {
    ...cell,
    about: `For ${counted(hotel.nights, 'night')}${kept && `. It keeps “${kept}”`}`,
    mustStay: kept ? mustStay : undefined,
    save: (name) => editDetail(hotel.id, { text: [name, ...rest].join('\n'), basedOn: { text: hotel.text } }),
  };
}

export const TEXT_CELLS: Record<TextPart, (day: PlannedDay) => TextCell> = {
  city: cityCell,
  hotel: hotelCell,
};
