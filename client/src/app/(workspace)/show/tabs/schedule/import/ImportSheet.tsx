import type { HalfDay, Preview } from '@crew/core/schedule-files/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PasteField } from '@/components/PasteField';
import { Sheet } from '@/components/Sheet';
import { pickDocuments } from '@/lib/device/pickers';
import { showFailure } from '@/lib/helpers/overlays';
import { scheduleQuery } from '@/lib/subjects/schedule/queries';
import { previewImport, type ImportSource } from '@/lib/subjects/schedule-files';
import { RowsReview } from './RowsReview';

const EXAMPLE = '8am Load In\n4-5:30pm Soundcheck\nDoors @ 7p';

/** Paste or import a day sheet. Nothing is saved until its preview is applied. */
export function ImportSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  // Kept apart from the call, so that the preview stays open while the sheet is read again.
  const [reading, setReading] = useState<{ source: ImportSource; preview: Preview }>();
  const schedule = useQuery(scheduleQuery(show.id));
  const read = useMutation({
    async mutationFn({ source, assume }: { source: ImportSource; assume?: HalfDay }) {
      const preview = await previewImport(show.id, source, assume);
      if (preview.rows.length + preview.problems.length > 0) return preview;
      throw new Error('No times were found. Each line needs a time and a name, such as “7pm Doors”.');
    },
    onSuccess: (preview, { source }) => setReading({ source, preview }),
  });

  function chooseFile(): void {
    pickDocuments({ multiple: false }).then(
      ([file]) => file && read.mutate({ source: { file } }),
      showFailure,
    );
  }

  if (reading && schedule.data) {
    const { rows, problems, assumed } = reading.preview;
    const assume: HalfDay = assumed === 'am' ? 'pm' : 'am';
    return (
      <RowsReview
        key={assumed}
        show={show}
        schedule={schedule.data}
        source="import"
        initialRows={rows}
        problems={problems}
        guess={
          assumed
            ? {
                message: `The first time has no AM or PM, and was read as ${assumed.toUpperCase()}.`,
                otherwise: `Use ${assume.toUpperCase()}`,
                onReadAgain: () => read.mutate({ source: reading.source, assume }, { onError: showFailure }),
              }
            : undefined
        }
        onBack={() => setReading(undefined)}
        onClose={onClose}
      />
    );
  }

  const failure = read.error ?? schedule.error;
  return (
    <Sheet
      title="Paste or import"
      onClose={onClose}
      dirty={text.trim() !== ''}
      footer={
        <>
          <Button
            label="Choose a file"
            icon="upload"
            variant="secondary"
            disabled={read.isPending}
            onPress={chooseFile}
          />
          <Button
            label="Preview"
            loading={read.isPending}
            disabled={!text.trim()}
            onPress={() => read.mutate({ source: { text } })}
          />
        </>
      }
    >
      <PasteField
        label="Schedule text"
        hint="Paste an email or spreadsheet cells, or choose a text, CSV or .xlsx file. You check it before anything is saved."
        example={EXAMPLE}
        value={text}
        onChange={setText}
      />
      {failure && <Banner tone="danger" message={failure.message} />}
    </Sheet>
  );
}
