import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileDownload } from '../../../../providers/files/useFileDownload';
import { useServices } from '../../../../providers/services/useServices';
import { Icon } from '../../../../shared/ui/Icon';
import { IconTile } from '../../../../shared/ui/IconTile';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Spinner } from '../../../../shared/ui/Spinner';
import { showErrorToast } from '../../../../shared/ui/toastStore';
import { getAttachmentRequest } from '../../api/invoiceFiles';
import { formatDecimal } from '../../invoiceText';
import type { InvoiceDetail } from '../../invoiceTypes';

interface AttachmentRowProps {
  invoice: InvoiceDetail;
  attachment: InvoiceDetail['attachments'][number];
}

function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1_000_000) return `${Math.max(1, Math.round(sizeBytes / 1_000))} kB`;
  return `${formatDecimal((sizeBytes / 1_000_000).toFixed(1))} MB`;
}

/** The system share sheet lists both the apps that open the file and those that send it. */
function AttachmentRow({ invoice, attachment }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { files } = useServices();
  const downloadFile = useFileDownload();
  const { mutate: shareAttachment, isPending } = useMutation({
    mutationFn: async () => files.shareFiles([await downloadFile(getAttachmentRequest(invoice, attachment))]),
    onError: showErrorToast,
  });

  if (attachment.isDamaged) {
    const icon = <IconTile icon="alert-circle-outline" tone="danger" />;
    return <Row title={attachment.fileName} description={t('attachments.damaged')} leading={icon} />;
  }

  return (
    <Row
      title={attachment.fileName}
      description={t('attachments.openOrShare', { size: formatFileSize(attachment.sizeBytes) })}
      leading={<IconTile icon="attach" />}
      trailing={isPending ? <Spinner /> : <Icon name="share-outline" color="link" />}
      disabled={isPending}
      onPress={shareAttachment}
    />
  );
}

export function Attachments({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  const { t } = useTranslation('invoices');
  if (invoice.attachments.length === 0) return null;

  return (
    <RowGroup label={t('attachments.title')}>
      {invoice.attachments.map((attachment) => (
        <AttachmentRow key={attachment.index} invoice={invoice} attachment={attachment} />
      ))}
    </RowGroup>
  );
}
