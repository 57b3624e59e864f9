import { z } from 'zod';
import { line } from '../fields';

export const zoneChoiceSchema = z.object({
  timezone: z.string(),
  /** The town or area that is in it, such as "Portland, ME" or "Lyon, France". */
  place: z.string(),
});
export type ZoneChoice = z.infer<typeof zoneChoiceSchema>;

export const cityZonesSchema = z.object({
  /** Null when the city is unknown, or too near a namesake in size to choose. */
  timezone: z.string().nullable(),
  /** Whether a namesake on another clock was passed over. */
  guessed: z.boolean(),
  /** One for each clock that the city could keep, likeliest first. */
  choices: z.array(zoneChoiceSchema),
});
export type CityZones = z.infer<typeof cityZonesSchema>;

export const cityQuery = z.object({ city: line('City') });

export interface Place extends CityZones {
  /** What the text names. `lost` is a town that is not listed, in a state or country that is. */
  kind: 'town' | 'lost' | 'area';
  /** The text gives its state or country. */
  qualified: boolean;
  country: string;
  population: number;
}

export interface Gazetteer {
  /** Reads "Dallas", "Dallas, TX" or "Lyon (France)". Namesakes in `countries` are likelier. */
  find: (city: string, countries?: ReadonlySet<string>) => Place | undefined;
  /** Whether the text is a state, province or country, by its name or code. */
  isArea: (text: string) => boolean;
}
