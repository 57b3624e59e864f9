import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';

interface Props {
  question: string;
  label: string;
  screen: 'SignIn' | 'SignUp';
}

export function AuthLink({ question, label, screen }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row wrap justify="center">
      <Label color="strong">{question}</Label>
      <Button
        label={label}
        variant="secondary"
        onPress={() => navigation.navigate(screen, undefined, { pop: true })}
      />
    </Row>
  );
}
