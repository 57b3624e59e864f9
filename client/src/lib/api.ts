import { PAGE_LIMIT, type Page } from '@crew/core/paging';
import { Refusal } from '@crew/core/refusal';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';
import { NoAnswer, readAnswer, type Reply } from '@/lib/answer';
import { noteServerSilent } from '@/lib/connection';
import { showToast } from '@/lib/overlays';
import { queryClient } from '@/lib/queries';
import { serverUrl } from '@/lib/session/server-address';
import { scopeOf, setToken, useSession } from '@/lib/session/store';

const TIMEOUT_MS = 15_000;

export function apiUrl(path: string): string {
  return `${serverUrl()}/api${path}`;
}

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Acts on the two refusals that end a session or a membership. */
export function heed(refusal: Refusal): Refusal {
  if (refusal.status === 401 && useSession.getState().token) setToken(undefined, { expired: true });
  if (refusal.details.reason === 'not-a-member') void queryClient.invalidateQueries({ queryKey: ['me'] });
  return refusal;
}

let renewing: Promise<void> | undefined;

/** An organisation that was opened offline gets its token before anything is asked in its name. */
export async function ensureOwnToken(): Promise<void> {
  const { claims, token, needsToken } = useSession.getState();
  if (!needsToken) return;
  renewing ??= api
    .post<{ token: string }>('/auth/renew', { orgId: claims?.orgId })
    .then(
      (renewed) => setToken(renewed.token),
      (error: unknown) => {
        // Removed from it meanwhile, so back to the organisation that the token is for.
        if (error instanceof Refusal && error.details.reason === 'not-a-member') {
          setToken(token);
          showToast('You are no longer a member of that organisation.');
        }
        throw error;
      },
    )
    .finally(() => (renewing = undefined));
  await renewing;
}

async function send(path: string, config: AxiosRequestConfig): Promise<Reply> {
  try {
    const { status, headers, data } = await axios.request<string>({
      url: apiUrl(path),
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      responseType: 'text',
      headers: { ...authHeaders(), ...config.headers },
    });
    return { status, headers, body: data };
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    noteServerSilent();
    throw new NoAnswer(undefined, { cause: error });
  }
}

async function request<Result>(path: string, config: AxiosRequestConfig): Promise<Result> {
  const { claims: asker, needsToken } = useSession.getState();
  if (needsToken && !path.startsWith('/auth/')) await ensureOwnToken();
  const answer = readAnswer(config.method ?? 'get', await send(path, config), config.responseType === 'text');

  const { claims } = useSession.getState();
  if (scopeOf(claims) !== scopeOf(asker) || claims?.sid !== asker?.sid) {
    throw new Error('The account changed before the server answered.');
  }
  if (answer instanceof Refusal) throw heed(answer);
  return answer as Result;
}

type Call = <Result = void>(path: string, input?: unknown, config?: AxiosRequestConfig) => Promise<Result>;

function withBody(method: string): Call {
  return (path, data, config) => request(path, { method, data, ...config });
}

/** Each call resolves to the reply's body, and rejects with an error whose message is fit to show. */
export const api: Record<'get' | 'post' | 'put' | 'patch' | 'delete', Call> = {
  get: (path, params, config) => request(path, { params, ...config }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: withBody('delete'),
};

/** Every page of a list that is known to be short. */
export async function fetchAll<Item>(path: string, params?: object): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get<Page<Item>>(path, { limit: PAGE_LIMIT, ...params, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export type PagedQuery<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  InfiniteData<Page<Item>>,
  QueryKey,
  string | null
>;

/** Options for useInfiniteQuery over a list that grows. */
export function pagedQuery<Item>(queryKey: QueryKey, path: string, params?: object): PagedQuery<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
