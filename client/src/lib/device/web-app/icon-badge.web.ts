/** Browsers show the badge on an installed app's icon only, and not all of them can. */
export function setIconBadge(count: number): void {
  if ('setAppBadge' in navigator) navigator.setAppBadge(count).catch(() => undefined);
}
