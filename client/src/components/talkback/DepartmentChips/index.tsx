import { fold } from '@crew/core/fold';
import { groupedBy } from '@crew/core/grouped-by';
import type { Person } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';

interface Props {
  /** Everyone but me. */
  people: Person[];
  disabled: boolean;
  onPick: (department: string, memberIds: string[]) => void;
}

/** One tap for a group with each department among these people. */
export function DepartmentChips({ people, disabled, onPick }: Props): ReactElement | null {
  const departments = [...groupedBy(people, ({ department }) => fold(department ?? ''))]
    .filter(([key]) => key !== '')
    .sort(([first], [second]) => first.localeCompare(second));
  if (departments.length === 0) return null;
  return (
    <View style={styles.block}>
      <Label variant="caps">Write to a department</Label>
      <Row wrap>
        {departments.map(([key, inIt]) => {
          const name = inIt[0]?.department ?? key;
          const memberIds = inIt.map(({ memberId }) => memberId);
          return (
            <Chip
              key={key}
              icon="users"
              label={`${name} (${inIt.length})`}
              disabled={disabled}
              onPress={() => onPick(name, memberIds)}
            />
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm, paddingBottom: space.md } });
