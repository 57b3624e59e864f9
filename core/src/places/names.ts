import { fold } from '../fold';

const SHORT_FORMS = new Map(
  Object.entries({
    saint: 'st',
    sainte: 'ste',
    sankt: 'st',
    fort: 'ft',
    mount: 'mt',
    theater: 'theatre',
    amphitheater: 'amphitheatre',
    center: 'centre',
    harbor: 'harbour',
  }),
);
const FILLERS = ['the', 'and'];

/** A place's or venue's name as it is compared: "St. Louis" and "Saint Louis" are one, and so are "Roxy" and "The Roxy". */
export function placeKey(name: string): string {
  const words = fold(name)
    .replace(/['.]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  const telling = words.filter((word) => !FILLERS.includes(word));
  return (telling.length > 0 ? telling : words).map((word) => SHORT_FORMS.get(word) ?? word).join(' ');
}
