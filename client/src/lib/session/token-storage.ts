import * as SecureStore from 'expo-secure-store';
import { TOKEN_KEY, type TokenStorage } from './token-storage.types';

export const tokenStorage: TokenStorage = {
  read: async () => (await SecureStore.getItemAsync(TOKEN_KEY)) ?? undefined,
  write: (token) =>
    token ? SecureStore.setItemAsync(TOKEN_KEY, token) : SecureStore.deleteItemAsync(TOKEN_KEY),
};
