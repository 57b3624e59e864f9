/** A browser on Windows or Linux has no maps app to hand an address to. */
export function mapsLink(address: string): string | undefined {
  if (/Android/.test(navigator.userAgent)) return `geo:0,0?q=${encodeURIComponent(address)}`;
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? `maps:?q=${encodeURIComponent(address)}`
    : undefined;
}
