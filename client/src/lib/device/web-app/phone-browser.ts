/** Any browser on an iPhone or iPad. An iPad calls itself a Mac, but no Mac has a touch screen. */
export function isOnIos(): boolean {
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
}

/** Only iOS sets `standalone`, for an app that was opened from the Home Screen. */
export function isInstalledOnIos(): boolean {
  return isOnIos() && (navigator as { standalone?: boolean }).standalone === true;
}
