import { nameOfDay } from '@crew/core/shows/names';
import type { Show } from '@crew/core/shows/schemas';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { FileLine } from '@/components/files/FileLine';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Sheet } from '@/components/Sheet';
import { space } from '@/constants/layout';
import { dropShared, readShared, shareInbox } from '@/lib/device/share-in';
import type { SharedFile } from '@/lib/device/share-in/inbox';
import { showFailure, type Question } from '@/lib/helpers/overlays';
import { showListQuery } from '@/lib/subjects/shows';
import { queueUpload } from '@/lib/subjects/uploads';
import { itemsOf } from '@/lib/sync/api';
import { ShowOption } from './ShowOption';

const LISTS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const DISCARD: Question = {
  title: 'Discard what was shared?',
  message: 'Nothing has been uploaded. The originals stay where they were.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  danger: true,
};

interface Props {
  files: SharedFile[];
  onQueued: (showId: string) => void;
  onDiscarded: () => void;
}

/** A file leaves the inbox only once it is queued, and keeps its id, so a crash between uploads it once. */
async function queueShared(files: SharedFile[], showId: string): Promise<void> {
  for (const file of files) {
    if (!file.problem) await queueUpload(await shareInbox.open(file), { showId }, file.id);
    await shareInbox.remove(file);
  }
}

export function ShareSheet({ files, onQueued, onDiscarded }: Props): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const [picked, setPicked] = useState<Show>();
  const shows = useInfiniteQuery(showListQuery(when));
  const [first, second] = itemsOf(shows.data);
  const chosen = picked ?? (second ? undefined : first);
  const usable = files.filter((file) => !file.problem);
  const queueing = useMutation({
    mutationFn: (showId: string) => queueShared(files, showId),
    onSuccess: (_nothing, showId) => onQueued(showId),
    onError: showFailure,
    onSettled: readShared,
  });

  const discard = (): void => void dropShared(files).then(onDiscarded, showFailure);

  const listed = files.map((file) =>
    file.problem ? (
      <Banner key={file.id} tone="danger" message={`${file.name} cannot be uploaded. ${file.problem}.`} />
    ) : (
      <FileLine key={file.id} file={{ ...file, id: undefined }} />
    ),
  );
  if (usable.length === 0) {
    return (
      <Sheet title="Share into a show" onClose={discard} footer={<Button label="OK" onPress={discard} />}>
        {listed}
      </Sheet>
    );
  }

  const header = (
    <View style={styles.header}>
      {listed}
      <Label variant="caps" style={styles.heading}>
        Choose a show
      </Label>
      <ChipRow label="Shows to choose from" options={LISTS} value={when} onChange={setWhen} />
    </View>
  );
  const footer = (
    <Button
      label={chosen ? `Upload to ${nameOfDay(chosen)}` : 'Upload'}
      icon="upload"
      grow
      disabled={!chosen}
      loading={queueing.isPending}
      onPress={() => chosen && queueing.mutate(chosen.id)}
    />
  );
  return (
    <Sheet title="Share into a show" onClose={discard} footer={footer} fill dirty={DISCARD}>
      <PagedList
        query={shows}
        header={header}
        empty={
          <EmptyState
            icon="calendar"
            title={`No ${when} shows`}
            hint="Shows appear here once you are on them."
          />
        }
        renderItem={(show) => (
          <ShowOption show={show} chosen={show.id === chosen?.id} onPress={() => setPicked(show)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  heading: { marginTop: space.sm },
});
