import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useOnline } from '@/lib/sync/connection';
import { CellEditor, type EditorProps } from './CellEditor';
import type { TextCell } from './text-cells';

interface Props extends EditorProps {
  cell: TextCell;
  onSave: (text: string) => void;
  /** Opens the form that has the rest. */
  onMore: () => void;
}

/** A city or a hotel's name, typed over its cell. */
export function TextCellEditor({ cell, onSave, onMore, ...editor }: Props): ReactElement {
  const [text, setText] = useState(editor.typed ?? cell.text);
  const box = useRef<TextInput>(null);
  const online = useOnline();
  const name = text.trim();
  const isChanged = name !== cell.text;
  const problem = online ? !name && cell.mustStay : 'It can be changed once you are back online';
  return (
    <CellEditor
      {...editor}
      box={box}
      label={cell.label}
      text={text}
      onChange={setText}
      isChanged={isChanged}
      onSave={problem ? undefined : () => onSave(name)}
      reading={problem || name || `No ${cell.label.toLowerCase()}`}
      about={cell.about}
      button={
        !isChanged && <IconButton icon="maximize-2" label="Open" variant="secondary" onPress={onMore} />
      }
    />
  );
}
