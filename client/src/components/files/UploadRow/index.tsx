import { formatSize } from '@crew/core/files/size';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FileLine } from '@/components/files/FileLine';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { discardUpload, retryUpload, type WaitingUpload } from '@/lib/subjects/uploads';
import { useProgress } from '@/lib/subjects/uploads/sending';
import { useOnline } from '@/lib/sync/connection';

/** A file on its way from this device: waiting, uploading or failed. */
export function UploadRow({ upload }: { upload: WaitingUpload }): ReactElement {
  const { payload: file, refusal } = upload;
  const waiting = useOnline() ? 'Waiting to upload' : 'Waiting for a connection';
  const progress = useProgress((running) => running[file.clientId]);
  const percent = progress === undefined ? undefined : Math.floor(progress * 100);

  async function discard(): Promise<void> {
    const confirmed = await askToConfirm({
      title: `Discard ${file.name}?`,
      message: 'It will not be uploaded.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (confirmed) await discardUpload(upload).catch(showFailure);
  }

  if (refusal) {
    return (
      <Card stripe="red" accessibilityLabel={`Upload of ${file.name}`} style={styles.card}>
        <FileLine file={file}>
          <Badge label="Failed" status="red" />
        </FileLine>
        <Label variant="meta" color="danger" role="alert">
          {refusal.message}
        </Label>
        <Row wrap justify="flex-end">
          <Button label="Discard" variant="secondary" onPress={discard} />
          <Button label="Retry" icon="refresh-cw" onPress={() => retryUpload(upload).catch(showFailure)} />
        </Row>
      </Card>
    );
  }
  const state = percent === undefined ? waiting : `Uploading ${percent}%`;
  return (
    <Card
      stripe={percent === undefined ? 'amber' : 'blue'}
      accessibilityLabel={`Upload of ${file.name}`}
      style={styles.card}
    >
      <FileLine file={file} detail={`${formatSize(file.sizeBytes)} · ${state}`}>
        <IconButton icon="x" label="Discard" onPress={discard} />
      </FileLine>
      {percent !== undefined && (
        // In a browser Paper's bar fills its parent's height, and gives a screen reader no value.
        <View style={styles.track}>
          <ProgressBar
            progress={percent / 100}
            aria-label="Uploaded"
            aria-valuenow={percent}
            style={styles.track}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter },
  track: { height: 6, borderRadius: 3 },
});
