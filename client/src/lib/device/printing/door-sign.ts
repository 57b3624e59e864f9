import { html } from '@crew/core/html';
import type { DayPass } from '@crew/core/passes/schemas';
import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { formatDayWithYear } from '@crew/core/time/dates';
import { toString as drawCode } from 'qrcode';
import { printPage } from './print-page';

/** One page for the production office's door, in black on white. */
export async function printDoorSign(show: Show, { url }: DayPass): Promise<void> {
  const code = { markup: await drawCode(url, { type: 'svg', errorCorrectionLevel: 'Q' }) };
  const page = html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>Day pass</title>
      <style>
        @page {
          margin: 12mm;
        }
        body {
          margin: 0;
          color: #000;
          font:
            18pt/1.25 -apple-system,
            'Segoe UI',
            Roboto,
            Helvetica,
            Arial,
            sans-serif;
          text-align: center;
          overflow-wrap: anywhere;
        }
        h1 {
          margin: 0;
          font-size: 40pt;
        }
        p {
          margin: 0.4em 0;
        }
        svg {
          width: 135mm;
          max-width: 100%;
        }
      </style>
      <h1>Local crew: scan to join</h1>
      <p><b>${nameOfDay(show)}</b><br />${formatDayWithYear(show.date)}</p>
      ${code}
      <p>
        Point your phone’s camera at the code and type your name. You get the day’s schedule and talkback.
      </p>
      <p>No app, address or password is needed.</p>
    </html>`;
  await printPage(page.markup);
}
