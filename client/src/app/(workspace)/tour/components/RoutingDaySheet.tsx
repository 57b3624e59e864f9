import { routingDayFields, type ReadDay } from '@crew/core/routings/schemas';
import { DAY_KIND_NAMES } from '@crew/core/shows/names';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/ChoiceField';
import { DateField } from '@/components/DateField';
import { LineSheet } from '@/components/ListImport/LineSheet';
import type { Editing } from '@/components/ListImport/ListReview';
import { TextField } from '@/components/TextField';
import { TimeZoneField } from '@/components/TimeZoneField';
import { useSubmit } from '@/lib/helpers/forms';

const KINDS = (['show', 'travel', 'off', 'work'] as const).map((value) => ({
  value,
  label: DAY_KIND_NAMES[value],
}));

export function RoutingDaySheet(editing: Editing<ReadDay>): ReactElement {
  const { entry, line, onSave } = editing;
  const form = useForm({
    resolver: zodResolver(routingDayFields),
    defaultValues: {
      date: entry?.date ?? '',
      kind: entry?.kind ?? 'show',
      venueName: entry?.venueName ?? '',
      city: entry?.city ?? '',
      timezone: entry?.zoneFollows ? null : (entry?.timezone ?? null),
      note: entry?.note ?? '',
    },
  });
  const { control } = form;
  const [kind, city] = useWatch({ control, name: ['kind', 'city'] });
  const submit = useSubmit(form, (day) =>
    onSave({
      line,
      date: day.date,
      kind: day.kind,
      venueName: (day.kind === 'show' && day.venueName) || null,
      city: day.city ?? null,
      timezone: day.timezone ?? null,
      zoneFollows: day.kind !== 'show' && !day.timezone,
      title: day.kind === entry?.kind ? entry.title : null,
      note: day.note ?? null,
      zoneChoices: day.city === entry?.city ? (entry?.zoneChoices ?? []) : [],
      guesses: [],
    }),
  );
  return (
    <LineSheet editing={editing} control={control} onSubmit={submit}>
      <DateField control={control} name="date" label="Date" />
      <ChoiceField control={control} name="kind" label="Kind of day" options={KINDS} />
      {kind === 'show' && (
        <TextField control={control} name="venueName" label="Venue name" autoCapitalize="words" />
      )}
      <TextField control={control} name="city" label="City" autoCapitalize="words" />
      <TimeZoneField
        control={control}
        name="timezone"
        label="Time zone"
        city={kind === 'travel' ? undefined : (city ?? '')}
        proposedFor={entry?.city}
        placeholder={kind === 'show' ? undefined : 'That of the days around it'}
        hint={kind === 'show' ? 'A saved venue keeps its own.' : undefined}
      />
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </LineSheet>
  );
}
