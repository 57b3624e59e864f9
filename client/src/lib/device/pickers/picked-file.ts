export interface PickedFile {
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** A file's URI on a device; the file itself in a browser. */
  source: string | Blob;
}

export const UNKNOWN_TYPE = 'application/octet-stream';

export function describeBlob(file: File): PickedFile {
  return { name: file.name, mimeType: file.type || UNKNOWN_TYPE, sizeBytes: file.size, source: file };
}
