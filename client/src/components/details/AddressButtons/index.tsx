import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { copyText } from '@/lib/device/clipboard';
import { mapsLink } from '@/lib/device/maps';
import { openMaps } from '@/lib/device/open-maps';

/** For a row. `of` names the place for screen readers. Map appears where the device has a maps app. */
export function AddressButtons({ address, of }: { address: string; of: string }): ReactElement {
  const link = mapsLink(address);
  return (
    <>
      {link && (
        <Button
          label="Map"
          accessibilityLabel={`Map: ${of}`}
          icon="map-pin"
          variant="secondary"
          onPress={() => openMaps(link)}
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
