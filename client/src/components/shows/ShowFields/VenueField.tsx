import type { Venue } from '@crew/core/venues/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/Field';
import { loadMore } from '@/components/PagedList/NextPage';
import { PickField } from '@/components/PickField';
import { NewVenueSheet } from '@/components/venues/NewVenueSheet';
import { useVenueSearch, venuesQuery } from '@/lib/subjects/venues';
import { itemsOf } from '@/lib/sync/api';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  /** The name of the venue that the form starts with. */
  initialName?: string;
  /** Offers "No venue". */
  optional?: boolean;
  onChosen?: (venue: Venue) => void;
}

/** Holds a venue's id: one found by searching, or made on the spot. */
export function VenueField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>): ReactElement {
  const { initialName, optional, onChosen, ...fieldProps } = props;
  const { field } = useController({ control: props.control, name: props.name });
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<Venue>();
  const [newName, setNewName] = useState<string | null>(null);
  const search = useVenueSearch(typed);
  const venues = itemsOf(search.data);
  const isFirst = useInfiniteQuery(venuesQuery()).data?.pages[0]?.items.length === 0;

  function choose(venue: Venue | undefined): void {
    setTyped('');
    if (!venue) return;
    field.onChange(venue.id);
    setChosen(venue);
    onChosen?.(venue);
  }

  return (
    <>
      <PickField
        {...fieldProps}
        placeholder="Choose or add a venue"
        options={[
          ...(optional && !typed ? [{ value: null, label: 'No venue' }] : []),
          ...venues.map(({ id, name, city }) => ({ value: id, label: name, detail: city })),
        ]}
        source={search}
        chosenLabel={
          field.value ? (chosen && chosen.id === field.value ? chosen.name : initialName) : undefined
        }
        onSearch={setTyped}
        onEndReached={() => loadMore(search)}
        onPicked={(venueId) => choose(venues.find(({ id }) => id === venueId))}
        create={{ label: 'New venue', onPress: setNewName, only: isFirst }}
      />
      {newName !== null && (
        <NewVenueSheet name={newName} onCreated={choose} onClose={() => setNewName(null)} />
      )}
    </>
  );
}
