import type { RoutingQuery } from '@crew/core/routings/schemas';
import { writeColumns, type ListPreview } from '@crew/core/tables/lists';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SourceSheet, type SourceField } from '@/components/SourceSheet';
import { recallColumns } from '@/lib/device/remembered-columns';
import { showFailure } from '@/lib/helpers/overlays';
import type { TableSource } from '@/lib/subjects/schedule-files/upload';

export interface ListReading<Preview> {
  title: string;
  kind: 'routing' | 'crew-list';
  preview: Preview;
  isReading: boolean;
  /** Reads the same text or file with these choices as well. */
  readAgain: (choices: RoutingQuery) => void;
  onBack: () => void;
  onClose: () => void;
}

interface Props<Preview> extends Pick<ListReading<Preview>, 'title' | 'kind' | 'onClose'> {
  field: SourceField;
  read: (source: TableSource, choices: RoutingQuery) => Promise<Preview>;
  /** Draws the preview, with `ListReview`. */
  children: (reading: ListReading<Preview>) => ReactElement;
}

/** Takes a list as pasted text or a file, and has the server read it. */
export function ListImport<Preview extends ListPreview>(props: Props<Preview>): ReactElement {
  const { title, kind, field, onClose } = props;
  const [text, setText] = useState('');
  const [shown, setShown] = useState<{ source: TableSource; choices: RoutingQuery; preview: Preview }>();
  const read = useMutation({
    async mutationFn({ source, choices = {} }: { source: TableSource; choices?: RoutingQuery }) {
      const preview = await props.read(source, choices);
      const recalled = choices.columns === undefined && recallColumns(kind, preview.table?.key);
      if (!recalled) return { source, choices, preview };
      const asBefore = { ...choices, tab: preview.tab, columns: writeColumns(recalled) };
      return { source, choices: asBefore, preview: await props.read(source, asBefore) };
    },
    onSuccess: setShown,
  });

  if (shown) {
    const { source, preview } = shown;
    const readAgain = (choices: RoutingQuery): void =>
      read.mutate(
        { source, choices: { ...shown.choices, tab: preview.tab, ...choices } },
        { onError: showFailure },
      );
    const onBack = (): void => setShown(undefined);
    return props.children({ title, kind, preview, isReading: read.isPending, readAgain, onBack, onClose });
  }

  return (
    <SourceSheet
      title={title}
      field={field}
      text={text}
      onChange={setText}
      reading={read}
      onRead={(source) => read.mutate({ source })}
      onClose={onClose}
    />
  );
}
