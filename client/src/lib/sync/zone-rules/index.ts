import { unpackRules } from '@crew/core/time/packed-rules';
import { packedRulesSchema, type PackedRules } from '@crew/core/time/packed-rules-schema';
import { ZONE_RULES_HEADER, type ZoneRules } from '@crew/core/time/zone-rules';
import { loadedZoneRules, setZoneRules } from '@crew/core/time/zones';
import axios from 'axios';
import { create } from 'zustand';
import { deviceStorage } from '@/lib/device/storage/device';
import { addressOf } from '@/lib/sync/api';
import { dropOutdatedShows } from './outdated';

const KEY = 'zone-rules';
const TIMEOUT_MS = 15_000;

interface ZoneRulesState {
  /** No time can be drawn until there are some. */
  rules?: ZoneRules;
  /** False while they are the app's own, which stand in until the server has been reached. */
  fromServer: boolean;
}

export const useZoneRules = create<ZoneRulesState>(() => ({ rules: loadedZoneRules(), fromServer: false }));

// Its answers are not held back for the rules, as all others are.
const direct = axios.create({ timeout: TIMEOUT_MS });

async function download(url: string): Promise<PackedRules> {
  return packedRulesSchema.parse((await direct.get(url)).data);
}

function adopt(packed: PackedRules, fromServer: boolean): ZoneRules {
  const rules = unpackRules(packed);
  setZoneRules(rules);
  useZoneRules.setState({ rules, fromServer });
  return rules;
}

/** The web app's own copy, which its service worker keeps. */
export async function loadAppRules(): Promise<void> {
  const packed = await download('/zone-rules.json');
  if (!useZoneRules.getState().rules) adopt(packed, false);
}

async function takeServerRules(): Promise<void> {
  const packed = await download(addressOf('GET /zone-rules', {}));
  const before = useZoneRules.getState().rules;
  const rules = adopt(packed, true);
  if (before) await dropOutdatedShows(before, rules).catch(() => undefined);
  // A full store costs only another download at the next start.
  await deviceStorage.set(KEY, JSON.stringify(packed)).catch(() => undefined);
}

async function restore(): Promise<void> {
  const stored = await deviceStorage.get(KEY);
  // They were checked when they arrived.
  if (stored) adopt(JSON.parse(stored) as PackedRules, true);
}

let restoring: Promise<void> | undefined;
let taking: Promise<void> | undefined;

/** Reads the rules that the device keeps. From then on no answer is used before the rules that it names. */
export function followZoneRules(): Promise<void> {
  if (restoring) return restoring;
  axios.interceptors.response.use(async (response) => {
    await restoring;
    const version: unknown = response.headers[ZONE_RULES_HEADER];
    const { rules, fromServer } = useZoneRules.getState();
    if (version && !(fromServer && rules?.version === version)) {
      await (taking ??= takeServerRules().finally(() => (taking = undefined)));
    }
    return response;
  });
  return (restoring = restore().catch(() => undefined));
}
