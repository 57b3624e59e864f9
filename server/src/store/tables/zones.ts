export interface ZoneTables {
  /** One row: the rules by which the stored instants were worked out. */
  zoneRules: {
    id: 1;
    version: string;
    /** JSON: PackedRules */
    packed: string;
  };
  /** A show that a production manager has yet to check. */
  zoneChecks: {
    showId: string;
    /** JSON: Doubts */
    doubts: string;
  };
}
