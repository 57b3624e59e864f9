import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { Label } from '@/components/Label';
import { Row } from '@/components/Row';
import type { Editing } from './ListReview';

interface Props<Values extends FieldValues, Parsed> {
  editing: Omit<Editing<unknown>, 'onSave'>;
  control: Control<Values, unknown, Parsed>;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** The form that corrects one line of a list, under that line as it was written. */
export function LineSheet<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { editing, children, ...form } = props;
  return (
    <FormSheet {...form} title={`Line ${editing.line}`} submitLabel="Done" onClose={editing.onClose}>
      <Label variant="meta" selectable>
        {editing.text}
      </Label>
      {children}
      {editing.onLeaveOut && (
        <Row>
          <Button label="Leave out" icon="minus-circle" variant="secondary" onPress={editing.onLeaveOut} />
        </Row>
      )}
    </FormSheet>
  );
}
