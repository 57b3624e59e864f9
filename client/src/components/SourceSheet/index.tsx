import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Input } from '@/components/Input';
import { Sheet } from '@/components/Sheet';
import { pickDocuments } from '@/lib/device/pickers';
import { useTypedText } from '@/lib/helpers/leave-guard/interrupted';
import { showFailure } from '@/lib/helpers/overlays';
import type { TableSource } from '@/lib/subjects/schedule-files/upload';
import { useOnline } from '@/lib/sync/connection';

export interface SourceField {
  label: string;
  hint: string;
  example: string;
}

interface Props {
  title: string;
  field: SourceField;
  /** The caller keeps it, so that it is still there on coming back from the preview. */
  text: string;
  onChange: (text: string) => void;
  reading: { isPending: boolean; error: Error | null };
  onRead: (source: TableSource) => void;
  onClose: () => void;
}

/** The first step of every import: lines that are pasted or typed, or a file. */
export function SourceSheet(props: Props): ReactElement {
  const { title, field, text, onChange, reading, onRead, onClose } = props;
  const online = useOnline();
  const chooseFile = (): Promise<void> =>
    pickDocuments({ multiple: false }).then(([file]) => file && onRead({ file }), showFailure);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={text.trim() !== ''}
      footer={
        <>
          <Button
            label="Choose a file"
            icon="upload"
            variant="secondary"
            disabled={reading.isPending || !online}
            onPress={chooseFile}
          />
          <Button
            label="Preview"
            loading={reading.isPending}
            disabled={!text.trim() || !online}
            onPress={() => onRead({ text })}
          />
        </>
      }
    >
      <PasteBox {...field} text={text} onChange={onChange} />
      {!online && <Banner tone="info" message="Reading it needs a connection" />}
      {reading.error && <Banner tone="danger" message={reading.error.message} />}
    </Sheet>
  );
}

function PasteBox(props: SourceField & Pick<Props, 'text' | 'onChange'>): ReactElement {
  const { label, hint, example, text, onChange } = props;
  useTypedText(label, text);
  return (
    <Field label={label} hint={hint}>
      <Input
        aria-label={label}
        multiline
        autoFocus
        value={text}
        onChangeText={onChange}
        placeholder={example}
        autoCorrect={false}
        style={styles.box}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ box: { height: 190 } });
