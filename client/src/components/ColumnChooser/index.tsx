import { choicesWith, columnLetter } from '@crew/core/tables/choices';
import type { Column, ColumnChoice } from '@crew/core/tables/schemas';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { Touchable } from '@/components/Touchable';
import { radius, space, target } from '@/constants/layout';
import { useColors } from '@/constants/theme';

const NOT_READ = { value: null, label: 'Not read' };

export interface FieldOption {
  value: string;
  label: string;
  /** Several columns can have it, as with notes. */
  repeats?: boolean;
}

interface Props {
  columns: readonly Column[];
  fields: readonly FieldOption[];
  /** Gets a choice for every column, so that the others stay as they are shown. */
  onChange: (choices: ColumnChoice[]) => void;
}

const nameOf = ({ heading, position }: Column): string => heading || `Column ${columnLetter(position)}`;

/** A table's columns, each with what it is read as. Tapping one offers the other fields beneath. */
export function ColumnChooser({ columns, fields, onChange }: Props): ReactElement {
  const colors = useColors();
  const [openPosition, setOpenPosition] = useState<number>();
  const open = columns.find(({ position }) => position === openPosition);
  const optionOf = (field: string | null): FieldOption | undefined =>
    fields.find(({ value }) => value === field);

  function choose({ position }: Column, field: string | null): void {
    setOpenPosition(undefined);
    onChange(choicesWith(columns, { position, field }, optionOf(field)?.repeats ?? false));
  }

  return (
    <View role="group" aria-label="Columns" style={styles.chooser}>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {columns.map((column) => {
          const option = optionOf(column.field);
          const isGuess = column.basis === 'contents';
          const readAs = `${(option ?? NOT_READ).label}${isGuess ? ' (a guess)' : ''}`;
          const ink = isGuess ? 'warning' : option ? 'actionText' : 'muted';
          const paint = {
            backgroundColor: isGuess ? colors.warningTint : colors.surface,
            borderColor: column === open ? colors.action : colors.inputBorder,
          };
          return (
            <Touchable
              key={column.position}
              aria-expanded={column === open}
              onPress={() => setOpenPosition(column === open ? undefined : column.position)}
              style={[styles.column, paint]}
            >
              <Label variant="meta" color="strong" bold numberOfLines={1}>
                {nameOf(column)}
              </Label>
              <Label variant="small" color="muted" numberOfLines={1}>
                {column.examples.join(', ') || 'Empty'}
              </Label>
              <View style={styles.readAs}>
                <Label variant="meta" color={ink} bold>
                  {readAs}
                </Label>
                <Icon name={column === open ? 'chevron-up' : 'chevron-down'} size={16} color={ink} />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
      {open && (
        <>
          <Label variant="caps">Read “{nameOf(open)}” as</Label>
          <ChipRow<string | null>
            label={`Read ${nameOf(open)} as`}
            options={[...fields, NOT_READ]}
            value={open.field}
            onChange={(field) => choose(open, field)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: space.sm },
  columns: { gap: space.sm },
  column: {
    minWidth: 104,
    maxWidth: 150,
    minHeight: target.normal,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  readAs: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
});
