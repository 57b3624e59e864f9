/** In a browser, shares arrive through the service worker. */
export function listenForShares(): void {}
