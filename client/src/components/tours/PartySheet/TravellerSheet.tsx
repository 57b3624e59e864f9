import { travellerInput, type PartyMember } from '@crew/core/party/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useSubmit } from '@/lib/helpers/forms';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { setParty } from '@/lib/subjects/party';
import type { TourParty } from './tour-party';

interface Props extends TourParty {
  person: PartyMember;
  onClose: () => void;
}

export function TravellerSheet({ tourId, party, person, onClose }: Props): ReactElement {
  const { memberId, displayName, role } = person;
  const form = useForm({ resolver: zodResolver(travellerInput), defaultValues: { memberId, role } });
  const others = party.filter((each) => each.memberId !== memberId);

  const submit = useSubmit(form, async (traveller) => {
    if (others.length === party.length) throw new Error(`${displayName} is no longer in the party`);
    if (traveller.role !== role) await setParty(tourId, { people: [...others, traveller], basedOn: party });
    onClose();
  });
  const removal = useMutation({
    mutationFn: () => setParty(tourId, { people: others, basedOn: party }),
    onSuccess: onClose,
    onError: showFailure,
  });

  async function remove(): Promise<void> {
    const title = `Take ${displayName} out of the party?`;
    const message = 'They come off every coming day. Past days, messages and hours stay.';
    if (await askToConfirm({ title, message, confirmLabel: 'Take out', danger: true })) removal.mutate();
  }

  return (
    <FormSheet
      title={displayName}
      control={form.control}
      aside={<Button label="Take out" variant="danger" loading={removal.isPending} onPress={remove} />}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="role"
        label="Role"
        hint="For coming days, except those where you gave them another."
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
