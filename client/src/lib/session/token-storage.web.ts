import { TOKEN_KEY } from '@crew/core/accounts/token-key';
import type { TokenStorage } from './token-storage.types';

export const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
  write: async (token) =>
    token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY),
  watch(listener) {
    window.addEventListener('storage', (event) => {
      if (event.key === TOKEN_KEY) listener(event.newValue ?? undefined);
    });
  },
};
