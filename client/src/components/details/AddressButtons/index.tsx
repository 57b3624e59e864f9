import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { copyText } from '@/lib/device/clipboard';
import { mapsLink } from '@/lib/device/maps';
import { showToast } from '@/lib/helpers/overlays';

/** For a row. `of` names the place for screen readers. Map appears where the device has a maps app. */
export function AddressButtons({ address, of }: { address: string; of: string }): ReactElement {
  const link = mapsLink(address);
  const open = (url: string): Promise<unknown> =>
    openURL(url).catch(() => showToast('This device has no maps app. Copy the address instead.'));
  return (
    <>
      {link && (
        <Button
          label="Map"
          accessibilityLabel={`Map: ${of}`}
          icon="map-pin"
          variant="secondary"
          onPress={() => open(link)}
        />
      )}
      <Button
        label="Copy address"
        accessibilityLabel={`Copy address: ${of}`}
        icon="copy"
        variant="secondary"
        onPress={() => copyText(address)}
      />
    </>
  );
}
