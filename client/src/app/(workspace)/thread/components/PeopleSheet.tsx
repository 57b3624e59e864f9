import type { Person } from '@crew/core/talkback/schemas';
import type { ThreadSummary } from '@crew/core/talkback/threads';
import { NAME_LIMIT } from '@crew/core/fields';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { DepartmentChips } from '@/components/talkback/DepartmentChips';
import { useStartThread } from '@/components/talkback/use-start-thread';
import { target } from '@/constants/layout';
import { askToConfirm, messageOf, showFailure } from '@/lib/helpers/overlays';
import { useMe } from '@/lib/session';
import { contactsQuery, removePerson } from '@/lib/subjects/talkback/groups';
import { threadPeopleQuery } from '@/lib/subjects/talkback/queries';

interface Props {
  thread: ThreadSummary;
  onAdd: () => void;
  onClose: () => void;
}

/** Everyone who can read the thread. */
export function PeopleSheet({ thread, onAdd, onClose }: Props): ReactElement {
  const myId = useMe().member.id;
  const people = useQuery(threadPeopleQuery({ threadId: thread.id }));
  const contactIds = new Set(useQuery(contactsQuery).data?.map(({ memberId }) => memberId));
  const isContact = ({ memberId }: Person): boolean => contactIds.has(memberId);
  const start = useStartThread(onClose);
  const footer = thread.kind === 'group' && <Button label="Add people" icon="user-plus" onPress={onAdd} />;

  async function remove({ memberId, displayName }: Person): Promise<void> {
    const message = 'They will no longer see its messages or files, even if someone adds them again.';
    const title = `Remove ${displayName} from the group?`;
    if (await askToConfirm({ title, message, confirmLabel: 'Remove', danger: true }))
      await removePerson(thread.id, memberId);
  }

  return (
    <Sheet title="Who can read this" footer={footer} onClose={onClose}>
      {start.error && <Banner tone="danger" message={messageOf(start.error)} />}
      <QueryState query={people}>
        {(readers) => (
          <View>
            {thread.kind === 'tour' && (
              <DepartmentChips
                people={readers.filter(isContact)}
                disabled={start.isPending}
                onPick={(department, memberIds) =>
                  start.mutate({ memberIds, title: `${department}, ${thread.title}`.slice(0, NAME_LIMIT) })
                }
              />
            )}
            {readers.map((person) => (
              <Row key={person.memberId} style={styles.person}>
                <View style={styles.name}>
                  <Label color="strong">
                    {person.displayName}
                    {person.memberId === myId && ' (you)'}
                  </Label>
                  {person.department && <Label variant="meta">{person.department}</Label>}
                </View>
                {isContact(person) && (
                  <IconButton
                    icon="message-square"
                    label={`Write to ${person.displayName}`}
                    onPress={() => start.mutate({ memberIds: [person.memberId], title: null })}
                  />
                )}
                {thread.mayRemovePeople && person.memberId !== myId && (
                  <IconButton
                    icon="user-minus"
                    label={`Remove ${person.displayName}`}
                    onPress={() => void remove(person).catch(showFailure)}
                  />
                )}
              </Row>
            ))}
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  person: { minHeight: target.glove },
  name: { flex: 1 },
});
