import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View, type TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/constants/theme';
import { hasMouse } from '@/lib/device/pointer';
import { useUnsavedChanges } from '@/lib/helpers/leave-guard';
import { ROW_HEIGHT } from './Cell';
import { editorProps, reveal } from '@/lib/helpers/grid-keys';

export interface OpenEditor {
  /** Closes it, unless it holds a change: then it takes the focus back, and answers false. */
  giveWay: () => boolean;
}

export interface EditorProps {
  /** The key that began the edit. */
  typed?: string;
  onClose: () => void;
  ref: Ref<OpenEditor>;
}

interface Props extends EditorProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
  isChanged: boolean;
  /** Left out while the text cannot be saved. */
  onSave?: () => void;
  /** How the text was read, or why it cannot be saved. */
  reading: string;
  about: string;
  /** Beside Save and Cancel. */
  button?: ReactNode;
  box: RefObject<TextInput | null>;
  children?: ReactNode;
}

/** A box over its cell, with a note below that says what saving would do. */
export function CellEditor(props: Props): ReactElement {
  const { label, text, typed, isChanged, reading, about, button, box, children, ref } = props;
  const { onChange, onSave, onClose } = props;
  const styles = useStyles();
  const note = useRef<View>(null);

  useUnsavedChanges(isChanged, { title: label });
  useEffect(() => reveal(note.current), [reading]);
  useImperativeHandle(ref, () => ({
    giveWay() {
      if (isChanged) box.current?.focus();
      else onClose();
      return !isChanged;
    },
  }));

  function save(): boolean {
    if (isChanged && !onSave) return false;
    if (isChanged) onSave?.();
    onClose();
    return true;
  }

  return (
    <>
      <Input
        ref={box}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={hasMouse() ? undefined : save}
        {...editorProps({ save, cancel: onClose })}
        autoFocus
        selectTextOnFocus={!typed}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, hasMouse() && styles.dense]}
      />
      <View ref={note} style={styles.note}>
        <Row>
          <View role="status" style={styles.said}>
            <Label variant="meta" color="strong" bold>
              {reading}
            </Label>
            <Label variant="small" numberOfLines={4}>
              {about}
              {hasMouse() && '. Enter saves, Escape cancels.'}
            </Label>
          </View>
          {button}
          {onSave && <IconButton icon="check" label="Save" variant="secondary" onPress={save} />}
          <IconButton icon="x" label="Cancel" variant="secondary" onPress={onClose} />
        </Row>
        {children}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    position: 'absolute',
    inset: 0,
    minHeight: ROW_HEIGHT,
    paddingLeft: 5,
    paddingRight: 0,
    paddingVertical: 0,
    borderRadius: 4,
  },
  dense: { fontSize: 13 },
  note: {
    position: 'absolute',
    top: ROW_HEIGHT + 2,
    left: -92,
    width: 440,
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.pressed}`,
  },
  said: { flex: 1 },
}));
