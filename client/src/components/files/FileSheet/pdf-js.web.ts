import type * as PdfJs from 'pdfjs-dist';
import { addScript, preloadFile } from '@/lib/device/web-app/page-files';
import { lazyCode } from '@/lib/helpers/lazy-code';

// The build copies these beside the app. They are large, so they load with the first PDF.
const LIBRARY = '/pdf/pdf.min.mjs';
const WORKER = '/pdf/pdf.worker.min.mjs';

declare const pdfjsLib: typeof PdfJs;

export const pdfCode = lazyCode(async () => {
  // First, because a browser never tries a failed module script again.
  await Promise.all([LIBRARY, WORKER].map(preloadFile));
  // Metro would bundle an import() of it, while a module script only leaves a global.
  await addScript(LIBRARY, 'module');
  return pdfjsLib;
});

/** Opens a PDF until `signal` aborts, once `pdfCode` has loaded. Its scripts, forms and links are never run. */
export function openPdf(url: string, signal: AbortSignal): Promise<PdfJs.PDFDocumentProxy> {
  pdfjsLib.GlobalWorkerOptions.workerSrc = WORKER;
  const task = pdfjsLib.getDocument({
    url,
    isEvalSupported: false,
    disableAutoFetch: true,
    disableStream: true,
  });
  signal.addEventListener('abort', () => void task.destroy());
  return task.promise;
}
