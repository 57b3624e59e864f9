import type { Me } from '@crew/core/accounts/schemas';
import { focusManager, replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { accountScope, onUnsentStored } from '@/lib/device/storage';
import { afterFirstFrame } from '@/lib/helpers/first-frame';
import { useSession } from '@/lib/session/store';
import { queryClient } from '@/lib/sync/queries';
import { keepPlaces, nameOfShow, readPlaces, showsOnDevice, threadsOnDevice, type Places } from './places';
import { readUnsent, type StoredUnsent } from './stored';

/** Most messages are delivered sooner, and are never listed. */
const SETTLE_MS = 400;

/**
 * `stranded` is a draft whose show or thread can no longer be written to, or whose form was closed. `elsewhere` waits in
 * another of the account's organisations, and `removed` in one that it no longer belongs to.
 */
export type Standing = 'waiting' | 'refused' | 'draft' | 'stranded' | 'elsewhere' | 'removed';

export interface UnsentItem extends StoredUnsent {
  standing: Standing;
  organisationName?: string;
  showName?: string;
  /** While its show can be opened. */
  showId?: string;
  /** The same two for a tour's or a group's thread. */
  threadName?: string;
  threadId?: string;
}

interface UnsentState {
  /** Undefined until the device has been read. */
  items?: UnsentItem[];
  error?: Error;
}

export const useUnsent = create<UnsentState>(() => ({}));

/** Whether it stays unsent until its writer does something. A draft that can be finished is not in the way. */
export function needsAttention({ standing, entry }: UnsentItem): boolean {
  return standing === 'elsewhere' ? entry !== undefined : standing !== 'waiting' && standing !== 'draft';
}

/** All but the drafts that can still be finished. */
export function isOutstanding(item: UnsentItem): boolean {
  return item.standing === 'waiting' || needsAttention(item);
}

export function useUnsentCount(where: (item: UnsentItem) => boolean): number {
  return useUnsent(({ items = [] }) => items.filter(where).length);
}

function standingOf({ orgId, entry }: StoredUnsent, me: Me, isWritable: boolean): Standing {
  if (!me.memberships.some((membership) => membership.orgId === orgId)) return 'removed';
  if (orgId !== me.organisation?.id) return 'elsewhere';
  if (entry) return entry.refusal ? 'refused' : 'waiting';
  return isWritable ? 'draft' : 'stranded';
}

async function listItems(me: Me): Promise<UnsentItem[]> {
  const openScope = accountScope();
  const [shows, threads] = [showsOnDevice(), threadsOnDevice()];
  const stored = await readUnsent(me.user.id);
  const items: UnsentItem[] = [];
  for (const scope of new Set([openScope, ...stored.map((each) => each.scope)])) {
    const known = await readPlaces(scope);
    const own = stored.filter((each) => each.scope === scope);
    const places: Places = {
      organisation: me.memberships.find(({ orgId }) => orgId === own[0]?.orgId)?.name ?? known.organisation,
      shows: {},
      removed: scope === openScope && !me.member ? me : undefined,
    };
    for (const each of own) {
      const { placeId = '' } = each;
      const show = shows.get(placeId);
      const showName = (places.shows[placeId] = show ? nameOfShow(show) : known.shows[placeId]);
      const thread = threads.get(placeId);
      const threadName = thread?.title ?? known.threads?.[placeId];
      if (threadName) (places.threads ??= {})[placeId] = threadName;
      const standing = standingOf(
        each,
        me,
        show ? show.status !== 'cancelled' : thread?.readOnlyReason === null,
      );
      items.push({
        ...each,
        standing,
        organisationName: places.organisation,
        showName,
        showId: show?.id,
        threadName,
        threadId: thread?.id,
      });
    }
    // After a sign-out, nothing may be written again.
    if (accountScope() === openScope && JSON.stringify(places) !== JSON.stringify(known))
      await keepPlaces(scope, own.length > 0 ? places : undefined).catch(() => undefined);
  }
  return items;
}

async function relist(): Promise<void> {
  const { me, restored } = useSession.getState();
  if (!me || !restored) return;
  const scope = accountScope();
  try {
    const items = await listItems(me);
    if (scope === accountScope())
      useUnsent.setState((state) => ({ items: replaceEqualDeep(state.items, items), error: undefined }));
  } catch (cause) {
    useUnsent.setState({ error: new Error('This device’s storage could not be read.', { cause }) });
  }
}

let listing = Promise.resolve();
let timer: ReturnType<typeof setTimeout> | undefined;

export function refreshUnsent(): Promise<void> {
  clearTimeout(timer);
  timer = undefined;
  return (listing = listing.then(relist));
}

export function refreshUnsentSoon(): void {
  timer ??= setTimeout(refreshUnsent, SETTLE_MS);
}

/** Keeps `useUnsent` in step with the device's storage, the account's memberships and its shows. */
export function watchUnsent(): void {
  onUnsentStored(refreshUnsentSoon);
  focusManager.subscribe((focused) => focused && refreshUnsentSoon());
  useSession.subscribe(({ me, restored }, previous) => {
    if (!me) useUnsent.setState({ items: undefined, error: undefined });
    else if (me !== previous.me || restored !== previous.restored) afterFirstFrame(refreshUnsent);
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    const changed =
      (type === 'updated' || type === 'removed') && ['shows', 'threads'].includes(String(query.queryKey[0]));
    if (changed && useUnsent.getState().items?.length) refreshUnsentSoon();
  });
}
