/** A browser runs nothing once the app is closed. */
export function syncInBackground(): void {}
