// The device's copies of files: kept when one is opened or fetched ahead, and dropped when its owner may no longer see it.
import { OPENED_FILE_BYTES, surplusCopies } from '@crew/core/files/copies';
import { TEXT_PREVIEW_BYTES } from '@crew/core/files/preview';
import { FILE_LINK_MINUTES } from '@crew/core/files/schemas';
import { MINUTE_MS } from '@crew/core/time/dates';
import type { UseQueryOptions } from '@tanstack/react-query';
import { create } from 'zustand';
import { accountScope } from '@/lib/device/storage';
import { fetchText } from '@/lib/sync/api';
import { isOnline } from '@/lib/sync/connection';
import { declareQuery, TRANSIENT } from '@/lib/sync/queries/declaration';
import { linkTo, type FileSummary } from '.';
import { copyStore } from './copy-store';

// A function, so that a start does not wait for the file schemas.
const linkReuseMs = (): number => (FILE_LINK_MINUTES / 2) * MINUTE_MS;

/** The size of each copy, by the file's id. */
const useCopies = create<{ sizes: Map<string, number> }>(() => ({ sizes: new Map() }));
const arriving = new Set<{ id: string; stop: AbortController }>();
let neededIds: string[] = [];

export function useHasCopy({ id, sizeBytes }: FileSummary): boolean {
  return useCopies(({ sizes }) => sizes.get(id) === sizeBytes);
}

/** Undefined also where the device has no store that can be read. */
export function findCopy(file: FileSummary): Promise<string | undefined> {
  return copyStore.find(accountScope(), file).catch(() => undefined);
}

/** These are the last to give way when the copies outgrow their limit. */
export function preferCopies(files: FileSummary[]): void {
  neededIds = files.map(({ id }) => id);
}

async function takeStock(newId?: string): Promise<void> {
  const scope = accountScope();
  const copies = await copyStore.list(scope);
  const surplus = surplusCopies(copies, new Set(neededIds.concat(newId ?? [])));
  for (const { id } of surplus) await copyStore.drop(scope, id);
  const kept = copies.filter((copy) => !surplus.includes(copy));
  useCopies.setState({ sizes: new Map(kept.map(({ id, sizeBytes }) => [id, sizeBytes])) });
}

/** Runs what stores a copy, and stops it if the file or the account is lost meanwhile. */
export async function receiveCopy(
  { id }: FileSummary,
  receive: (scope: string, signal: AbortSignal) => Promise<void>,
  closed?: AbortSignal,
): Promise<void> {
  if (closed?.aborted) return;
  const [scope, arrival] = [accountScope(), { id, stop: new AbortController() }];
  arriving.add(arrival);
  closed?.addEventListener('abort', () => arrival.stop.abort());
  try {
    await receive(scope, arrival.stop.signal);
  } finally {
    arriving.delete(arrival);
    if (arrival.stop.signal.aborted) await copyStore.drop(scope, id);
  }
  await takeStock(id);
}

/** The address of a whole copy on the device, which is fetched first if there is none, unless `closed` aborts. */
export async function requireCopy(file: FileSummary, closed?: AbortSignal): Promise<string> {
  const earlier = await findCopy(file);
  if (earlier) return earlier;
  const link = await linkTo(file.id);
  const failure = `Could not download ${file.name}. Check your connection and free space.`;
  await receiveCopy(file, (scope, signal) => copyStore.download(scope, file, link, signal), closed).catch(
    (cause) => {
      throw new Error(failure, { cause });
    },
  );
  const copy = await findCopy(file);
  if (!copy) throw new Error(failure);
  return copy;
}

/** For a file that is being opened. Undefined where it is too large to keep, or the device has no room. */
export async function openCopy(file: FileSummary, closed?: AbortSignal): Promise<string | undefined> {
  if (file.sizeBytes > OPENED_FILE_BYTES || !isOnline()) return findCopy(file);
  return requireCopy(file, closed).catch(() => undefined);
}

/** Where to show a file from. */
export function openedFileQuery(file: FileSummary): UseQueryOptions<string> {
  return {
    ...declareQuery(['opened-file', file.id], TRANSIENT),
    queryFn: async ({ signal }) => (await openCopy(file, signal)) ?? linkTo(file.id),
    // A new link would start the open file again from its first page.
    staleTime: ({ state }) => (state.data || state.fetchStatus === 'fetching' ? 'static' : 0),
    gcTime: 0,
  };
}

// It does not depend on 'files', or every upload would load every picture again.
export function thumbnailQuery(file: FileSummary): UseQueryOptions<string> {
  return {
    ...declareQuery(['thumbnail', file.id], TRANSIENT),
    queryFn: async () => (await findCopy(file)) ?? linkTo(file.id),
    staleTime: linkReuseMs(),
    gcTime: linkReuseMs(),
  };
}

export function fileTextQuery(file: FileSummary): UseQueryOptions<string> {
  const { id, sizeBytes } = file;
  const headers = sizeBytes > TEXT_PREVIEW_BYTES ? { Range: `bytes=0-${TEXT_PREVIEW_BYTES - 1}` } : {};
  return {
    ...declareQuery(['file-text', id], TRANSIENT),
    queryFn: async ({ signal }) =>
      (await openCopy(file, signal))
        ? copyStore.readText(accountScope(), file, TEXT_PREVIEW_BYTES)
        : fetchText('GET /files/:id/content', { id }, { headers }),
    gcTime: 0,
  };
}

/** Drops the copies of files that `lostAmong` says were deleted, or are no longer mine to see. */
export async function dropLostCopies(lostAmong: (ids: string[]) => Promise<string[]>): Promise<null> {
  const scope = accountScope();
  await takeStock();
  const held = new Set([...useCopies.getState().sizes.keys(), ...[...arriving].map(({ id }) => id)]);
  for (const id of await lostAmong([...held])) {
    for (const arrival of arriving) if (arrival.id === id) arrival.stop.abort();
    await copyStore.drop(scope, id);
  }
  await takeStock();
  return null;
}

/** Reads which copies the open account has, and gives a function that stops those still arriving. */
export function openCopies(): () => void {
  takeStock().catch(() => undefined);
  return () => {
    arriving.forEach(({ stop }) => stop.abort());
    useCopies.setState({ sizes: new Map() });
  };
}

export const clearDownloads = (scopePrefix: string): Promise<void> =>
  copyStore.dropAll(scopePrefix).catch(() => undefined);
