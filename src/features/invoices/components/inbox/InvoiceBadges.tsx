import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorToken } from '../../../../shared/theme/tokens';
import { Icon, type IconName } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { VALIDATION_STYLES } from '../../invoiceStatus';
import type { Invoice } from '../../invoiceTypes';

const METHOD_ICONS = { direct_debit: 'repeat', paid_by_card: 'card-outline', paid_in_cash: 'cash-outline' } as const;

const WARNING_STYLES = {
  iban_changed: { icon: 'alert-circle', color: 'on-danger' },
  possible_duplicate: { icon: 'copy', color: 'on-warning' },
} as const;

interface BadgeProps {
  icon: IconName;
  color: ColorToken;
  label: string;
  labelColor?: ColorToken;
}

function Badge({ icon, color, label, labelColor = color }: BadgeProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" weight="medium" color={labelColor}>
        {label}
      </Text>
    </View>
  );
}

function isPaymentMethod(reason: string | null): reason is keyof typeof METHOD_ICONS {
  return reason !== null && reason in METHOD_ICONS;
}

/** The validation result, the payment method unless it is a transfer, and the warnings. */
export function InvoiceBadges({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  const { validation, paymentDisabledReason, warnings } = invoice;

  return (
    <>
      {invoice.documentType !== 'oversized' && (
        <Badge
          {...VALIDATION_STYLES[validation]}
          label={t(`validation.${validation}`)}
          labelColor={validation === 'valid' ? 'caption' : undefined}
        />
      )}
      {isPaymentMethod(paymentDisabledReason) && (
        <Badge
          icon={METHOD_ICONS[paymentDisabledReason]}
          color="on-info"
          label={t(`method.${paymentDisabledReason}`)}
        />
      )}
      {warnings.map((warning) => (
        <Badge key={warning} {...WARNING_STYLES[warning]} label={t(`row.${warning}`)} />
      ))}
    </>
  );
}
