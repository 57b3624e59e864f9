import type { StagePlot } from '@crew/core/plots/schemas';
import { useMutation } from '@tanstack/react-query';
import { showFailure } from '@/lib/helpers/overlays';
import { sharePlotPdf } from '@/lib/subjects/plot-pdf';

export function useSharePdf(): { share: (plot: StagePlot) => void; isPending: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: sharePlotPdf, onError: showFailure });
  return { share: mutate, isPending };
}
