import { counted } from '../counted';
import { contentOf, type StagePlot } from './schemas';

/** "Headliner rev 4.pdf" */
export function pdfNameOf({ title, version }: Pick<StagePlot, 'title' | 'version'>): string {
  const words = title.match(/[\p{L}\p{M}\p{N}&'’()-]+/gu) ?? ['Stage plot'];
  return `${[...words.join(' ')].slice(0, 60).join('')} rev ${version}.pdf`;
}

/** Nothing for a plot that is simply its day's. */
export function describeHome({ tourId, replacesId }: StagePlot): string | undefined {
  if (tourId) return 'Whole tour';
  return replacesId ? 'This day’s copy' : undefined;
}

/** "41 shapes · 32 inputs · Whole tour" */
export function summaryOf(plot: StagePlot): string {
  const { items, inputs } = contentOf(plot);
  const counts = [counted(items.length, 'shape'), inputs.length > 0 && counted(inputs.length, 'input')];
  return [...counts, describeHome(plot)].filter(Boolean).join(' · ');
}
