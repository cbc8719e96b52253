import { useEffect, useEffectEvent } from 'react';
import { useConnectivity } from '../../../providers/connectivity/useConnectivity';
import { useFileDownload } from '../../../providers/files/useFileDownload';
import { getDocumentRequest } from '../api/invoiceFiles';
import { isReadable } from '../invoiceStatus';
import type { InvoiceDetail } from '../invoiceTypes';

// Attachments are embedded in the XML, so a larger one is downloaded only on request.
const MAX_ATTACHMENT_BYTES = 5_000_000;

/** Caches the XML of an opened invoice, so that Share and Download XML work offline. */
export function useXmlPrefetch(invoice: InvoiceDetail): void {
  const downloadFile = useFileDownload();
  const { isOnline } = useConnectivity();
  const attachmentBytes = invoice.attachments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const shouldPrefetch = isOnline && isReadable(invoice) && attachmentBytes <= MAX_ATTACHMENT_BYTES;

  // A failure is not reported, because Share repeats the download and reports its own error.
  const prefetchXml = useEffectEvent((signal: AbortSignal) =>
    downloadFile({ ...getDocumentRequest(invoice, 'xml'), signal }).catch(() => undefined),
  );

  useEffect(() => {
    if (!shouldPrefetch) return;
    const controller = new AbortController();
    void prefetchXml(controller.signal);
    return () => controller.abort();
  }, [invoice.id, shouldPrefetch]);
}
