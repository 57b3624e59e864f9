import type { FileAsset } from '@crew/core/files/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShowTabProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { AttachMenu } from '@/components/files/AttachMenu';
import { FileSheet } from '@/components/files/FileSheet';
import { UploadRow } from '@/components/files/UploadRow';
import { PagedList } from '@/components/PagedList';
import { space } from '@/constants/layout';
import { useFileDrop } from '@/lib/device/pickers/drop';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { useHourCycle } from '@/lib/device/preferences';
import { filesQuery } from '@/lib/subjects/files';
import { uploadFiles, useUploads } from '@/lib/subjects/uploads';
import { itemsOf } from '@/lib/sync/api';
import { DeleteButton } from './DeleteButton';
import { FileCard } from './FileCard';

export function FilesTab({ show }: ShowTabProps): ReactElement {
  const query = useInfiniteQuery(filesQuery(show.id));
  const uploads = useUploads({ showId: show.id });
  const cycle = useHourCycle();
  const [choosing, setChoosing] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const upload = (files: PickedFile[]): void => void uploadFiles(files, { showId: show.id });
  const { ref: dropZone, hovering } = useFileDrop(upload);
  // Looked up, so that its sheet closes when someone deletes it.
  const open = openId && itemsOf(query.data).find(({ id }) => id === openId);
  const hasOwnRow = useCallback(
    (file: FileAsset) => uploads.some(({ payload }) => payload.clientId === file.clientId),
    [uploads],
  );

  const waiting = (
    <View style={styles.waiting}>
      {uploads.map((entry) => (
        <UploadRow key={entry.id} upload={entry} />
      ))}
    </View>
  );
  const empty = (
    <EmptyState
      icon="folder"
      title="No files yet"
      hint="Upload riders, patch lists and console files of any type, up to 200 MB each."
    />
  );
  return (
    <View ref={dropZone} style={styles.tab}>
      <PagedList
        query={query}
        hide={hasOwnRow}
        header={uploads.length > 0 ? waiting : undefined}
        empty={uploads.length > 0 ? null : empty}
        renderItem={(file) => <FileCard file={file} onOpen={() => setOpenId(file.id)} />}
      />
      {hovering && <Banner tone="info" icon="upload" message="Drop to upload to this show" />}
      <Button label="Upload" icon="upload" onPress={() => setChoosing(true)} />
      {choosing && (
        <AttachMenu title="Upload to this show" onPicked={upload} onClose={() => setChoosing(false)} />
      )}
      {open && (
        <FileSheet
          file={open}
          showId={show.id}
          detail={`${open.uploaderName} · ${formatDayAndTime(open.uploadedAt, show.timezone, cycle)}`}
          onClose={() => setOpenId(undefined)}
        >
          <DeleteButton file={open} />
        </FileSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.md },
  waiting: { gap: space.md },
});
