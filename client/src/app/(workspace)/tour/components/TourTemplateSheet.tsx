import { counted } from '@crew/core/counted';
import { describeImport } from '@crew/core/schedule-files/summary';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { TemplateChoice } from '@/components/schedule/TemplateChoice';
import { Sheet } from '@/components/Sheet';
import { useChangeIds } from '@/lib/helpers/forms';
import { showToast } from '@/lib/helpers/overlays';
import { applyTemplate, previewTemplate } from '@/lib/subjects/templates';
import { ShowChoice, upcomingIds } from './ShowChoice';
import { TemplatePreview } from './TemplatePreview';

export function TourTemplateSheet({ shows, onClose }: { shows: Show[]; onClose: () => void }): ReactElement {
  const [templateId, setTemplateId] = useState<string | null>(null);
  const [showIds, setShowIds] = useState(() => upcomingIds(shows));
  const [removeOthers, setRemoveOthers] = useState(false);
  const { withSettling, settleSheet } = useSettling();
  const preview = useMutation({ mutationFn: (id: string) => previewTemplate(id, showIds) });
  const removeIds = preview.data?.flatMap(({ removals }) => removals.map(({ id }) => id));
  const withClientId = useChangeIds();
  const apply = useMutation({
    mutationFn: (id: string) =>
      withSettling((settled) => applyTemplate(id, withClientId({ showIds, removeIds, settled }))),
    onSuccess(result) {
      onClose();
      showToast(`Template applied: ${describeImport(result)}`);
    },
  });

  const next = removeOthers && !preview.data ? preview : apply;
  const failure = next.error && <Banner tone="danger" message={next.error.message} />;
  const nextButton = (
    <Button
      label={next === preview ? 'Preview' : `Apply to ${counted(showIds.length, 'show')}`}
      loading={next.isPending}
      disabled={!templateId || showIds.length === 0}
      onPress={() => templateId && next.mutate(templateId)}
    />
  );

  /** A preview, also one still on its way, is only for the choices that it was asked with. */
  function dropPreview(): void {
    preview.reset();
    if (!apply.isPending) apply.reset();
  }

  const choosing =
    <Value,>(set: (value: Value) => void) =>
    (value: Value): void => {
      dropPreview();
      set(value);
    };

  if (preview.data) {
    return (
      <Sheet
        key="preview"
        title="Check before saving"
        fill
        onClose={onClose}
        footer={
          <>
            <Button label="Back" variant="secondary" onPress={dropPreview} />
            {nextButton}
          </>
        }
      >
        <TemplatePreview previews={preview.data} shows={shows} />
        {failure}
        {settleSheet}
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Apply a template"
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          {nextButton}
        </>
      }
    >
      {failure}
      <TemplateChoice value={templateId} onChange={choosing<string>(setTemplateId)} />
      {templateId && (
        <>
          <CheckRow
            label="Remove other items"
            hint="Those that the template does not have. You see them first."
            value={removeOthers}
            onChange={choosing<boolean>(setRemoveOthers)}
          />
          <ShowChoice shows={shows} value={showIds} onChange={choosing<string[]>(setShowIds)} />
        </>
      )}
      {settleSheet}
    </Sheet>
  );
}
