import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Sheet } from '@/components/Sheet';
import { radius, space } from '@/constants/layout';
import { useColors } from '@/constants/theme';
import type { Dispute, Side } from './disputes';

/** Longer than this, two texts are easier to read one above the other. */
const SIDE_BY_SIDE_CHARACTERS = 40;

export interface Conflict {
  title: string;
  disputes: Omit<Dispute<object>, 'fields'>[];
}

interface Props extends Conflict {
  /** Called once each dispute has its side. */
  onChoose: (sides: Side[]) => void;
  onClose: () => void;
}

/** Two people changed the same thing. Any choice keeps both people's changes to the other fields. */
export function ConflictSheet({ title, disputes, onChoose, onClose }: Props): ReactElement {
  const colors = useColors();
  const [chosen, setChosen] = useState<(Side | undefined)[]>([]);

  function choice(index: number, side: Side): ReactElement {
    function choose(): void {
      const sides = disputes.map((_, at) => (at === index ? side : chosen[at]));
      if (sides.every((each) => each !== undefined)) onChoose(sides);
      else setChosen(sides);
    }
    const taken = chosen[index] === side;
    const label = `${taken ? 'Keeping' : 'Keep'} ${side}`;
    return (
      <Button
        label={label}
        accessibilityLabel={disputes.length > 1 ? `${label}: ${disputes[index]?.name}` : undefined}
        variant={taken ? 'primary' : 'secondary'}
        onPress={choose}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Label>
        {disputes.length > 1 ? 'Choose what to keep for each.' : 'Choose what to keep.'} Your other changes
        are saved either way.
      </Label>
      {disputes.map((dispute, index) => {
        const long = Math.max(dispute.theirs.length, dispute.mine.length) > SIDE_BY_SIDE_CHARACTERS;
        return (
          <View key={dispute.name} style={styles.stack}>
            <View style={[styles.stack, !long && styles.across]}>
              {(['theirs', 'mine'] as const).map((side) => (
                <View
                  key={side}
                  role="group"
                  aria-label={side}
                  style={[styles.side, !long && styles.half, { backgroundColor: colors.inset }]}
                >
                  <View style={styles.value}>
                    <Label variant="caps">{`${side === 'mine' ? 'My' : 'Their'} ${dispute.name}`}</Label>
                    <Label variant={long ? 'body' : 'card'} selectable>
                      {dispute[side]}
                    </Label>
                  </View>
                  {choice(index, side)}
                </View>
              ))}
            </View>
            {dispute.both && (
              <>
                {choice(index, 'both')}
                <Label variant="meta">Keeping both puts your new lines under their text.</Label>
              </>
            )}
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  across: { flexDirection: 'row' },
  side: { gap: space.gutter, padding: space.gutter, borderRadius: radius.button },
  half: { flex: 1 },
  value: { flexGrow: 1 },
});
