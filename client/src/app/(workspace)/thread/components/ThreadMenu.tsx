import type { ThreadDescription } from '@crew/core/talkback/description';
import type { ThreadSummary } from '@crew/core/talkback/threads';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MenuButton } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { useThreadMenu } from '@/components/talkback/ThreadView/use-thread-menu';
import { askToConfirm, showFailure } from '@/lib/helpers/overlays';
import { leaveGroup } from '@/lib/subjects/talkback/groups';
import { NewcomersSheet } from './NewcomersSheet';
import { PeopleSheet } from './PeopleSheet';
import { RenameSheet } from './RenameSheet';

interface Props {
  thread: ThreadSummary;
  description: ThreadDescription;
}

export function ThreadMenu({ thread, description }: Props): ReactElement {
  const navigation = useNavigation();
  const talkback = useThreadMenu(description);
  const [sheet, setSheet] = useState<'people' | 'newcomers' | 'name' | null>(null);
  const isGroup = thread.kind === 'group';
  const close = (): void => setSheet(null);

  async function leave(): Promise<void> {
    const message =
      thread.people.length > 0
        ? 'You will no longer see its messages or files, even if someone adds you again.'
        : 'You are the last one in it, so its messages and files are deleted.';
    const question = { title: `Leave ${thread.title}?`, message, confirmLabel: 'Leave', danger: true };
    if (!(await askToConfirm(question))) return;
    await leaveGroup(thread.id);
    navigation.dispatch(StackActions.popTo('Inbox'));
  }

  return (
    <>
      {thread.kind !== 'direct' && (
        <IconButton icon="users" label="People" onPress={() => setSheet('people')} />
      )}
      <MenuButton
        label="Thread menu"
        title={thread.title}
        actions={[
          ...talkback,
          isGroup && { label: 'Add people', icon: 'user-plus', onPress: () => setSheet('newcomers') },
          isGroup && { label: 'Rename group', icon: 'edit-2', onPress: () => setSheet('name') },
          isGroup && {
            label: 'Leave group',
            icon: 'log-out',
            danger: true,
            onPress: () => void leave().catch(showFailure),
          },
        ]}
      />
      {sheet === 'people' && (
        <PeopleSheet thread={thread} onAdd={() => setSheet('newcomers')} onClose={close} />
      )}
      {sheet === 'newcomers' && <NewcomersSheet thread={thread} onClose={close} />}
      {sheet === 'name' && <RenameSheet thread={thread} onClose={close} />}
    </>
  );
}
