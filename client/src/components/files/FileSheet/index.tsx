import { previewKindOf } from '@crew/core/files/preview';
import { formatSize } from '@crew/core/files/size';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { radius } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { showFailure } from '@/lib/helpers/overlays';
import type { FileSummary } from '@/lib/subjects/files';
import { useHasCopy } from '@/lib/subjects/files/copies';
import { handOver } from '@/lib/subjects/files/hand-over';
import { ImagePreview } from './ImagePreview';
import { PdfPreview } from './PdfPreview';
import { TextPreview } from './TextPreview';

const PREVIEWS = { image: ImagePreview, pdf: PdfPreview, text: TextPreview };

interface Props {
  file: FileSummary;
  onClose: () => void;
  /** Follows the size, such as who uploaded it. */
  detail?: string;
  /** Buttons before the one that downloads or shares. */
  children?: ReactNode;
}

/** A file's preview, where its type has one, and the way to its original. Mount it only while open. */
export function FileSheet({ file, onClose, detail, children }: Props): ReactElement {
  const colors = useColors();
  const kept = useHasCopy(file);
  const handing = useMutation({ mutationFn: () => handOver.run(file), onError: showFailure });
  const kind = previewKindOf(file.mimeType);
  const Preview = kind && PREVIEWS[kind];

  const footer = (
    <>
      {children}
      <Button
        label={handOver.label}
        icon={handOver.icon}
        loading={handing.isPending}
        onPress={() => handing.mutate()}
      />
    </>
  );
  return (
    <Sheet title={file.name} onClose={onClose} footer={footer} fill={Boolean(kind)} wide={Boolean(kind)}>
      <Label variant="meta">
        {[formatSize(file.sizeBytes), detail, kept && 'On this device'].filter(Boolean).join(' · ')}
      </Label>
      <View style={[styles.panel, kind && styles.fill, { backgroundColor: colors.inset }]}>
        {Preview ? (
          <Preview file={file} />
        ) : (
          <EmptyState
            icon="file"
            title="No preview for this type"
            hint="The original is kept byte for byte, ready to open in its own app."
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.button, overflow: 'hidden', justifyContent: 'center' },
  fill: { flex: 1 },
});
