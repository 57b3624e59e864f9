import { changedFields, FIELD_NAMES, pickFields } from '@crew/core/schedule/items';
import type { ItemField, ItemFields, ScheduleItem } from '@crew/core/schedule/schemas';
import type { ShowDay } from '@crew/core/time/clock';
import { formatExactTime } from '@crew/core/time/exact-time';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import { useHourCycle } from '@/lib/preferences';

export interface Conflict {
  /** What my edit was based on. */
  original: ScheduleItem;
  edit: Partial<ItemFields>;
  theirs: ScheduleItem;
}

interface Props {
  day: ShowDay;
  conflict: Conflict;
  onChoose: (edit: Partial<ItemFields>, version: number) => Promise<void>;
  onClose: () => void;
}

/** Two people changed the same thing. Either choice keeps my changes to the other fields. */
export function ConflictSheet({ day, conflict, onChoose, onClose }: Props): ReactElement {
  const { original, edit, theirs } = conflict;
  const colors = useColors();
  const cycle = useHourCycle();
  const choice = useMutation({
    mutationFn: (chosen: Partial<ItemFields>) => onChoose(chosen, theirs.version),
  });

  const differing = changedFields(theirs, edit);
  const bothChanged = differing.filter((field) => original[field] !== theirs[field]);
  // They may have changed a field and changed it back, which is still theirs to keep.
  const contested = bothChanged.length > 0 ? bothChanged : differing;
  // My end was typed to go with my start.
  const givenUp = contested.includes('startsAt') ? [...contested, 'endsAt'] : contested;
  const rest = pickFields(
    edit,
    differing.filter((field) => !givenUp.includes(field)),
  );

  function wording(field: ItemField, value: ItemFields[ItemField] | undefined): string {
    if (typeof value === 'boolean') return value ? 'On' : 'Off';
    if (!value) return 'None';
    return field === 'startsAt' || field === 'endsAt' ? formatExactTime(value, day, cycle) : value;
  }

  const sides = [
    { name: 'theirs', values: theirs, chosen: rest },
    { name: 'mine', values: edit, chosen: edit },
  ];
  return (
    <Sheet title={`Someone else changed ${theirs.label}`} onClose={onClose}>
      <Label>They saved while you were editing. Which should the crew get?</Label>
      <View style={styles.sides}>
        {sides.map(({ name, values, chosen }) => (
          <View
            key={name}
            role="group"
            aria-label={name}
            style={[styles.side, { backgroundColor: colors.inset }]}
          >
            <View style={styles.values}>
              {contested.map((field) => (
                <View key={field}>
                  <Label variant="caps">{`${name === 'mine' ? 'My' : 'Their'} ${FIELD_NAMES[field]}`}</Label>
                  <Label variant="card">{wording(field, values[field])}</Label>
                </View>
              ))}
            </View>
            <Button
              label={`Keep ${name}`}
              variant="secondary"
              disabled={choice.isPending}
              onPress={() => choice.mutate(chosen)}
            />
          </View>
        ))}
      </View>
      {choice.error && <Banner tone="danger" message={choice.error.message} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.md },
  side: { flex: 1, gap: space.gutter, padding: space.gutter, borderRadius: radius.button },
  values: { flexGrow: 1, gap: space.sm },
});
