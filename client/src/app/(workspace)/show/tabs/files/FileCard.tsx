import { mayDeleteFile } from '@crew/core/files/rights';
import type { FileAsset } from '@crew/core/files/schemas';
import { formatSize } from '@crew/core/files/size';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FileLine } from '@/components/files/FileLine';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { pickDocuments } from '@/lib/device/pickers';
import { showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { useHasCopy } from '@/lib/subjects/files/copies';
import { queueUpload } from '@/lib/subjects/uploads';
import { DeleteButton } from './DeleteButton';

/** For an upload whose bytes this device does not hold. The new one takes the failed one's place. */
async function chooseAgain({ clientId }: FileAsset, showId: string): Promise<void> {
  const [picked] = await pickDocuments({ multiple: false });
  if (picked) await queueUpload(picked, { showId }, clientId);
}

interface Props {
  file: FileAsset;
  showId: string;
  onOpen: () => void;
}

export function FileCard({ file, showId, onOpen }: Props): ReactElement {
  const { member } = useMe();
  const kept = useHasCopy(file);
  if (file.status === 'ready') {
    return (
      <Card onPress={onOpen} style={styles.card}>
        <FileLine
          file={file}
          detail={`${formatSize(file.sizeBytes)} · ${file.tourId ? 'Whole tour' : file.uploaderName}${kept ? ' · On this device' : ''}`}
        >
          <Icon name="chevron-right" color="muted" />
        </FileLine>
      </Card>
    );
  }

  const failed = file.status === 'failed';
  const mine = file.uploadedBy === member.id;
  const status = failed ? 'red' : 'blue';
  return (
    <Card stripe={status} accessibilityLabel={`Upload of ${file.name}`} style={styles.card}>
      <FileLine file={{ ...file, id: undefined }} detail={file.uploaderName}>
        <Badge label={failed ? 'Failed' : 'Uploading'} status={status} />
      </FileLine>
      {failed && (
        <Label variant="meta">
          It did not all arrive.{' '}
          {mine ? 'Retry to choose the file again.' : `${file.uploaderName} can retry it.`}
        </Label>
      )}
      {failed && mayDeleteFile({ memberId: member.id, role: member.role }, file) && (
        <Row wrap justify="flex-end">
          <DeleteButton file={file} />
          {mine && (
            <Button
              label="Retry"
              icon="refresh-cw"
              onPress={() => chooseAgain(file, showId).catch(showFailure)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.gutter } });
