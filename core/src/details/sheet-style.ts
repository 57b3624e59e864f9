import type { Html } from '../html';

/** Black on white whatever the theme, for A4 and Letter alike. */
export const DAY_SHEET_STYLE: Html = {
  markup: `
@page { margin: 12mm; }
body { margin: 0; color: #000; font: 11.5pt/1.3 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
.busy { font-size: 9.5pt; }
.dense { font-size: 8pt; line-height: 1.22; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 2em; padding-bottom: 0.6em; border-bottom: 2.5pt solid; }
header > :last-child { flex: none; text-align: right; }
h1 { margin: 0; font-size: 22pt; line-height: 1.15; }
h2 { margin: 1.3em 0 0.3em; font-size: 0.85em; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
p { margin: 0; white-space: pre-line; }
.date { font-size: 14pt; font-weight: 700; }
.status { padding: 0 0.5em; border: 1.5pt solid; font-weight: 700; text-transform: uppercase; }
.row { display: flex; gap: 0.8em; padding: 0.3em 0; border-top: 0.5pt solid #bbb; break-inside: avoid; }
.dense .row { padding: 0.18em 0; }
.time { flex: none; min-width: 6.2em; white-space: nowrap; font-variant-numeric: tabular-nums; font-weight: 700; }
.main { flex: 1; }
.quiet { color: #444; font-weight: 400; }
.aside { max-width: 45%; text-align: right; }
.dense .rows, .busy .calls { columns: 2; column-gap: 2em; }
.facts { display: flex; gap: 2em; break-inside: avoid; }
.facts section { flex: 1; }
.details { display: grid; grid-template-columns: repeat(3, 1fr); column-gap: 2em; }
.details section { break-inside: avoid; }
footer { margin-top: 1.5em; padding-top: 0.4em; border-top: 1pt solid; font-size: 8pt; }
`,
};
