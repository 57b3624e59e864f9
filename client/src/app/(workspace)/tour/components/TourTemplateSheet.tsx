import { counted } from '@crew/core/counted';
import { describeImport } from '@crew/core/sheets/summary';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { useSettling } from '@/components/SettleSheet/use-settling';
import { Sheet } from '@/components/Sheet';
import { TemplateChoice } from '@/components/TemplateChoice';
import { showToast } from '@/lib/overlays';
import { applyTemplate } from '@/lib/templates';
import { ShowChoice, upcomingIds } from './ShowChoice';

export function TourTemplateSheet({ shows, onClose }: { shows: Show[]; onClose: () => void }): ReactElement {
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [showIds, setShowIds] = useState(() => upcomingIds(shows));
  const [removeOthers, setRemoveOthers] = useState(false);
  const { withSettling, settleSheet } = useSettling();
  const apply = useMutation({
    mutationFn: (id: string) =>
      withSettling((settled) => applyTemplate(id, { showIds, removeOthers, settled })),
    onSuccess(result) {
      onClose();
      showToast(`Template applied: ${describeImport(result)}`);
    },
  });

  return (
    <Sheet
      title="Apply a template"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button
            label={`Apply to ${counted(showIds.length, 'show')}`}
            loading={apply.isPending}
            disabled={!templateId || showIds.length === 0}
            onPress={() => templateId && apply.mutate(templateId)}
          />
        </>
      }
    >
      {apply.error && <Banner tone="danger" message={apply.error.message} />}
      <TemplateChoice value={templateId} onChange={setTemplateId} />
      {templateId && (
        <>
          <CheckRow
            label="Remove other items"
            hint="Those that the template does not have."
            value={removeOthers}
            onChange={setRemoveOthers}
          />
          <ShowChoice shows={shows} value={showIds} onChange={setShowIds} />
        </>
      )}
      {settleSheet}
    </Sheet>
  );
}
