import type { DraftAction } from '@crew/core/plots/draft';
import { LISTS, type Line, type ListKind } from '@crew/core/plots/lists';
import { lineInputs } from '@crew/core/plots/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { SwitchField } from '@/components/SwitchField';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';

interface Props {
  list: ListKind;
  line: Line;
  /** Left out for a new line. */
  index?: number;
  dispatch: (action: DraftAction) => void;
  onClose: () => void;
}

export function LineSheet({ list, line, index, dispatch, onClose }: Props): ReactElement {
  const { lineName, columns } = LISTS[list];
  const schema = lineInputs[list];
  const form = useForm<Line>({
    resolver: zodResolver(schema) as Resolver<Line>,
    defaultValues: schema.parse(line),
  });
  function finish(action: DraftAction): void {
    dispatch(action);
    onClose();
  }
  const submit = useSubmit(form, (values) => finish({ type: 'line', list, index, line: values }));
  return (
    <FormSheet
      title={`${index === undefined ? 'New' : 'Edit'} ${lineName}`}
      control={form.control}
      submitLabel="Done"
      aside={
        index !== undefined && (
          <Button
            label="Delete"
            variant="danger"
            onPress={() => finish({ type: 'remove-line', list, index })}
          />
        )
      }
      onSubmit={submit}
      onClose={onClose}
    >
      {columns.map(({ name, title }, position) =>
        name === 'phantom' ? (
          <SwitchField key={name} control={form.control} name={name} label={title} />
        ) : (
          <TextField
            key={name}
            control={form.control}
            name={name}
            label={title}
            autoFocus={index === undefined && position === 1}
            onSubmitEditing={submit}
          />
        ),
      )}
    </FormSheet>
  );
}
