import type { TokenClaims } from '@crew/core/accounts/schemas';
import { plainFileName } from '@crew/core/files/names';
import { previewKindOf } from '@crew/core/files/preview';
import { FILE_LINK_MINUTES, type FileAsset, type FileLink } from '@crew/core/files/schemas';
import { invalid } from '@crew/core/refusal';
import { later } from '@crew/core/time/instants';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { requireActor } from '../../access/actor';
import type { Context } from '../../context';
import { readFile } from './queries';

/** The link is the caller's: it stops working when their session or their place on the show ends. */
export async function createFileLink(
  { tokens, now }: Context,
  claims: TokenClaims,
  file: FileAsset,
): Promise<FileLink> {
  const expiresAt = later(now(), { minutes: FILE_LINK_MINUTES });
  const ticket = await tokens.sign(
    { ...claims, exp: Math.floor(Date.parse(expiresAt) / 1000) },
    `file:${file.id}`,
  );
  return { path: `/api/files/${file.id}/links/${ticket}`, expiresAt };
}

export async function readLinkedFile(
  { tokens, store, now }: Context,
  id: string,
  ticket: string,
): Promise<FileAsset> {
  const actor = await requireActor(store.db, await tokens.read(ticket, `file:${id}`), now());
  return readFile(store.db, actor, id);
}

/** Only types that cannot run keep their own; a web page or SVG goes out as plain bytes to be saved. */
export function sendContent(
  { folder }: Context,
  reply: FastifyReply,
  file: FileAsset,
  asked: 'inline' | 'attachment',
): FastifyReply {
  if (file.status !== 'ready') throw invalid('That file has not finished uploading');
  const kind = previewKindOf(file.mimeType);
  // The header would drop all before a slash, as it does a folder's name.
  const name = plainFileName(file.name).replace(/[/\\]/g, '_');
  return (
    reply
      .type(kind === 'text' ? 'text/plain; charset=utf-8' : kind ? file.mimeType : 'application/octet-stream')
      .header(
        'content-disposition',
        contentDisposition(name, {
          type: kind ? asked : 'attachment',
          fallback: name.replace(/[^ -~]/g, '_'),
        }),
      )
      // Browsers will not show a sandboxed PDF, and their viewers keep it apart from the page anyway.
      .header(
        'content-security-policy',
        kind === 'pdf' ? "frame-ancestors 'self'" : "default-src 'none'; sandbox",
      )
      .sendFile(file.storageKey, folder.files, { contentType: false, dotfiles: 'allow' })
  );
}
