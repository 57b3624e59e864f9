import { TOKEN_KEY } from '@crew/core/accounts/token-key';
import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './token-storage.types';

// A background sync runs on a locked phone. The keychain cannot change when an item may be read, so the token
// that version 0.1 stored, which needs the phone unlocked, moves to a new key.
const KEY = `${TOKEN_KEY}.while-locked`;
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

async function moveFormat1Token(): Promise<string | undefined> {
  const token = await SecureStore.getItemAsync(TOKEN_KEY);
  if (!token) return undefined;
  await SecureStore.setItemAsync(KEY, token, WHILE_LOCKED);
  await SecureStore.deleteItemAsync(TOKEN_KEY);
  return token;
}

export const tokenStorage: TokenStorage = {
  read: async () => (await moveFormat1Token()) ?? (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token) =>
    token ? SecureStore.setItemAsync(KEY, token, WHILE_LOCKED) : SecureStore.deleteItemAsync(KEY),
};
