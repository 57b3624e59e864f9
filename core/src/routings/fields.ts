export const ROUTING_FIELDS = [
  { value: 'date', label: 'Date' },
  { value: 'venue', label: 'Venue' },
  { value: 'city', label: 'City' },
  { value: 'area', label: 'State or country', repeats: true },
  { value: 'kind', label: 'Kind of day' },
  { value: 'note', label: 'Note', repeats: true },
] as const;
export type RoutingField = (typeof ROUTING_FIELDS)[number]['value'];
