import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Every file at or under a path, in a stable order, leaving out the named files and folders. */
export function filesUnder(path: string, except: (name: string) => boolean = () => false): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !except(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name), except));
}
