import { repeatableId } from '@crew/core/repeatable-id';
import { formatDayWithYear } from '@crew/core/time/dates';
import type { VenueNote } from '@crew/core/venues/schemas';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { space } from '@/constants/layout';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { useHasPass, useMe } from '@/lib/session';
import { myself } from '@/lib/subjects/schedule/queue';
import { venueNoteQueue } from '@/lib/subjects/venue-notes';
import { deleteVenueNote, venueNotesQuery } from '@/lib/subjects/venues';
import { itemsOf } from '@/lib/sync/api';
import { WaitingNote } from './WaitingNote';

const ROW_HEIGHT = 114;

interface Props {
  venueId: string;
  /** The show being looked at, whose own notes are marked. */
  showId?: string;
  emptyHint: string;
  /** Scrolls above the notes. */
  children?: ReactNode;
}

/** The notes that crew left about a venue, newest first. */
export function LastTimeHere({ venueId, showId, emptyHint, children }: Props): ReactElement {
  const query = useInfiniteQuery(venueNotesQuery(venueId));
  const title = useHasPass() ? 'Notes from this day' : 'Last time here';
  const queued = venueNoteQueue.useEntries((note) => note.venueId === venueId);
  // The saved note can arrive before the answer that ends its wait.
  const listed = new Set(itemsOf(query.data).map(({ id }) => id));
  const waiting = queued.filter(({ id }) => !listed.has(repeatableId(myself(), id))).reverse();
  return (
    <PagedList
      query={query}
      rowHeight={ROW_HEIGHT}
      header={
        <View style={styles.header}>
          {children}
          <Label variant="card" role="heading" aria-level={2}>
            {title}
          </Label>
          {waiting.map((entry) => (
            <WaitingNote key={entry.id} entry={entry} />
          ))}
        </View>
      }
      empty={waiting.length > 0 ? null : <EmptyState icon="edit-3" title="No notes yet" hint={emptyHint} />}
      renderItem={(note) => <NoteCard note={note} fromThisShow={note.showId === showId} />}
    />
  );
}

async function confirmDeletion({ id }: VenueNote): Promise<void> {
  const message = 'It will be gone for every later visit too.';
  if (await askToDelete('this note', message)) await deleteVenueNote(id).catch(showFailure);
}

function NoteCard({ note, fromThisShow }: { note: VenueNote; fromThisShow: boolean }): ReactElement {
  const { member } = useMe();
  return (
    <Card
      stripe={fromThisShow ? 'blue' : 'grey'}
      accessibilityLabel={`Note by ${note.authorName}`}
      style={styles.note}
    >
      <Row>
        <Avatar name={note.authorName} />
        <View style={styles.author}>
          <Label variant="strong">{note.authorName}</Label>
          <Row wrap>
            <Label variant="meta">{formatDayWithYear(note.showDate)}</Label>
            {fromThisShow && <Badge label="This show" status="blue" />}
          </Row>
        </View>
        {note.authorId === member.id && (
          <IconButton
            icon="trash-2"
            label="Delete note"
            onPress={() => confirmDeletion(note)}
            style={styles.delete}
          />
        )}
      </Row>
      <Label color="strong" selectable>
        {note.body}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  note: { gap: space.sm },
  author: { flex: 1, gap: 2 },
  delete: { marginVertical: -space.xs, marginRight: -space.sm },
});
