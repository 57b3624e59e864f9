import { html, type Html } from '@crew/core/html';
import { CANVAS, layerOf, nameOf, placeOf } from '@crew/core/plots/geometry';
import type { PlotItem, StagePlot } from '@crew/core/plots/schemas';
import { LABEL, labelOffset, SYMBOLS } from '@crew/core/plots/symbols';
import { THEME_VARIABLES } from '../../http/page-style';

/** Under the canvas, for the word that says where the audience is. */
const FOOT = 20;
/** A line of about the width that a label has in the app. */
const LABEL_LINE = /\S.{0,13}(?=\s|$)|\S{1,14}/gu;

const centreOf = ({ x, y }: PlotItem): string =>
  `translate(${(x * CANVAS.width).toFixed(1)} ${(y * CANVAS.height).toFixed(1)})`;

function symbol(item: PlotItem): Html {
  const { outline, fill, ink } = SYMBOLS[item.type];
  const paint = `fill:${fill ? `var(--${fill})` : 'none'};stroke:var(--${ink})`;
  return html`<path d="${outline}" transform="${centreOf(item)} rotate(${item.rotation})" style="${paint}">
    <title>${nameOf(item)}, ${placeOf(item)}</title>
  </path>`;
}

function label(item: PlotItem): Html[] {
  return (item.label.match(LABEL_LINE) ?? []).map((line, index) => {
    const y = labelOffset(item) + LABEL.fontSize + index * LABEL.lineHeight - 1;
    return html`<text transform="${centreOf(item)}" y="${y.toFixed(1)}">${line}</text>`;
  });
}

/** An SVG document. */
export function drawPlot({ title, items }: StagePlot): string {
  const { width, height } = CANVAS;
  const layered = [...items].sort((a, b) => layerOf(a.type) - layerOf(b.type));
  return html`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height + FOOT}">
    <title>${title}</title>
    <style>
      ${THEME_VARIABLES}
    </style>
    <rect width="100%" height="100%" rx="12" style="fill:var(--inset)" />
    <g stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round">${layered.map(symbol)}</g>
    <g text-anchor="middle" style="fill:var(--strong);font:600 ${LABEL.fontSize}px system-ui,sans-serif">
      ${layered.map(label)}
      <text x="${width / 2}" y="${height + FOOT / 2}" style="fill:var(--muted)">AUDIENCE</text>
    </g>
  </svg>`.markup;
}
