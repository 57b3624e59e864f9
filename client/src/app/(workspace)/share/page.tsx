import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/params';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { pickDocuments } from '@/lib/device/pickers';
import { receiveShare, useShareIn } from '@/lib/device/share-in';
import { showFailure } from '@/lib/helpers/overlays';
import { ShareSheet } from './components/ShareSheet';

async function chooseFiles(): Promise<void> {
  const files = await pickDocuments();
  if (files.length > 0) await receiveShare(files);
}

export function SharePage({ navigation }: ScreenProps<'Share'>): ReactElement {
  const files = useShareIn((shared) => shared.files);
  const focused = useIsFocused();
  return (
    <Screen back title="Share into a show">
      {files?.length === 0 && (
        <EmptyState
          icon="share"
          title="Nothing is waiting to be shared"
          hint="In your mail app, share an attachment to Crew Manager. If it is not offered there, as with Safari, save the attachment and choose it here."
          action={{
            label: 'Choose files',
            icon: 'folder',
            onPress: () => void chooseFiles().catch(showFailure),
          }}
        />
      )}
      {files && files.length > 0 && focused && (
        <ShareSheet
          files={files}
          onQueued={(showId) => navigation.replace('Show', { showId, tab: 'files' })}
          onDiscarded={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </Screen>
  );
}
