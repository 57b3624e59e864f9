/** Endings of both web addresses and files. In a crew's talk they are files, and the address is a stranger's. */
const FILE_ENDINGS = new Set('zip mov show map cab app pub ai ps md py sh rs so sb ma mp sc'.split(' '));
const WEB_ENDING = /^(com|org|net|edu|gov|info|[a-z]{2})$/;

/** Whether something that could be an address was meant as one. "v2.zip" and "foh.mix" were not. */
export function readsAsAddress(text: string): boolean {
  const lower = text.toLowerCase();
  if (/^(https?:|mailto:|www\.)/.test(lower)) return true;
  const [host = '', ...rest] = lower.split(/[/?#:]/);
  const ending = host.slice(host.lastIndexOf('.') + 1);
  if (host.includes('@')) return ending.length === 2 || !FILE_ENDINGS.has(ending);
  return !FILE_ENDINGS.has(ending) && (WEB_ENDING.test(ending) || rest.length > 0);
}
