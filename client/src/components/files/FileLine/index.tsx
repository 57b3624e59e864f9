import { formatSize } from '@crew/core/files/size';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileThumbnail } from '@/components/files/FileThumbnail';
import { Label } from '@/components/Label';
import { space } from '@/constants/layout';

interface Props {
  file: ComponentProps<typeof FileThumbnail>['file'] & { name: string };
  /** Under the name. The size, unless given. */
  detail?: string;
  /** At the end of the line: a badge or a button. */
  children?: ReactNode;
}

export function FileLine({ file, detail = formatSize(file.sizeBytes), children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <FileThumbnail file={file} />
      <View style={styles.text}>
        {/* Never cut short: the end of a name holds its version and type. */}
        <Label variant="strong">{file.name}</Label>
        <Label variant="meta" numberOfLines={2}>
          {detail}
        </Label>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  text: { flex: 1, gap: 2 },
});
