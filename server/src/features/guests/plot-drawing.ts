import { html, type Html } from '@crew/core/html';
import { CANVAS, nameOf, placeOf } from '@crew/core/plots/geometry';
import { widthOfText } from '@crew/core/plots/label-text';
import { BASELINE, lineMiddles, placeLabels, type PlacedLabel } from '@crew/core/plots/labels';
import type { PlotItem, StagePlot } from '@crew/core/plots/schemas';
import { inDrawingOrder, outlineOf, STROKE_WIDTH, SYMBOLS, transformOf } from '@crew/core/plots/symbols';
import { THEME_VARIABLES } from '../../http/page-style';

/** Under the canvas, for the word that says where the audience is. */
const FOOT = 20;

const short = (length: number): string => length.toFixed(1);

function symbol(item: PlotItem): Html {
  const { fill, ink } = SYMBOLS[item.type];
  const paint = `fill:${fill ? `var(--${fill})` : 'none'};stroke:var(--${ink})`;
  return html`<path d="${outlineOf(item)}" transform="${transformOf(item)}" style="${paint}">
    <title>${nameOf(item)}, ${placeOf(item)}</title>
  </path>`;
}

function leaderOf({ leader }: PlacedLabel): Html | null {
  return leader && html`<path d="M${leader.map(({ x, y }) => `${short(x)} ${short(y)}`).join('L')}" />`;
}

function lettering(label: PlacedLabel): Html {
  const { kind, x, y, width, height, fontSize, lines } = label;
  const isNumber = kind === 'number';
  const pill = html`<rect
    x="${short(x - width / 2)}"
    y="${short(y - height / 2)}"
    width="${short(width)}"
    height="${height}"
    rx="${height / 2}"
  />`;
  // The guest's font is unknown, so each line is set to a length that fits the room kept for it.
  const text = lineMiddles(label).map((middle, row) => {
    const [baseline, length] = [middle + BASELINE * fontSize, 0.92 * widthOfText(lines[row] ?? '', fontSize)];
    return html`<text
      x="${short(x)}"
      y="${short(baseline)}"
      textLength="${short(length)}"
      lengthAdjust="spacingAndGlyphs"
      >${lines[row]}</text
    >`;
  });
  return html`${isNumber && pill}<g
      font-size="${fontSize}"
      style="fill:var(--${isNumber ? 'surface' : 'strong'})"
      >${text}</g
    >`;
}

/** An SVG document. */
export function drawPlot(plot: StagePlot): string {
  const { width, height } = CANVAS;
  const { labels, crowdedOut } = placeLabels(plot);
  const foot = crowdedOut.length > 0 ? 'AUDIENCE · The PDF lists the labels that have no room' : 'AUDIENCE';
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height + FOOT}">
    <title>${plot.title}</title>
    <style>
      ${THEME_VARIABLES}
    </style>
    <rect width="100%" height="100%" rx="12" style="fill:var(--inset)" />
    <g stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
      ${inDrawingOrder(plot.items).map(symbol)}
    </g>
    <g stroke-width="0.6" style="stroke:var(--muted)">${labels.map(leaderOf)}</g>
    <g text-anchor="middle" font-weight="600" font-family="system-ui,sans-serif" style="fill:var(--strong)">
      ${labels.map(lettering)}
      <text x="${width / 2}" y="${height + FOOT / 2}" font-size="10" style="fill:var(--muted)">${foot}</text>
    </g>
  </svg>`.markup;
}
