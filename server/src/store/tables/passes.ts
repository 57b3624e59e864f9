export interface PassTables {
  /** At most one a day. Closing or replacing a code deletes its row. */
  dayPasses: { id: string; showId: string; code: string };
  headcounts: {
    id: string;
    showId: string;
    role: string;
    wanted: number;
    itemId: string | null;
    minutesBefore: number;
    /** Only a fixed time is stored, so none can fall behind the item that it follows. */
    callTime: string | null;
    sortIndex: number;
  };
  /** One for each member whose role is `local`, also once their pass has ended. */
  passHolders: {
    memberId: string;
    showId: string;
    headcountId: string | null;
    joinedAt: string;
    /** The member who takes over their hours on accepting. */
    inviteId: string | null;
  };
}
