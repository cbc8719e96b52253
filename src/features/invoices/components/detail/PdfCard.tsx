import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../../providers/services/useServices';
import { Icon } from '../../../../shared/ui/Icon';
import { IconTile } from '../../../../shared/ui/IconTile';
import { Row } from '../../../../shared/ui/Row';
import { RowGroup } from '../../../../shared/ui/RowGroup';
import { Skeleton } from '../../../../shared/ui/Skeleton';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { getDocumentRequest } from '../../api/invoiceFiles';
import { useInvoicePdf } from '../../hooks/useInvoicePdf';
import type { InvoiceDetail } from '../../invoiceTypes';
import { PdfFallback } from './PdfFallback';

const A4_ASPECT_RATIO = 210 / 297;

/** The first page of the PDF and the link to the XML fields. The fields replace a PDF that cannot be loaded. */
export function PdfCard({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { PdfViewer } = useServices();
  const { file, hasFailed, reportViewerError, reloadPdf } = useInvoicePdf(invoice);
  const { fileName } = getDocumentRequest(invoice, 'pdf');
  const parameters = { invoiceId: invoice.id };

  if (hasFailed) return <PdfFallback invoiceId={invoice.id} onRetry={reloadPdf} />;

  return (
    <RowGroup>
      <Touchable
        aria-label={t('pdf.openLabel', { fileName })}
        onPress={() => navigation.navigate('InvoicePdf', parameters)}
      >
        <View className="min-h-11 flex-row items-center gap-2 px-4">
          <Icon name="document-text-outline" size={18} />
          <Text variant="label" numberOfLines={1} className="flex-1">
            {fileName}
          </Text>
          <Text variant="label" color="link">
            {t('pdf.open')}
          </Text>
          <Icon name="expand-outline" size={16} color="link" />
        </View>
        <View className="bg-muted px-7 py-3">
          <View className="overflow-hidden rounded-md border border-border" style={{ aspectRatio: A4_ASPECT_RATIO }}>
            {file ? (
              <PdfViewer uri={file.uri} mode="preview" accessibilityLabel={fileName} onError={reportViewerError} />
            ) : (
              <Skeleton className="flex-1" />
            )}
          </View>
        </View>
      </Touchable>
      <Row
        title={t('fields.title')}
        description={t('fields.description')}
        leading={<IconTile icon="list-outline" />}
        onPress={() => navigation.navigate('InvoiceFields', parameters)}
      />
    </RowGroup>
  );
}
