import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';

interface Props<Choice> {
  choices: readonly Choice[];
  onChoose: (choice: Choice) => void;
}

/** The answers to "AM or PM?", or to a time that a clock change skips or repeats. */
export function TimeChoices<Choice extends { label: string }>({
  choices,
  onChoose,
}: Props<Choice>): ReactElement {
  return (
    <Row wrap style={styles.choices}>
      {choices.map((choice) => (
        <Button
          key={choice.label}
          variant="secondary"
          label={choice.label}
          onPress={() => onChoose(choice)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choices: { flexShrink: 1 } });
