import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useFileDownload } from '../../../providers/files/useFileDownload';
import { useServices } from '../../../providers/services/useServices';
import type { LocalFile } from '../../../services/fileService';
import type { Schemas } from '../../../shared/api/schemas';
import { showErrorToast } from '../../../shared/ui/toastStore';

/** The size is an estimate, so only the end of the download completes the bar. */
const MAX_PROGRESS_PERCENT = 95;

type ExportSummary = Schemas['ExportSummary'];

interface ArchiveExport {
  /** Null unless a download is running. */
  progressPercent: number | null;
  /** The last downloaded archive, with the summary that described it. */
  archive: { file: LocalFile; summary: ExportSummary } | null;
  error: Error | null;
  startExport: (summary: ExportSummary) => void;
  cancelExport: () => void;
  shareFile: (file: LocalFile) => void;
}

/** Downloads the archive and opens the share sheet. Unmounting cancels the download. */
export function useArchiveExport(companyId: string, queryString: string): ArchiveExport {
  const { files } = useServices();
  const downloadFile = useFileDownload();
  const [progressPercent, setProgressPercent] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const download = useMutation({
    mutationFn: ({ summary, signal }: { summary: ExportSummary; signal: AbortSignal }) =>
      downloadFile({
        companyId,
        cacheKey: 'export',
        fileName: summary.fileName,
        mimeType: 'application/zip',
        path: `/companies/${companyId}/export${queryString}`,
        shouldReplaceCached: true,
        signal,
        onProgress: ({ receivedBytes }) => {
          const percent = Math.floor((100 * receivedBytes) / Math.max(1, summary.estimatedSizeBytes));
          setProgressPercent(Math.min(percent, MAX_PROGRESS_PERCENT));
        },
      }),
  });

  function shareFile(file: LocalFile): void {
    files.shareFiles([file]).catch(showErrorToast);
  }

  function startExport(summary: ExportSummary): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setProgressPercent(0);
    download.mutate({ summary, signal: controllerRef.current.signal }, { onSuccess: shareFile });
  }

  function cancelExport(): void {
    download.reset();
    controllerRef.current?.abort();
  }

  return {
    progressPercent: download.isPending ? progressPercent : null,
    archive: download.isSuccess ? { file: download.data, summary: download.variables.summary } : null,
    error: download.error,
    startExport,
    cancelExport,
    shareFile,
  };
}
