import type { FileAsset } from '@crew/core/files/schemas';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import { moveFile } from '@/lib/subjects/files';

/** Gives a day's file to its tour, or takes it back. */
export function MoveButton({ file, showId }: { file: FileAsset; showId: string }): ReactElement {
  const move = useMutation({
    mutationFn: (wholeTour: boolean) => moveFile(file, { showId, wholeTour }),
    onSuccess: (_, wholeTour) =>
      showToast(wholeTour ? 'It is on every day of the tour' : 'It is on this day only'),
    onError: showFailure,
  });
  return (
    <Button
      label={file.tourId ? 'Keep on this day only' : 'Put on every day'}
      icon={file.tourId ? 'calendar' : 'truck'}
      variant="secondary"
      loading={move.isPending}
      onPress={() => move.mutate(!file.tourId)}
    />
  );
}
