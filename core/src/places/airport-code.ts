/** SAN and PHL are likelier airports than a town in Mali and the Philippines. */
export const mayBeAirportCode = (place: string): boolean => /^(?:[A-Z]{3}|[a-z]{3})$/.test(place.trim());
