import type { ZoneRules } from './zone-rules';

/** A browser gets a far smaller form of them from the server, and its service worker keeps that. */
export const builtInRules: ZoneRules | undefined = undefined;
