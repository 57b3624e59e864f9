import type { Place } from '../places/schemas';

const NAMESAKE = 'Taken to be';

export function zoneGuess(place: Place | undefined): string[] {
  const name = place?.choices[0]?.place;
  if (!place?.guessed || !name) return [];
  return [
    place.kind === 'town' ? `${NAMESAKE} ${name}` : `The town is not listed, so it has the zone of ${name}`,
  ];
}

/** Choosing another of the city's namesakes answers it. */
export const isZoneGuess = (guess: string): boolean => guess.startsWith(NAMESAKE);
