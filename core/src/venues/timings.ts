import { fold } from '../fold';

export const TIMED_VISITS = 6;

/** "Load In", "Audio load-out" and the British "Get in", but not "Unloading". */
export function isLoadInOrOut(label: string): boolean {
  return /\b(load|get)[ ._\u2010-\u2015-]*(in|out)\b/.test(fold(label));
}
