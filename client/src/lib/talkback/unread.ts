/** Unread messages in one show, or in all of my shows. */
export function useUnreadCount(_showId?: string): number {
  return 0;
}
