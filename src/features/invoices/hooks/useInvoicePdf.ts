import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useFileDownload } from '../../../providers/files/useFileDownload';
import type { LocalFile } from '../../../services/fileService';
import { queryKeys } from '../../../shared/api/queryKeys';
import { getDocumentRequest } from '../api/invoiceFiles';
import type { InvoiceDetail } from '../invoiceTypes';

interface InvoicePdf {
  file: LocalFile | undefined;
  /** The download failed, or the viewer could not draw the file. */
  hasFailed: boolean;
  reportViewerError: () => void;
  reloadPdf: () => void;
}

/** Provides the cached PDF, downloading it on the first open. */
export function useInvoicePdf(invoice: InvoiceDetail): InvoicePdf {
  const downloadFile = useFileDownload();
  const [viewerErrorCount, setViewerErrorCount] = useState(0);
  const [hasViewerError, setHasViewerError] = useState(false);
  const {
    data: file,
    isError,
    refetch,
  } = useQuery({
    queryKey: [...queryKeys.getInvoicePdfKey(invoice.companyId, invoice.id), viewerErrorCount],
    // A cached file that the viewer could not draw is downloaded again.
    queryFn: ({ signal }) =>
      downloadFile({ ...getDocumentRequest(invoice, 'pdf'), shouldReplaceCached: viewerErrorCount > 0, signal }),
    // The system may purge the cache directory, so the uri is not kept after the screen closes.
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const reportViewerError = useCallback(() => setHasViewerError(true), []);

  function reloadPdf(): void {
    if (hasViewerError) setViewerErrorCount(viewerErrorCount + 1);
    else void refetch();
    setHasViewerError(false);
  }

  return { file, hasFailed: hasViewerError || (isError && !file), reportViewerError, reloadPdf };
}
