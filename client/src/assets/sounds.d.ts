declare module '*.wav' {
  /** Metro's number for a bundled file. */
  const asset: number;
  export default asset;
}
