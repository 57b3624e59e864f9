import { openURL } from 'expo-linking';
import { showToast } from '@/lib/helpers/overlays';

/** Takes a link from `mapsLink`. */
export function openMaps(link: string): Promise<unknown> {
  return openURL(link).catch(() => showToast('This device has no maps app. Copy the address instead.'));
}
