import { ANSWER_LIMIT, answersInput } from '@crew/core/talkback/checks';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/FormSheet';
import { Label } from '@/components/Label';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';

interface Props {
  answers: string[] | undefined;
  onChange: (answers: string[] | undefined) => void;
  onClose: () => void;
}

export function AnswersSheet({ answers = [], onChange, onClose }: Props): ReactElement {
  const [first = '', second = '', third = ''] = answers;
  const form = useForm({ defaultValues: { first, second, third } });

  const submit = useSubmit(form, (typed) => {
    const filled = Object.values(typed).filter((answer) => answer.trim() !== '');
    const { data, error } = answersInput.optional().safeParse(filled.length > 0 ? filled : undefined);
    if (error) throw new Error(error.issues[0]?.message);
    onChange(data);
    onClose();
  });

  const field = { control: form.control, maxLength: ANSWER_LIMIT, onSubmitEditing: submit };
  return (
    <FormSheet title="Answers" control={form.control} submitLabel="Done" onSubmit={submit} onClose={onClose}>
      <Label>The crew answer with one tap, and can change it. With no answers they just confirm.</Label>
      <TextField
        {...field}
        name="first"
        label="First answer"
        hint="The one that is counted, as in 12/14 ready"
        placeholder="Ready"
      />
      <TextField {...field} name="second" label="Second answer" placeholder="Not ready" />
      <TextField {...field} name="third" label="Third answer" />
    </FormSheet>
  );
}
