import type { TokenClaims } from '@crew/core/accounts/schemas';
import { CURSOR_HEADER } from '@crew/core/changes';
import { PATH_PARTS, splitRouteName } from '@crew/core/contract';
import type { Page } from '@crew/core/paging';
import { PAGE_LIMIT } from '@crew/core/reads/limits';
import { Refusal } from '@crew/core/refusal';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import axios, { type AxiosRequestConfig } from 'axios';
import { firstFrame, isBeforeFirstFrame } from '@/lib/helpers/first-frame';
import { showToast } from '@/lib/helpers/overlays';
import { serverUrl } from '@/lib/session/server-address';
import { scopeOf, setToken, useSession } from '@/lib/session/store';
import { headerOf, NoAnswer, readAnswer, type Reply } from '@/lib/sync/answer';
import type {
  AddressOf,
  Arguments,
  FileRoute,
  ItemOf,
  JsonRoute,
  ListRoute,
  ReplyOf,
  RouteName,
} from '@/lib/sync/api.types';
import { noteServerSilent } from '@/lib/sync/connection';
import { noteSignOfLife, watchingSilence } from '@/lib/sync/connection/silence';
import { queryClient } from '@/lib/sync/queries';
import { applyChangesOf, noteLostAnswer } from '@/lib/sync/queries/changes';
import type { DeclaredQuery } from '@/lib/sync/queries/declaration';
import { noteCursor } from '@/lib/sync/queries/freshness';

const TIMEOUT_MS = 15_000;

interface Options extends Pick<AxiosRequestConfig, 'timeout' | 'signal' | 'headers' | 'onUploadProgress'> {
  waitsForScreen?: boolean;
}

/** A write ends once the screen has its changes. This is for one that shows its own answer or closes its screen. */
export const WITHOUT_WAITING: Options = { waitsForScreen: false };

/** The input of any route, once the compiler has checked it against its own. */
interface Input {
  query?: object;
  body?: unknown;
  [pathPart: string]: unknown;
}

function pathOf(route: RouteName, input: Input): string {
  const path = splitRouteName(route).path.replace(PATH_PARTS, (_, part: string) =>
    encodeURIComponent(String(input[part])),
  );
  return axios.getUri({ url: path, params: input.query });
}

const urlOf = (route: RouteName, input: Input): string => `${serverUrl()}/api${pathOf(route, input)}`;

/** For the few requests that `call` cannot make. */
export const addressOf: <Name extends RouteName>(route: Name, input: AddressOf<Name>) => string = urlOf;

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
  renewing ??= call('POST /auth/renew', { body: { orgId: claims?.orgId } })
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

async function send(config: AxiosRequestConfig): Promise<Reply> {
  try {
    const { status, headers, data } = await axios.request<string>({
      timeout: TIMEOUT_MS,
      validateStatus: null,
      ...config,
      onDownloadProgress: noteSignOfLife,
      onUploadProgress:
        config.onUploadProgress &&
        ((progress) => {
          noteSignOfLife();
          config.onUploadProgress?.(progress);
        }),
      responseType: 'text',
      headers: { ...authHeaders(), ...config.headers },
    });
    noteSignOfLife();
    return { status, headers, body: data };
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    noteServerSilent();
    throw new NoAnswer(undefined, { cause: error });
  }
}

/** Gives no reply to a read that is to be made alone. */
type SharedRead = (path: string) => Promise<Reply | undefined> | undefined;
let sharedRead: SharedRead | undefined;

/** It is handed in, because it makes its own calls through this module. */
export function shareReadsThrough(read: SharedRead): void {
  sharedRead = read;
}

function requireSameAccount(asker: TokenClaims | undefined): void {
  const { claims } = useSession.getState();
  if (scopeOf(claims) !== scopeOf(asker) || claims?.sid !== asker?.sid) {
    throw new Error('The account changed before the server answered.');
  }
}

async function replyTo(route: RouteName, input: Input, config: AxiosRequestConfig): Promise<Reply> {
  const { method } = splitRouteName(route);
  const { claims: asker } = useSession.getState();
  const isPlainRead = method === 'GET' && Object.keys(config).length === 0;
  const sharing = isPlainRead ? sharedRead?.(pathOf(route, input)) : undefined;
  const shared = sharing && (await sharing);
  if (shared) return shared;
  // It may have waited, and must not go in another's name.
  requireSameAccount(asker);
  const reply = send({ ...config, method, url: urlOf(route, input), data: input.body });
  // A probe is what silence sets off, and must not set off another.
  return route === 'GET /health' ? reply : watchingSilence(reply);
}

async function request<Result>(
  route: RouteName,
  input: Input = {},
  { waitsForScreen = true, ...config }: AxiosRequestConfig & Options = {},
): Promise<Result> {
  const { claims: asker, needsToken } = useSession.getState();
  const { method, path } = splitRouteName(route);
  if (isBeforeFirstFrame()) await firstFrame().then(() => requireSameAccount(asker));
  if (needsToken && !path.startsWith('/auth/')) await ensureOwnToken();
  let reply: Reply, answer: unknown;
  try {
    reply = await replyTo(route, input, config);
    answer = readAnswer(method, reply, config.responseType === 'text');
  } catch (error) {
    if (method !== 'GET' && route !== 'POST /reads') noteLostAnswer();
    throw error;
  }

  requireSameAccount(asker);
  noteCursor(headerOf(reply, CURSOR_HEADER));
  const applied = applyChangesOf(reply);
  if (waitsForScreen) await applied;
  if (answer instanceof Refusal) throw heed(answer);
  return answer as Result;
}

/** Resolves to the route's reply, and rejects with an error whose message is fit to show. */
export function call<Name extends JsonRoute>(
  route: Name,
  ...[input, options]: Arguments<Name, Options>
): Promise<ReplyOf<Name>> {
  return request(route, input, options);
}

/** Reads the file that a route answers with. */
export function fetchText<Name extends FileRoute>(
  route: Name,
  ...[input, options]: Arguments<Name, Options>
): Promise<string> {
  return request(route, input, { ...options, responseType: 'text' });
}

function fetchPage<Item>(route: ListRoute, input: Input = {}, paging: object): Promise<Page<Item>> {
  return request(route, { ...input, query: { ...paging, ...input.query } });
}

/** Every page of a list that is known to be short. */
export async function fetchAll<Name extends ListRoute>(
  route: Name,
  ...[input]: Arguments<Name>
): Promise<ItemOf<Name>[]> {
  const items: ItemOf<Name>[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<ItemOf<Name>> = await fetchPage(route, input, { limit: PAGE_LIMIT, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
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
export function pagedQuery<Name extends ListRoute>(
  declared: DeclaredQuery,
  route: Name,
  ...[input]: Arguments<Name>
): PagedQuery<ItemOf<Name>> {
  return {
    ...declared,
    queryFn: ({ pageParam }) => fetchPage(route, input, { cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
