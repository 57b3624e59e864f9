import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { packRules } from '@crew/core/time/packed-rules';
import { zoneRules } from '@crew/core/time/zones';

/** Lets a newly updated web app draw its offline copy before it has asked the server for the rules. */
export async function writeZoneRules(webApp: string): Promise<void> {
  await writeFile(path.join(webApp, 'zone-rules.json'), JSON.stringify(packRules(zoneRules())));
}
