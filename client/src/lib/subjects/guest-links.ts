import type { GuestChoices, GuestLink, GuestLinkInput } from '@crew/core/guests/schemas';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call } from '@/lib/sync/api';
import { declareQuery } from '@/lib/sync/queries/declaration';

/** The day or the tour that links are made for. */
export interface LinkScope {
  of: 'shows' | 'tours';
  id: string;
}

export function guestLinksQuery({ of, id }: LinkScope): UseQueryOptions<GuestLink[]> {
  return {
    // A link's end follows its last day, and it loses the files and plots that are deleted.
    ...declareQuery(['guest-links', of, id], {
      subjects: ['guest-links', 'shows', 'tours', 'schedule', 'files', 'plots'],
      version: 1,
    }),
    queryFn: async () => (await call(`GET /${of}/:id/guest-links`, { id })).items,
  };
}

export function createGuestLink({ of, id }: LinkScope, body: GuestLinkInput): Promise<GuestLink> {
  return call(`POST /${of}/:id/guest-links`, { id, body });
}

export function previewGuestLink(scope: LinkScope, choices: GuestChoices): Promise<GuestLink> {
  return createGuestLink(scope, { ...choices, preview: true });
}

export function changeGuestLink({ id }: GuestLink, body: GuestChoices): Promise<GuestLink> {
  return call('PUT /guest-links/:id', { id, body });
}

export async function revokeGuestLink({ id }: GuestLink): Promise<void> {
  await call('DELETE /guest-links/:id', { id });
}
