import type { FileAsset } from '@crew/core/files/schemas';
import type { Show } from '@crew/core/shows/schemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { showFailure } from '@/lib/helpers/overlays';
import { openScheduleFile } from '@/lib/subjects/schedule-files/review';
import { FileImport } from '../schedule/import/FileImport';

const MAY_HOLD_A_SCHEDULE = /\.(?:pdf|xlsx|csv|tsv|ics|txt)$/i;

interface Props {
  file: FileAsset;
  show: Show;
}

/** Reads the day's schedule from one of its files, through the same preview as any import. */
export function ImportButton({ file, show }: Props): ReactElement | null {
  const read = useMutation({
    mutationFn: () => openScheduleFile(show, { fileId: file.id }),
    onError: showFailure,
  });
  if (show.status === 'cancelled' || !MAY_HOLD_A_SCHEDULE.test(file.name)) return null;
  return (
    <>
      <Button
        label="Import schedule"
        icon="clock"
        variant="secondary"
        loading={read.isPending}
        onPress={read.mutate}
      />
      {read.data && <FileImport show={show} file={read.data} onBack={read.reset} onClose={read.reset} />}
    </>
  );
}
