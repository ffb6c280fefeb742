import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfPageProps } from './pdf-page';

const CANVAS_WIDTH = 1400;

/** The build copies pdf.js beside the bundle: it needs a worker of its own, and phones' browsers show no PDF in a frame. */
async function loadPdfJs() {
  const address = '/assets/pdfjs/pdf.js';
  const library = (await import(/* @metro-ignore */ address)) as typeof PdfJs;
  library.GlobalWorkerOptions.workerSrc = '/assets/pdfjs/pdf.worker.js';
  return library;
}

export function PdfPage({ uri, page, label, onLoad, onError }: PdfPageProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [document, setDocument] = useState<PdfJs.PDFDocumentProxy>();
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    let wanted = true;
    const task = loadPdfJs().then((library) => library.getDocument({ url: uri, isEvalSupported: false }));
    task
      .then(async ({ promise }) => {
        const opened = await promise;
        setDocument(opened);
        loaded(opened.numPages);
      })
      .catch(() => wanted && failed());
    return () => {
      wanted = false;
      task.then((running) => running.destroy()).catch(() => undefined);
    };
  }, [uri]);

  useEffect(() => {
    let wanted = true;
    let drawing: PdfJs.RenderTask | undefined;
    async function draw(source: PdfJs.PDFDocumentProxy) {
      const sheet = await source.getPage(Math.min(page, source.numPages));
      const canvasContext = canvas.current?.getContext('2d');
      if (!wanted || !canvasContext) return;
      const viewport = sheet.getViewport({ scale: CANVAS_WIDTH / sheet.getViewport({ scale: 1 }).width });
      Object.assign(canvasContext.canvas, { width: viewport.width, height: viewport.height });
      await (drawing = sheet.render({ canvasContext, viewport })).promise;
    }
    if (document) draw(document).catch(() => wanted && failed());
    return () => {
      wanted = false;
      drawing?.cancel();
    };
  }, [document, page]);

  // pdf.js places each glyph itself, which a right-to-left canvas would shift.
  return (
    <div key={page} tabIndex={0} style={{ flex: 1, minHeight: 0, overflow: 'auto' }}>
      <canvas ref={canvas} dir="ltr" role="img" aria-label={label} style={{ width: '100%' }} />
    </div>
  );
}
