import { create } from 'zustand';
import { deviceStorage } from '@/lib/device/storage/device';
import { HOME_SERVER } from './home-server';

const KEY = 'server-address';

export const ASKS_FOR_SERVER = HOME_SERVER === undefined;

export const useServerAddress = create<{ url: string }>(() => ({
  url: process.env.EXPO_PUBLIC_API_URL || HOME_SERVER || '',
}));

export function serverUrl(): string {
  return useServerAddress.getState().url;
}

export async function setServerUrl(url: string): Promise<void> {
  useServerAddress.setState({ url });
  if (ASKS_FOR_SERVER) await deviceStorage.set(KEY, url);
}

export async function restoreServerUrl(): Promise<void> {
  const url = ASKS_FOR_SERVER && (await deviceStorage.get(KEY));
  if (url) useServerAddress.setState({ url });
}
