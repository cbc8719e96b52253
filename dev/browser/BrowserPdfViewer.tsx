import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewerProps } from '../../src/services/pdfViewer';

// Twice the PDF's 72 dpi stays sharp on a phone-sized screen.
const RENDER_SCALE = 2;

async function renderPages(uri: string, container: HTMLElement, maxPageCount: number, signal: AbortSignal) {
  // Importing the worker makes pdf.js run it on the main thread, so it needs no URL of its own.
  const [pdfjs] = await Promise.all([import('pdfjs-dist'), import('pdfjs-dist/build/pdf.worker.min.mjs')]);
  const pdf = await pdfjs.getDocument({ url: uri, isEvalSupported: false }).promise;
  const pageCount = Math.min(pdf.numPages, maxPageCount);

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    if (signal.aborted) break;
    container.append(canvas);
  }

  await pdf.destroy();
  return pdf.numPages;
}

export function BrowserPdfViewer(props: PdfViewerProps): ReactElement {
  const { uri, accessibilityLabel } = props;
  const isPreview = props.mode === 'preview';
  const containerRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent((pageCount: number) => props.onLoad?.(pageCount));
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const controller = new AbortController();
    renderPages(uri, container, isPreview ? 1 : Infinity, controller.signal).then(
      (pageCount) => reportLoad(pageCount),
      (error: unknown) => reportError(error),
    );
    return () => {
      controller.abort();
      container.replaceChildren();
    };
  }, [uri, isPreview]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={accessibilityLabel}
      tabIndex={isPreview ? undefined : 0}
      style={{ flex: '1 1 0', minHeight: 0, overflow: isPreview ? 'hidden' : 'auto' }}
    />
  );
}
