import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';

interface Props {
  answers: string[];
  /** What I have answered so far. */
  given?: string;
  /** Follows each answer for screen readers, where the question is not beside it. */
  question?: string;
  disabled?: boolean;
  onAnswer: (answer: string) => void;
}

/** Only an answer that I gave is filled, so that none looks chosen before it is. */
export function AnswerButtons({ answers, given, question, disabled, onAnswer }: Props): ReactElement {
  return (
    <Row wrap role="group" aria-label="Answers" style={styles.row}>
      {answers.map((answer) => (
        <Button
          key={answer}
          large
          grow
          label={answer}
          accessibilityLabel={question && `${answer}: ${question}`}
          icon={answer === given ? 'check' : undefined}
          variant={answer === given ? 'primary' : 'secondary'}
          disabled={disabled}
          onPress={() => answer !== given && onAnswer(answer)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6 } });
