import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../../shared/ui/IconButton';
import { PillButton } from '../../../../shared/ui/PillButton';
import { useSaveXml, useShareInvoice } from '../../hooks/useInvoiceSharing';
import type { InvoiceDetail } from '../../invoiceTypes';

// Below this width the labels would leave no room for the invoice number.
const MIN_WIDTH_FOR_LABELS = 375;

export function FileActions({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices');
  const { width, fontScale } = useWindowDimensions();
  const saveXml = useSaveXml(invoice);
  const share = useShareInvoice(invoice);

  if (width / fontScale < MIN_WIDTH_FOR_LABELS) {
    return (
      <View className="flex-row">
        <IconButton
          icon="download-outline"
          label={t('detail.downloadXml')}
          disabled={saveXml.isPending}
          onPress={saveXml.mutate}
        />
        <IconButton icon="share-outline" label={t('detail.share')} disabled={share.isPending} onPress={share.mutate} />
      </View>
    );
  }

  return (
    <>
      <PillButton
        icon="download-outline"
        label={t('detail.xml')}
        aria-label={t('detail.downloadXml')}
        isLoading={saveXml.isPending}
        onPress={saveXml.mutate}
      />
      <PillButton icon="share-outline" label={t('detail.share')} isLoading={share.isPending} onPress={share.mutate} />
    </>
  );
}
