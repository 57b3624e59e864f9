import type { UseFileDrop } from './types';

/** On a device, files come from the pickers and the share sheet. */
export const useFileDrop: UseFileDrop = () => ({ hovering: false });
