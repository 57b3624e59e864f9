import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { QueryState } from '@/components/QueryState';
import { templatesQuery } from '@/lib/subjects/templates';

export function NoTemplates(): ReactElement {
  const hint = 'Build one show’s schedule, then choose Save as template in that show’s menu.';
  return <EmptyState icon="bookmark" title="No templates yet" hint={hint} />;
}

interface Props {
  value: string | null;
  onChange: (templateId: string) => void;
}

export function TemplateChoice({ value, onChange }: Props): ReactElement {
  return (
    <QueryState query={useQuery(templatesQuery)}>
      {(templates) =>
        templates.length === 0 ? (
          <NoTemplates />
        ) : (
          <Field
            label="Template"
            hint="An item that a show already has is moved to the template’s time, and never doubled."
          >
            <ChipRow
              label="Template"
              options={templates.map(({ id, name }) => ({ value: id, label: name }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        )
      }
    </QueryState>
  );
}
