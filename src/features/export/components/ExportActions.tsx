import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../providers/services/useServices';
import type { LocalFile } from '../../../services/fileService';
import type { Schemas } from '../../../shared/api/schemas';
import { getErrorMessage } from '../../../shared/format/errorMessage';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { showErrorToast, showToast } from '../../../shared/ui/toastStore';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import { useArchiveExport } from '../hooks/useArchiveExport';
import { ExportProgress } from './ExportProgress';

interface ExportActionsProps {
  companyId: string;
  queryString: string;
  summary: Schemas['ExportSummary'] | undefined;
}

export function ExportActions({ companyId, queryString, summary }: ExportActionsProps): ReactElement {
  const { t } = useTranslation('export');
  const { files } = useServices();
  const { progressPercent, archive, error, startExport, cancelExport, shareFile } = useArchiveExport(
    companyId,
    queryString,
  );
  const errorMessage = error ? `${t('failed')} ${getErrorMessage(error)}` : undefined;
  useAnnouncement(errorMessage);

  async function saveFile(file: LocalFile): Promise<void> {
    if ((await files.saveFile(file)) === 'saved') showToast({ message: t('saved'), tone: 'success' });
  }

  if (progressPercent !== null) return <ExportProgress percent={progressPercent} onCancel={cancelExport} />;

  // An archive that predates a new invoice is not offered again.
  if (archive && archive.summary.invoiceCount === summary?.invoiceCount) {
    return (
      <View className="flex-row gap-3">
        <Button
          size="large"
          variant="outline"
          label={t('save')}
          onPress={() => void saveFile(archive.file).catch(showErrorToast)}
        />
        <Button
          size="large"
          icon="share-outline"
          label={t('shareAgain')}
          onPress={() => shareFile(archive.file)}
          className="flex-1"
        />
      </View>
    );
  }

  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" icon="alert-circle" message={errorMessage} />}
      <Button
        size="large"
        icon="share-outline"
        label={t('share')}
        disabled={!summary}
        onPress={() => summary && startExport(summary)}
      />
    </>
  );
}
