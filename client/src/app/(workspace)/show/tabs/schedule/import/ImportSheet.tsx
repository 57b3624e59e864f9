import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SourceSheet } from '@/components/SourceSheet';
import type { ImportSource } from '@/lib/subjects/schedule-files';
import { openScheduleFile } from '@/lib/subjects/schedule-files/review';
import { FileImport } from './FileImport';

const FIELD = {
  label: 'Schedule text',
  hint: 'Paste an email or spreadsheet cells, or choose a PDF, .xlsx, CSV, .ics or text file. You check it before anything is saved.',
  example: '8am Load In\n4-5:30pm Soundcheck\nDoors @ 7p',
};

/** Paste or import a day sheet. Nothing is saved until its preview is applied. */
export function ImportSheet({ show, onClose }: { show: Show; onClose: () => void }): ReactElement {
  const [text, setText] = useState('');
  const read = useMutation({ mutationFn: (source: ImportSource) => openScheduleFile(show, source) });

  if (read.data) return <FileImport show={show} file={read.data} onBack={read.reset} onClose={onClose} />;
  return (
    <SourceSheet
      title="Paste or import"
      field={FIELD}
      text={text}
      onChange={setText}
      reading={read}
      onRead={read.mutate}
      onClose={onClose}
    />
  );
}
