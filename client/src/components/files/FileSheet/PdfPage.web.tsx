import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';

/** Sharp at double zoom on a phone, and under the 16 million pixels that Safari gives a canvas. */
const LONG_EDGE_PIXELS = 2600;
const A4 = 210 / 297;

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
}

/** Holds its pixels only while in view, so a long rider costs no more than a short one. */
export function PdfPage({ pdf, number }: Props): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [inView, setInView] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(A4);

  useEffect(() => {
    const observer = new IntersectionObserver((seen) => setInView(seen.at(-1)?.isIntersecting ?? false));
    if (canvasRef.current) observer.observe(canvasRef.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas || !inView) return undefined;
    let drawing: RenderTask | undefined;
    let wanted = true;

    async function draw(target: HTMLCanvasElement): Promise<void> {
      const page = await pdf.getPage(number);
      const canvasContext = target.getContext('2d');
      if (!wanted || !canvasContext) return;
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: LONG_EDGE_PIXELS / Math.max(width, height) });
      setAspectRatio(width / height);
      Object.assign(target, { width: viewport.width, height: viewport.height });
      drawing = page.render({ canvasContext, viewport });
      await drawing.promise;
    }

    // It rejects when scrolled away or closed. A damaged page stays blank.
    draw(canvas).catch(() => undefined);
    return () => {
      wanted = false;
      drawing?.cancel();
      Object.assign(canvas, { width: 1, height: 1 });
    };
  }, [pdf, number, inView]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`Page ${number} of ${pdf.numPages}`}
      style={{ width: '100%', aspectRatio, background: 'white' }}
    />
  );
}
