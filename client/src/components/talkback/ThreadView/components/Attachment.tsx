import { formatSize } from '@crew/core/files/size';
import { FILE_DELETED } from '@crew/core/talkback/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileThumbnail, hasThumbnail } from '@/components/files/FileThumbnail';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/layout';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { useThreadTools } from '../context';

const PICTURE_WIDTH = 220;

/** A photo as a picture and any other file as a line. Tapping either opens it. */
export function Attachment({
  message,
  onAction,
}: {
  message: ListedMessage;
  onAction: boolean;
}): ReactElement {
  const { openFile, openActions } = useThreadTools();
  const faint = onAction ? 'onAction' : 'muted';
  if (!message.file || !message.fileId) return <Label color={faint}>{FILE_DELETED}</Label>;

  const file = { ...message.file, id: message.fileId };
  const pictured = hasThumbnail(file);
  return (
    <Touchable
      onPress={() => openFile(file)}
      onLongPress={() => openActions(message)}
      style={[styles.file, pictured && styles.pictured]}
    >
      {pictured && <FileThumbnail file={file} style={styles.picture} />}
      <Row>
        {!pictured && <FileThumbnail file={file} />}
        <View style={styles.text}>
          <Label variant="strong" color={onAction ? 'onAction' : 'strong'} numberOfLines={pictured ? 1 : 2}>
            {file.name}
          </Label>
          <Label variant="meta" color={faint}>
            {formatSize(file.sizeBytes)}
          </Label>
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  file: { gap: space.xs, marginVertical: 2, borderRadius: radius.input },
  pictured: { width: PICTURE_WIDTH, maxWidth: '100%' },
  // A fixed height, so that the thread does not move when the picture loads.
  picture: { width: '100%', height: 165 },
  text: { flexShrink: 1 },
});
