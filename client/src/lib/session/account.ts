import type { Installation, Me, ProfilePatch } from '@crew/core/accounts/schemas';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queries';
import { useServerAddress } from './server-address';
import { setToken } from './store';

export const meQuery = queryOptions({ queryKey: ['me'], queryFn: () => api.get<Me>('/me') });

/** Undefined until a server is known and has answered. */
export function useInstallation(): Installation | undefined {
  const url = useServerAddress((state) => state.url);
  return useQuery({
    queryKey: ['installation', url],
    queryFn: () => api.get<Installation>('/installation'),
    enabled: url !== '',
  }).data;
}

/** Calls a route that answers with a token, and carries on with that token. */
export async function requestToken(path: string, body: object): Promise<void> {
  const { token } = await api.post<{ token: string }>(path, body);
  setToken(token);
}

export async function refreshMe(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: meQuery.queryKey });
}

export async function saveProfile(patch: ProfilePatch): Promise<void> {
  await api.patch('/me', patch);
  await refreshMe();
}
