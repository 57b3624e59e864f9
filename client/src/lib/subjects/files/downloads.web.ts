// A browser saves a download where the person chooses, and the app keeps no copy.

export function clearDownloads(_scopePrefix: string): void {}

export function showsWithDownloads(): string[] {
  return [];
}

export function dropDownloads(_showId: string): void {}

export async function dropErasedDownloads(_showId: string): Promise<void> {}
