import { nounOfDay } from '@crew/core/shows/names';
import type { FileAsset } from '@crew/core/files/schemas';
import { formatDayAndTime } from '@crew/core/time/format';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Extra } from '@/app/deferred/Extra';
import type { ShowTabProps } from '@/app/params';
import { Banner } from '@/components/Banner';
import { Box } from '@/components/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { AttachMenu } from '@/components/files/AttachMenu';
import { FileSheet } from '@/components/files/FileSheet';
import { UploadRow } from '@/components/files/UploadRow';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { useFileDrop } from '@/lib/device/pickers/drop';
import type { PickedFile } from '@/lib/device/pickers/picked-file';
import { useHourCycle } from '@/lib/device/preferences';
import { useIsManager } from '@/lib/session';
import { filesQuery } from '@/lib/subjects/files';
import { uploadFiles, useUploads } from '@/lib/subjects/uploads';
import { itemsOf } from '@/lib/sync/api';
import { DeleteButton } from './DeleteButton';
import { FileCard } from './FileCard';
import { MoveButton } from './MoveButton';

const ROW_HEIGHT = 82;

export function FilesTab({ show }: ShowTabProps): ReactElement {
  const query = useInfiniteQuery(filesQuery(show.id));
  const uploads = useUploads({ showId: show.id });
  const cycle = useHourCycle();
  const manages = useIsManager();
  const managesTour = manages && show.tourId !== null;
  const [choosing, setChoosing] = useState<'day' | 'tour'>();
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
    <Box style={styles.waiting}>
      {uploads.map((entry) => (
        <UploadRow key={entry.id} upload={entry} />
      ))}
    </Box>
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
        rowHeight={ROW_HEIGHT}
        hide={hasOwnRow}
        header={uploads.length > 0 ? waiting : undefined}
        empty={uploads.length > 0 ? null : empty}
        renderItem={(file) => <FileCard file={file} showId={show.id} onOpen={() => setOpenId(file.id)} />}
      />
      {hovering && <Banner tone="info" icon="upload" message={`Drop to upload to this ${nounOfDay(show)}`} />}
      <Row>
        {managesTour && (
          <Button
            label="Add to whole tour"
            icon="truck"
            variant="secondary"
            grow
            onPress={() => setChoosing('tour')}
          />
        )}
        <Button label="Upload" icon="upload" grow onPress={() => setChoosing('day')} />
      </Row>
      {choosing && (
        <AttachMenu
          title={
            choosing === 'tour' ? 'Upload to every day of the tour' : `Upload to this ${nounOfDay(show)}`
          }
          onPicked={(files) => uploadFiles(files, { showId: show.id, wholeTour: choosing === 'tour' })}
          onClose={() => setChoosing(undefined)}
        />
      )}
      {open && (
        <FileSheet
          file={open}
          detail={`${open.uploaderName} · ${formatDayAndTime(open.uploadedAt, show.timezone, cycle)}`}
          onClose={() => setOpenId(undefined)}
        >
          <DeleteButton file={open} />
          {managesTour && <MoveButton file={open} showId={show.id} />}
          {manages && <Extra>{({ ImportButton }) => <ImportButton file={open} show={show} />}</Extra>}
        </FileSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: space.md },
  waiting: { gap: space.md },
});
