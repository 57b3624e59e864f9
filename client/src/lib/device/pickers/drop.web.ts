import { useCallback, useState } from 'react';
import { useSteadyCallback } from '@/lib/helpers/steady-callback';
import { describeBlob } from './picked-file';
import type { UseFileDrop } from './types';

export const useFileDrop: UseFileDrop = (onFiles) => {
  const [hovering, setHovering] = useState(false);
  const giveFiles = useSteadyCallback(onFiles);

  const ref = useCallback(
    (view: unknown) => {
      if (!(view instanceof HTMLElement)) return undefined;
      const listening = new AbortController();

      function take(event: Event, data: DataTransfer | null): void {
        setHovering(false);
        if (!data?.files.length) return;
        event.preventDefault();
        giveFiles([...data.files].map(describeBlob));
      }

      function hover(event: DragEvent): void {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        setHovering(true);
      }

      function paste(event: ClipboardEvent): void {
        // Spreadsheets and word processors put a picture of the copied text beside the text.
        if (!event.clipboardData?.types.includes('text/rtf')) take(event, event.clipboardData);
      }

      view.addEventListener('dragover', hover, listening);
      view.addEventListener('dragleave', () => setHovering(false), listening);
      view.addEventListener('drop', (event) => take(event, event.dataTransfer), listening);
      view.addEventListener('paste', paste, listening);
      return () => listening.abort();
    },
    [giveFiles],
  );

  return { ref, hovering };
};
