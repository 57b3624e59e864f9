import type { FileAsset } from '@crew/core/files/schemas';

export interface FileTables {
  files: Omit<FileAsset, 'uploaderName'> & {
    orgId: string;
    /** For a file that was sent to a tour's or a group's thread, and has no other home. */
    threadId: string | null;
  };
  /** The room that each upload under way holds in its organisation's storage. */
  uploads: { storageKey: string; orgId: string; uploadedBy: string; sizeBytes: number; startedAt: string };
}
