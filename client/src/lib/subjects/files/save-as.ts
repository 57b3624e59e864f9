import { MINUTE_MS } from '@crew/core/time/dates';
import { isInstalledOnIos } from '@/lib/device/web-app/phone-browser';
import { askToConfirm } from '@/lib/helpers/overlays';

function download(source: Blob | string, name: string): void {
  const link = document.createElement('a');
  link.href = typeof source === 'string' ? source : URL.createObjectURL(source);
  link.download = name;
  link.click();
  // Safari reads the address only once the person has agreed to the download.
  if (typeof source !== 'string') setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

async function fetchWhole(address: string, name: string): Promise<Blob> {
  const blob = await fetch(address)
    .then((response) => (response.ok ? response.blob() : undefined))
    .catch(() => undefined);
  if (!blob) throw new Error(`Could not download ${name}. Check your connection.`);
  return blob;
}

async function offerShareSheet(file: File, mayAskForTap: boolean): Promise<void> {
  try {
    await navigator.share({ files: [file] });
  } catch (cause) {
    const reason = (cause as Error).name;
    if (reason === 'AbortError') return;
    if (reason !== 'NotAllowedError' || !mayAskForTap)
      throw new Error(`Could not save ${file.name} here. Open Crew Manager in Safari to download it.`, {
        cause,
      });
    // The sheet opens only just after a tap, and fetching the file took longer than that.
    if (
      await askToConfirm({ title: 'Your file is ready', message: file.name, confirmLabel: 'Save or share' })
    )
      await offerShareSheet(file, false);
  }
}

/**
 * The one way that a browser saves a file, or what is at an address. The installed iPhone app has no downloads:
 * a link there saves nothing, or opens a page with no way back. It gets the share sheet, which has Save to Files.
 */
export async function saveAs(source: Blob | string, name: string): Promise<void> {
  // There is no share sheet over plain HTTP.
  if (!isInstalledOnIos() || !('share' in navigator)) return download(source, name);
  const blob = typeof source === 'string' ? await fetchWhole(source, name) : source;
  await offerShareSheet(new File([blob], name, { type: blob.type }), true);
}
