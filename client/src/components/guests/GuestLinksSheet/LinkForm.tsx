import { SECTIONS } from '@crew/core/details/day-sheet';
import { guestChoices, type GuestChoices, type GuestLink } from '@crew/core/guests/schemas';
import { isUpcoming } from '@crew/core/shows/over';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Linking } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useHourCycle } from '@/lib/device/preferences';
import { useSubmit } from '@/lib/helpers/forms';
import { useNow } from '@/lib/helpers/now';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import {
  changeGuestLink,
  createGuestLink,
  previewGuestLink,
  type LinkScope,
} from '@/lib/subjects/guest-links';
import { tourShowsQuery } from '@/lib/subjects/shows';
import { DayChoices } from './DayChoices';
import { Ticks } from './Ticks';
import { GUEST_SECTION_NAMES } from './wording';

interface Props {
  scope: LinkScope;
  /** Left out for a new one. */
  link?: GuestLink;
  onSaved: (id: string) => void;
  onClose: () => void;
}

/** The day whose stages, files and plots are offered. For a tour it is the next show. */
function useOfferedDay({ of, id }: LinkScope): string | undefined {
  const now = useNow();
  const { data: days = [] } = useQuery({ ...tourShowsQuery(id), enabled: of === 'tours' });
  if (of === 'shows') return id;
  return (days.find((day) => day.kind === 'show' && isUpcoming(day, now)) ?? days.at(-1))?.id;
}

function showPreview({ url }: GuestLink): void {
  const open = (): void => void Linking.openURL(url).catch(showFailure);
  open();
  // A browser blocks the tab, and does not say so, if the answer was slow.
  showToast('The preview is ready', { label: 'Open', onPress: open });
}

export function LinkForm({ scope, link, onSaved, onClose }: Props): ReactElement {
  const clock = useHourCycle();
  const dayId = useOfferedDay(scope);
  const usual = guestChoices.parse(link ?? { clock });
  const form = useForm({
    resolver: zodResolver(guestChoices),
    defaultValues: { ...usual, name: usual.name ?? '' },
  });
  const [sections = [], stage = null, phones = false, fileIds = [], plotIds = []] = useWatch({
    control: form.control,
    name: ['sections', 'stage', 'phones', 'fileIds', 'plotIds'],
  });
  const { errors } = form.formState;
  const tooMany = errors.fileIds?.message ?? errors.plotIds?.message;

  const change = (changed: Partial<GuestChoices>): void =>
    form.reset({ ...form.getValues(), ...changed }, { keepDefaultValues: true });

  const submit = useSubmit(form, async (choices, repeatable) => {
    const saved = await (link ? changeGuestLink(link, choices) : createGuestLink(scope, repeatable(choices)));
    onSaved(saved.id);
    onClose();
  });

  const previewing = useMutation({
    mutationFn: (choices: GuestChoices) => previewGuestLink(scope, choices),
    onSuccess: showPreview,
    onError: showFailure,
  });

  return (
    <FormSheet
      title={link ? 'Edit guest link' : 'New guest link'}
      control={form.control}
      submitLabel={link ? 'Save' : 'Make link'}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Who it is for"
        placeholder="Promoter"
        hint="Optional. Guests do not see it."
      />
      <Ticks
        label="Sections"
        options={SECTIONS.map((value) => ({ value, label: GUEST_SECTION_NAMES[value] }))}
        values={sections}
        onChange={(ticked) => change({ sections: SECTIONS.filter((section) => ticked.includes(section)) })}
      />
      <CheckRow
        label="Phone numbers"
        hint="The crew's numbers beside their calls, the venue's contacts, and numbers in notes and details."
        value={phones}
        onChange={(on) => change({ phones: on })}
      />
      {dayId && (
        <DayChoices
          dayId={dayId}
          wholeTour={scope.of === 'tours'}
          choices={{ sections, stage, fileIds, plotIds }}
          onChange={change}
        />
      )}
      {tooMany && <Banner message={tooMany} />}
      <Button
        label="Preview as a guest"
        icon="eye"
        variant="secondary"
        loading={previewing.isPending}
        onPress={() => form.handleSubmit((choices) => previewing.mutate(choices))()}
      />
    </FormSheet>
  );
}
