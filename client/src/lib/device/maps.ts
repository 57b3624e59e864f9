import { Platform } from 'react-native';

/** The link that opens an address in the device's own maps app. */
export function mapsLink(address: string): string | undefined {
  return (Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=') + encodeURIComponent(address);
}
