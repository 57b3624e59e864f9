import { isManager, type Role } from '../members/roles';
import type { FileAsset } from './schemas';

/** The tour's files are its production managers' to delete. */
export function mayDeleteFile(
  { memberId, role }: { memberId: string; role: Role },
  file: Pick<FileAsset, 'uploadedBy' | 'tourId'>,
): boolean {
  return (file.uploadedBy === memberId && !file.tourId) || isManager(role);
}
