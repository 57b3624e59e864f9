import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { FormButtons } from '@/components/FormButtons';
import { Sheet } from '@/components/Sheet';

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  control: Control<Values, unknown, Parsed>;
  submitLabel?: string;
  /** From `useSubmit`. */
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that holds one form, and asks before closing on unsaved changes. */
export function FormSheet<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { title, onClose, children, ...buttons } = props;
  const { isDirty } = useFormState({ control: props.control });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={isDirty}
      footer={<FormButtons {...buttons} onCancel={onClose} />}
    >
      {children}
    </Sheet>
  );
}
