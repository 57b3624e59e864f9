import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PasteField } from '@/components/PasteField';
import { Sheet } from '@/components/Sheet';
import { pickDocuments } from '@/lib/device/pickers';
import { showFailure } from '@/lib/helpers/overlays';
import type { ImportSource } from '@/lib/subjects/schedule-files';
import { openScheduleFile } from '@/lib/subjects/schedule-files/review';
import { FileImport } from './FileImport';

const EXAMPLE = '8am Load In\n4-5:30pm Soundcheck\nDoors @ 7p';

/** Paste or import a day sheet. Nothing is saved until its preview is applied. */
export function ImportSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  const read = useMutation({ mutationFn: (source: ImportSource) => openScheduleFile(show, source) });

  function chooseFile(): void {
    pickDocuments({ multiple: false }).then(([file]) => file && read.mutate({ file }), showFailure);
  }

  if (read.data) return <FileImport show={show} file={read.data} onBack={read.reset} onClose={onClose} />;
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
            onPress={() => read.mutate({ text })}
          />
        </>
      }
    >
      <PasteField
        label="Schedule text"
        hint="Paste an email or spreadsheet cells, or choose a PDF, .xlsx, CSV, .ics or text file. You check it before anything is saved."
        example={EXAMPLE}
        value={text}
        onChange={setText}
      />
      {read.error && <Banner tone="danger" message={read.error.message} />}
    </Sheet>
  );
}
