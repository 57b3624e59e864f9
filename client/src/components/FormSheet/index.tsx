import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import type { BadgeProps } from '@/components/Badge';
import { FormButtons } from '@/components/FormButtons';
import { Sheet } from '@/components/Sheet';

interface Props<Values extends FieldValues, Parsed> {
  title: string;
  badge?: BadgeProps;
  control: Control<Values, unknown, Parsed>;
  /** For a form whose unsaved changes are not those that react-hook-form sees. */
  dirty?: boolean;
  /** Another button, such as Delete, placed before Cancel. */
  aside?: ReactNode;
  submitLabel?: string;
  /** From `useSubmit`. */
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that holds one form, and asks before closing on unsaved changes. */
export function FormSheet<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { title, badge, dirty, aside, onClose, children, ...buttons } = props;
  const { isDirty } = useFormState({ control: props.control });
  return (
    <Sheet
      title={title}
      badge={badge}
      onClose={onClose}
      dirty={dirty ?? isDirty}
      footer={(dismiss) => (
        <FormButtons {...buttons} onCancel={dismiss}>
          {aside}
        </FormButtons>
      )}
    >
      {children}
    </Sheet>
  );
}
