import { zoneLabel } from '@crew/core/time/zones';
import { factsGivenUp } from '@crew/core/venues/merge';
import type { Venue } from '@crew/core/venues/schemas';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { loadMore } from '@/components/PagedList/NextPage';
import { PickSheet } from '@/components/PickSheet';
import { Row } from '@/components/Row';
import { useSettling } from '@/components/schedule/SettleSheet/use-settling';
import { askToConfirm, askToDelete, showFailure, showToast } from '@/lib/helpers/overlays';
import { deleteVenue, mergeVenue } from '@/lib/subjects/venue-upkeep';
import { useVenueSearch } from '@/lib/subjects/venues';
import { itemsOf } from '@/lib/sync/api';

function describeMerge(venue: Venue, kept: Venue): string {
  const givenUp = factsGivenUp(kept, venue);
  return [
    `Its days, notes and details move to ${kept.name}, ${kept.city}. This cannot be undone.`,
    venue.timezone !== kept.timezone &&
      `Its coming shows change to ${zoneLabel(kept.timezone)} and keep their clock times.`,
    givenUp.length > 0 && `Not kept, since the other has its own: ${givenUp.join(' and ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function VenueMenu({ venue }: { venue: Venue }): ReactElement {
  const navigation = useNavigation();
  const [merging, setMerging] = useState(false);
  const { withSettling, settleSheet } = useSettling();

  async function mergeInto(kept: Venue): Promise<void> {
    const title = `Merge ${venue.name} into ${kept.name}?`;
    if (!(await askToConfirm({ title, message: describeMerge(venue, kept), confirmLabel: 'Merge' }))) return;
    await withSettling((settled) => mergeVenue(venue.id, { intoId: kept.id, settled }));
    navigation.dispatch(StackActions.replace('Venue', { venueId: kept.id }));
    showToast(`Merged into ${kept.name}`);
  }

  async function remove(): Promise<void> {
    if (!(await askToDelete(venue.name, 'Only a venue with no days and no notes can be deleted.'))) return;
    await deleteVenue(venue.id);
    navigation.goBack();
  }

  return (
    <Row>
      <IconButton
        icon="edit-2"
        label="Edit venue"
        onPress={() => navigation.navigate('EditVenue', { venueId: venue.id })}
      />
      <MenuButton
        label="Venue menu"
        title={venue.name}
        actions={[
          { label: 'Merge into another venue', icon: 'git-merge', onPress: () => setMerging(true) },
          {
            label: 'Delete venue',
            icon: 'trash-2',
            danger: true,
            onPress: () => void remove().catch(showFailure),
          },
        ]}
      />
      {merging && (
        <KeptVenueSheet
          venue={venue}
          onPick={(kept) => void mergeInto(kept).catch(showFailure)}
          onClose={() => setMerging(false)}
        />
      )}
      {settleSheet}
    </Row>
  );
}

interface SheetProps {
  venue: Venue;
  onPick: (kept: Venue) => void;
  onClose: () => void;
}

function KeptVenueSheet({ venue, onPick, onClose }: SheetProps): ReactElement {
  const [typed, setTyped] = useState('');
  const search = useVenueSearch(typed);
  const others = itemsOf(search.data).filter(({ id }) => id !== venue.id);
  return (
    <PickSheet
      title={`Merge ${venue.name} into`}
      options={others.map(({ id, name, city }) => ({ value: id, label: name, detail: city }))}
      source={search}
      onSearch={setTyped}
      onEndReached={() => loadMore(search)}
      onPick={(keptId) => others.filter(({ id }) => id === keptId).forEach(onPick)}
      onClose={onClose}
    />
  );
}
