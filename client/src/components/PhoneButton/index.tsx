import { dialled } from '@crew/core/details/text';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { showFailure } from '@/lib/helpers/overlays';

export function PhoneButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const call = (): Promise<unknown> => openURL(`tel:${dialled(phone)}`).catch(showFailure);
  return <IconButton icon="phone" label={`Call ${name} on ${phone}`} onPress={call} />;
}
