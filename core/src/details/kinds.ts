import { fold } from '../fold';

export type DetailKind = 'hotel' | 'contact' | 'wifi' | 'parking' | 'catering' | 'hospital' | 'other';

// Hotel comes last, so that "Hotel Wi-Fi" is not taken for tonight's hotel.
const WORDS: [DetailKind, RegExp][] = [
  ['wifi', /\b(wi.?fi|wlan|internet|password)\b/],
  ['parking', /\b(parking|car park)\b/],
  ['catering', /\b(catering|breakfast|lunch|dinner|meals?|food)\b/],
  ['hospital', /\b(hospital|doctor|medic|urgent care|pharmacy)\b/],
  ['contact', /\b(contacts?|promoter|driver|runner|manager|rep|phone|security)\b/],
  ['hotel', /\b(hotels?|motel|hostel|lodging|accommodation)\b/],
];

/** A label is free text. What it says decides its icon, and whether it is a hotel. */
export function kindOfLabel(label: string): DetailKind {
  const folded = fold(label);
  return WORDS.find(([, words]) => words.test(folded))?.[0] ?? 'other';
}
