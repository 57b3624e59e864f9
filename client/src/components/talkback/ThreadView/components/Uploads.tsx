import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { UploadRow } from '@/components/files/UploadRow';
import { space } from '@/constants/layout';
import { useUploads } from '@/lib/subjects/uploads';
import { useThreadTools } from '../context';

/** The files on their way to this thread. Each becomes a message once it is on the server. */
export function Uploads(): ReactElement | null {
  const uploads = useUploads(useThreadTools().description);
  if (uploads.length === 0) return null;
  return (
    <ScrollView style={styles.tray} contentContainerStyle={styles.rows}>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, maxHeight: '30%' },
  rows: { gap: space.sm },
});
