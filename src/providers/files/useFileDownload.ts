import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../services/fileService';
import { useServices } from '../services/useServices';
import { useSession } from '../session/useSession';
import { downloadFile, type FileRequest } from './downloadFile';

/** Returns a function that resolves to the cached file, downloading it first if necessary. */
export function useFileDownload(): (request: FileRequest) => Promise<LocalFile> {
  const { apiUrl, files } = useServices();
  const { userId, tokens } = useSession();
  const { language } = useTranslation().i18n;

  return useCallback(
    (request) => downloadFile({ apiUrl, files, userId, tokens, language }, request),
    [apiUrl, files, userId, tokens, language],
  );
}
