/** Android's Back reaches the modal itself. */
export function useBrowserBack(_layer: string, _onDismiss: () => void): void {}
