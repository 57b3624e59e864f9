/** The oldest browsers that the web app supports, by their names in MDN's data. The manual lists them too. */
export const OLDEST_BROWSERS = { safari_ios: 16, safari: 16, chrome: 110, firefox: 115 } as const;

export const ESBUILD_TARGET = Object.entries(OLDEST_BROWSERS).map(
  ([browser, version]) => browser.replace('safari_ios', 'ios') + version,
);
