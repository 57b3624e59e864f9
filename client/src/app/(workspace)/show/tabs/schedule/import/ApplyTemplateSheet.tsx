import { withNewLabels } from '@crew/core/details/day';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Loading } from '@/components/QueryState/Loading';
import { TemplateChoice } from '@/components/schedule/TemplateChoice';
import { Sheet } from '@/components/Sheet';
import { detailsQuery } from '@/lib/subjects/details';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { fetchTemplate } from '@/lib/subjects/templates';
import { TemplateReview } from './TemplateReview';

/** Applies a template to one show, through the same preview as an import. */
export function ApplyTemplateSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const schedule = useQuery(scheduleQuery(show.id));
  const { data: details = [] } = useQuery(detailsQuery(show.id));
  const template = useMutation({ mutationFn: fetchTemplate });

  if (template.data && schedule.data) {
    return (
      <TemplateReview
        show={show}
        schedule={schedule.data}
        initialRows={template.data.rows}
        detailLabels={withNewLabels(template.data.detailLabels, details)}
        onBack={template.reset}
        onClose={onClose}
      />
    );
  }
  const failure = template.error ?? schedule.error;
  return (
    <Sheet title="Apply a template" onClose={onClose}>
      <TemplateChoice
        value={template.variables ?? null}
        onChange={(templateId) => template.mutate(templateId)}
      />
      {template.isPending && <Loading />}
      {failure && <Banner tone="danger" message={failure.message} />}
    </Sheet>
  );
}
