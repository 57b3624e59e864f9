import type { FileAsset } from '@crew/core/files/schemas';

export interface FileTables {
  files: Omit<FileAsset, 'uploaderName'> & { orgId: string };
}
