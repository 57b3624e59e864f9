export interface WriteTables {
  /** Every write that came with a client id. A row outlives its record, so that a late repeat cannot bring it back. */
  writes: {
    kind: string;
    /** A hash of the author and the client id. */
    id: string;
    /** Null for the creation of an organisation. */
    orgId: string | null;
    /** The same as `id`, but for some records of format 1. */
    recordId: string;
    /** The number of the latest correction, or 0. */
    correction: number;
  };
}
