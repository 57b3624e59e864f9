import { messageAsText } from '@crew/core/reach/plain-text';
import { excerpt, mayDelete } from '@crew/core/talkback/rules';
import type { Message } from '@crew/core/talkback/schemas';
import type { ReactElement } from 'react';
import { ActionMenu } from '@/components/ActionMenu';
import { copyText } from '@/lib/device/clipboard';
import { shareText } from '@/lib/device/texting';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { useIsManager, useMe } from '@/lib/session';
import type { LiveThread } from '@/lib/subjects/talkback/live-thread';
import type { ListedMessage } from '@/lib/subjects/talkback/outgoing';
import { deleteMessage, setPinned } from '@/lib/subjects/talkback/queries';
import { useThreadTools } from '../context';
import { useCurrentMessage } from '../use-listed-messages';
import { saveAsVenueNote } from '../venue-note';

interface Props {
  live: LiveThread;
  chosen: ListedMessage;
  onReply: (message: Message) => void;
  onClose: () => void;
}

async function confirmDeletion(message: Message): Promise<void> {
  const withFile = message.fileId ? ', as is a file that was uploaded with it' : '';
  if (await askToDelete('this message', `It is erased for everyone${withFile}.`))
    await deleteMessage(message);
}

export function MessageActions({ live, chosen, onReply, onClose }: Props): ReactElement {
  const message = useCurrentMessage(live, chosen);
  const { member } = useMe();
  const manager = useIsManager();
  const { description, readOnly, openConfirmations } = useThreadTools();
  const changeable = !readOnly && !message.queued;
  return (
    <ActionMenu
      title={excerpt(message) || 'Message'}
      onClose={onClose}
      actions={[
        changeable && { label: 'Reply', icon: 'corner-up-left', onPress: () => onReply(message) },
        {
          label: 'Copy text',
          icon: 'copy',
          onPress: () => void copyText(message.body || (message.file?.name ?? '')),
        },
        {
          label: 'Share as text',
          icon: 'share',
          onPress: () => void shareText(messageAsText(message, description)).catch(showFailure),
        },
        manager &&
          message.kind === 'system' && {
            label: 'Who was reached',
            icon: 'users',
            onPress: () => openConfirmations(message),
          },
        saveAsVenueNote(message, description.showId),
        changeable &&
          manager && {
            label: message.pinned ? 'Unpin' : 'Pin',
            icon: 'bookmark',
            onPress: () => void setPinned(message, !message.pinned).catch(showFailure),
          },
        changeable &&
          mayDelete(message, member) && {
            label: 'Delete',
            icon: 'trash-2',
            danger: true,
            onPress: () => void confirmDeletion(message).catch(showFailure),
          },
      ]}
    />
  );
}
