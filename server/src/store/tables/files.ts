import type { FileAsset } from '@crew/core/files/schemas';

export interface FileTables {
  files: Omit<FileAsset, 'uploaderName'> & { orgId: string };
  /** The room that each upload under way holds in its organisation's storage. */
  uploads: { storageKey: string; orgId: string; uploadedBy: string; sizeBytes: number; startedAt: string };
}
