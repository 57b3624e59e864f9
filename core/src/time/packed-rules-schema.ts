// Apart from the unpacking, which a device does at every start and should not wait for zod.
import { z } from 'zod';

const packedZoneSchema = z.object({
  /** All whose clocks have agreed since 1970. */
  names: z.array(z.string()),
  /** Each offset in minutes that the zone has used, with its abbreviation. */
  clocks: z.array(z.object({ offset: z.number(), abbreviation: z.string() })),
  /** For each period, in base 36: one digit for its place in `clocks`, then its minutes unless it is the last. */
  periods: z.string(),
});
export type PackedZone = z.infer<typeof packedZoneSchema>;

/** Every zone's rules, as they are sent and stored. */
export const packedRulesSchema = z.object({ version: z.string(), zones: z.array(packedZoneSchema) });
export type PackedRules = z.infer<typeof packedRulesSchema>;
