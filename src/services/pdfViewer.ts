import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** The uri of a LocalFile. */
  uri: string;
  /** `preview` draws the first page and ignores touches; `full` scrolls and zooms. */
  mode: 'preview' | 'full';
  accessibilityLabel: string;
  onError: (error: unknown) => void;
}

/** Fills its parent, which must have a height. */
export type PdfViewer = ComponentType<PdfViewerProps>;
