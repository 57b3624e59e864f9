export interface Chime {
  play: () => Promise<void>;
  /** A browser stays silent until the page has been touched. Calling `play` from a tap lets it sound. */
  needsTap: boolean;
}
