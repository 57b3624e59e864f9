import { isManager, type Role } from '../members/roles';
import type { FileAsset } from './schemas';

export function mayDeleteFile(
  { memberId, role }: { memberId: string; role: Role },
  file: Pick<FileAsset, 'uploadedBy'>,
): boolean {
  return file.uploadedBy === memberId || isManager(role);
}
