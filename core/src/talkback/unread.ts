/** Counting stops here, and a badge reads "99+". */
export const UNREAD_LIMIT = 100;

export function formatUnread(count: number): string {
  return count < UNREAD_LIMIT ? String(count) : `${UNREAD_LIMIT - 1}+`;
}
