import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderBar } from '../../../../shared/ui/HeaderBar';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { useRecipientLabel } from '../../hooks/useRecipientLabel';
import { getSupplierName } from '../../invoiceText';
import type { InvoiceDetail } from '../../invoiceTypes';
import { FileActions } from './FileActions';

/** The header of the detail, the PDF and the fields. invoice is undefined until it is loaded. */
export function InvoiceHeader({ invoice }: { invoice: InvoiceDetail | undefined }): ReactElement {
  const { t } = useTranslation('invoices');
  const recipientLabel = useRecipientLabel();

  return (
    <>
      <HeaderBar
        title={invoice?.number ?? t('detail.title')}
        subtitle={invoice && getSupplierName(invoice)}
        actions={invoice?.hasXml && <FileActions invoice={invoice} />}
      />
      {recipientLabel && (
        <View className="-mt-1 flex-row items-center gap-1.5 pb-2 pl-[52px] pr-4">
          <Icon name="business" size={12} color="link" />
          <Text variant="caption" weight="medium" color="link" numberOfLines={1} className="flex-1">
            {recipientLabel}
          </Text>
        </View>
      )}
    </>
  );
}
