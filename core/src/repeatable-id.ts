// Apart from repeats.ts, which the first screen needs, because the hash is 6 kB gzipped.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Author } from './repeats';

/** The id of the record that a write makes, which its sender can therefore name before it is saved. */
export function repeatableId({ orgId, userId }: Author, clientId: string): string {
  const digest = bytesToHex(sha256(utf8ToBytes(`${orgId}/${userId}/${clientId.toLowerCase()}`)));
  return digest.replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');
}
