export function handleSharedFiles(): void {}
