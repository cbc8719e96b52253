// Importing the worker makes pdf.js run it on the main thread, so it needs no URL of its own.
import 'pdfjs-dist/build/pdf.worker.min.mjs';
import { getDocument } from 'pdfjs-dist';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewerProps } from '../../src/services/pdfViewer';

const PIXEL_RATIO = 2;
// A container on a covered screen has no width.
const MIN_PAGE_WIDTH = 240;

async function renderPages(uri: string, container: HTMLElement, maxPageCount: number, signal: AbortSignal) {
  const pdf = await getDocument({ url: uri, isEvalSupported: false }).promise;
  const pageCount = Math.min(pdf.numPages, maxPageCount);

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const canvasWidth = Math.max(container.clientWidth, MIN_PAGE_WIDTH) * PIXEL_RATIO;
    const viewport = page.getViewport({ scale: canvasWidth / page.getViewport({ scale: 1 }).width });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
    if (signal.aborted) break;
    container.append(canvas);
  }

  await pdf.destroy();
}

export function BrowserPdfViewer(props: PdfViewerProps): ReactElement {
  const { uri, accessibilityLabel } = props;
  const isPreview = props.mode === 'preview';
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const controller = new AbortController();
    renderPages(uri, container, isPreview ? 1 : Infinity, controller.signal).catch((error: unknown) =>
      reportError(error),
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
