import type { Show } from '@crew/core/shows/schemas';
import { venueNoteInput } from '@crew/core/venues/schemas';
import type { MenuAction } from '@/components/ActionMenu';
import { showFailure, showToast } from '@/lib/helpers/overlays';
import { showQuery } from '@/lib/subjects/shows';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { queueVenueNote } from '@/lib/subjects/venue-notes';
import { queryClient } from '@/lib/sync/queries';

/** Offered for written words that were delivered, in the thread of a day that has a venue. */
export function saveAsVenueNote(
  { kind, body, queued }: ListedMessage,
  showId: string | undefined,
): MenuAction | false {
  const show = showId ? queryClient.getQueryData<Show>(showQuery(showId).queryKey) : undefined;
  if (!show?.venueId || queued || body === '' || kind === 'quick' || kind === 'system') return false;
  const { id, venueId, venueName } = show;

  async function save(): Promise<void> {
    const { data, error } = venueNoteInput.safeParse({ showId: id, body });
    if (error) throw new Error(error.issues[0]?.message);
    await queueVenueNote(venueId, data);
    showToast(`Added to the notes on ${venueName}`);
  }
  return { label: 'Save as venue note', icon: 'edit-3', onPress: () => void save().catch(showFailure) };
}
