import type { DraftAction } from '@crew/core/plots/draft';
import { CONTACT_LIMIT, PLOT_ITEM_LIMIT, type PlotContent, type PlotItem } from '@crew/core/plots/schemas';
import { formatStageSize, measuredStage, realSizeOf } from '@crew/core/plots/stage';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Input } from '@/components/Input';
import { space } from '@/constants/layout';
import { Inspector } from './Inspector';
import { Palette } from './Palette';
import { StageSheet } from './StageSheet';

interface Props {
  content: PlotContent;
  /** The selected shape. */
  item: PlotItem | undefined;
  dispatch: (action: DraftAction) => void;
}

export function EditingPanel({ content, item, dispatch }: Props): ReactElement {
  const { stage, contact } = content;
  const [measuring, setMeasuring] = useState(false);
  const full = content.items.length >= PLOT_ITEM_LIMIT;
  return (
    <>
      <Palette full={full} dispatch={dispatch} />
      <Inspector
        item={item}
        realSize={item ? realSizeOf(item, content) : null}
        resizable={item !== measuredStage(content)}
        full={full}
        dispatch={dispatch}
      />
      <Card style={styles.card}>
        <Button
          label={stage ? `Stage: ${formatStageSize(stage)}` : 'Set the stage’s size'}
          icon="maximize"
          variant="secondary"
          onPress={() => setMeasuring(true)}
        />
        <Field label="Contact" hint="The PDF tells the venue to ask this person.">
          <Input
            aria-label="Contact"
            placeholder="Name, phone and email"
            value={contact}
            maxLength={CONTACT_LIMIT}
            onChangeText={(typed) => dispatch({ type: 'contact', contact: typed })}
          />
        </Field>
      </Card>
      {measuring && (
        <StageSheet
          size={stage}
          onSubmit={(size) => dispatch({ type: 'stage', size })}
          onClose={() => setMeasuring(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.gutter } });
