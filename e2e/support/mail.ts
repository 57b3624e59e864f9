import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

/** Reads the waiting sign-in code as the operator of a server without mail would, and throws its mail away. */
export function takeSignInCode(server) {
  const folder = join(server.installation.dataDir, 'unsent-mail');
  const mail = join(folder, readdirSync(folder)[0]);
  const [, code] = /code is (\d{6})/.exec(readFileSync(mail, 'utf8'));
  rmSync(mail);
  return code;
}
