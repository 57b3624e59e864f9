import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** What Expo's page loads up front, and the tag that only names it, for the app to fetch when it needs to. */
const DEFERRALS: [loads: RegExp, names: string][] = [
  [/<script src="([^"]*\/__common-\w+\.js)" defer><\/script>/g, '<meta name="entry-chunk" content="$1">'],
  [
    /<link rel="preload" href="([^"]+\.css)" as="style">\s*<link rel="stylesheet" href="\1">/g,
    '<meta name="picker-styles" content="$1">',
  ],
];

/** Leaves the page of an exported web app to load only what the first screen needs. */
export async function trimPage(webApp: string): Promise<void> {
  const file = path.join(webApp, 'index.html');
  let page = await readFile(file, 'utf8');
  for (const [loads, names] of DEFERRALS) {
    if (!page.match(loads)) throw new Error(`Nothing in Expo's page matches ${loads}`);
    page = page.replace(loads, names);
  }
  // As a picture it would be a second document to fetch and set up. React's first render takes it away.
  const logo = await readFile(path.join(webApp, 'icons/logo.svg'), 'utf8');
  await writeFile(file, page.replace('<div id="root">', `$&${logo}`));
}
