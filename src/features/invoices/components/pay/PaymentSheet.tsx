import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../../providers/services/useServices';
import { Banner } from '../../../../shared/ui/Banner';
import { Button } from '../../../../shared/ui/Button';
import { QrCode } from '../../../../shared/ui/QrCode';
import { Sheet } from '../../../../shared/ui/Sheet';
import { Text } from '../../../../shared/ui/Text';
import type { PaymentSheetContent } from '../../hooks/usePayFlow';
import { useRecipientLabel } from '../../hooks/useRecipientLabel';
import { getPaymentLinks } from '../../invoicePayment';
import { joinParts } from '../../invoiceText';
import { PaymentRows } from './PaymentRows';

interface PaymentSheetProps {
  isOpen: boolean;
  content: PaymentSheetContent;
  onOpenLink: (link: string) => void;
  onClose: () => void;
}

export function PaymentSheet({ isOpen, content, onOpenLink, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('invoices');
  const { bankLink } = useServices();
  const recipientLabel = useRecipientLabel();
  const { invoice, option, reason } = content;
  const [link] = getPaymentLinks(invoice, option);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('pay.sheetTitle')}>
      <Text color="secondary" className="-mt-2">
        {joinParts([invoice.number, recipientLabel])}
      </Text>
      {reason && <Banner tone="info" icon="information-circle" message={t(`pay.sheetReasons.${reason}`)} />}
      {!bankLink.canExcludeBrowsers && link && (
        <Button label={t('pay.openLink')} trailingIcon="open-outline" onPress={() => onOpenLink(link)} />
      )}
      {option.payBySquare !== null && (
        <>
          <QrCode value={option.payBySquare} label={t('pay.qrLabel')} size={180} />
          <Text variant="caption" className="text-center">
            {t('pay.qrHint')}
          </Text>
        </>
      )}
      <PaymentRows invoice={invoice} amountCents={option.amountCents} isPayeeShown />
    </Sheet>
  );
}
