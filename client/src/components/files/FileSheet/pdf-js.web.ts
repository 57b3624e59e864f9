import type * as PdfJs from 'pdfjs-dist';

// The build copies these beside the app. They are large, so they load with the first PDF.
const LIBRARY = '/pdf/pdf.min.mjs';
const WORKER = '/pdf/pdf.worker.min.mjs';

declare const pdfjsLib: typeof PdfJs;

let loaded = false;

// Metro would bundle an import() of it, while a module script only leaves a global.
function addScript(): Promise<unknown> {
  return new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(Object.assign(script, { type: 'module', src: LIBRARY, onload, onerror }));
  });
}

/** Opens a PDF until `signal` aborts. Its scripts, forms and links are never run. */
export async function openPdf(url: string, signal: AbortSignal): Promise<PdfJs.PDFDocumentProxy> {
  if (!loaded) await addScript();
  loaded = true;
  signal.throwIfAborted();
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
