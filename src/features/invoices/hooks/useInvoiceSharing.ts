import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFileDownload } from '../../../providers/files/useFileDownload';
import { useServices } from '../../../providers/services/useServices';
import type { LocalFile } from '../../../services/fileService';
import { ApiError } from '../../../shared/api/apiError';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { getDocumentRequest } from '../api/invoiceFiles';
import type { InvoiceDetail } from '../invoiceTypes';

/** Offers the PDF and the XML in one share sheet. A PDF that the server cannot render is omitted. */
export function useShareInvoice(invoice: InvoiceDetail): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation('invoices');
  const { files } = useServices();
  const downloadFile = useFileDownload();

  function downloadPdf(): Promise<LocalFile | null> {
    return downloadFile(getDocumentRequest(invoice, 'pdf')).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.kind !== 'response') throw error;
      showToast({ message: t('detail.sharedWithoutPdf'), tone: 'info' });
      return null;
    });
  }

  return useMutation({
    mutationFn: async () => {
      const localFiles = await Promise.all([
        invoice.hasPdf ? downloadPdf() : null,
        downloadFile(getDocumentRequest(invoice, 'xml')),
      ]);
      await files.shareFiles(localFiles.filter((file) => file !== null));
    },
    onError: showErrorToast,
  });
}

export function useSaveXml(invoice: InvoiceDetail): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation('invoices');
  const { files } = useServices();
  const downloadFile = useFileDownload();

  return useMutation({
    mutationFn: async () => {
      const file = await downloadFile(getDocumentRequest(invoice, 'xml'));
      const result = await files.saveFile(file);
      if (result === 'saved')
        showToast({ message: t('detail.xmlSaved', { fileName: file.fileName }), tone: 'success' });
    },
    onError: showErrorToast,
  });
}
