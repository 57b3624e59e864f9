import { pdfNameOf } from '@crew/core/plots/names';
import type { StagePlot } from '@crew/core/plots/schemas';
import { addressOf } from '@/lib/sync/api';
import { shareFile } from '@/lib/sync/share-file';

export function sharePlotPdf(plot: StagePlot): Promise<void> {
  const address = addressOf('GET /plots/:id/pdf', { id: plot.id });
  return shareFile(address, { name: pdfNameOf(plot), mimeType: 'application/pdf' });
}
