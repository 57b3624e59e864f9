import { PAGE_LIMIT, type Page } from '@crew/core/paging';
import { Refusal, refusalBodySchema } from '@crew/core/refusal';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { noteServerAnswered, noteServerSilent } from '@/lib/connection';
import { queryClient } from '@/lib/queries';
import { serverUrl } from '@/lib/session/server-address';
import { scopeOf, setToken, useSession } from '@/lib/session/store';

const TIMEOUT_MS = 15_000;
/** What a proxy answers when the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export const NO_CONNECTION = 'No connection to the server. Try again when you have a signal.';

export function apiUrl(path: string): string {
  return `${serverUrl()}/api${path}`;
}

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Turns an error reply into a Refusal, and acts on the two that end a session or a membership. */
export function refusalFrom(status: number, body: unknown): Refusal {
  const { message, ...details } = refusalBodySchema.loose().safeParse(body).data ?? {
    message: `The server could not do that (${status}). Try again.`,
  };
  const refusal = new Refusal(status, message, details);
  if (status === 401 && useSession.getState().token) setToken(undefined, { expired: true });
  if (refusal.details.reason === 'not-a-member') void queryClient.invalidateQueries({ queryKey: ['me'] });
  return refusal;
}

async function send(path: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
  try {
    return await axios.request({
      url: apiUrl(path),
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...authHeaders(), ...config.headers },
    });
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    noteServerSilent();
    throw new Error(NO_CONNECTION, { cause: error });
  }
}

async function request<Result>(path: string, config: AxiosRequestConfig): Promise<Result> {
  const asker = useSession.getState().claims;
  const { status, data } = await send(path, config);
  if (GATEWAY_STATUSES.includes(status)) noteServerSilent();
  else noteServerAnswered();

  const { claims } = useSession.getState();
  if (scopeOf(claims) !== scopeOf(asker) || claims?.sid !== asker?.sid) {
    throw new Error('The account changed before the server answered.');
  }
  if (status >= 400) throw refusalFrom(status, data);
  return data as Result;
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
