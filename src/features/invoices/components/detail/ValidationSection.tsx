import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../shared/ui/Button';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { VALIDATION_STYLES } from '../../invoiceStatus';
import { joinParts } from '../../invoiceText';
import type { InvoiceDetail } from '../../invoiceTypes';

const COLLAPSED_FINDING_COUNT = 3;

export function ValidationSection({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation('invoices');
  const [isExpanded, setIsExpanded] = useState(false);
  const { validation, findings } = invoice;
  const { icon, color } = VALIDATION_STYLES[validation];
  const shownFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT);

  return (
    <View className="px-4">
      <View className="min-h-11 flex-row items-center gap-2">
        <Icon name={icon} color={color} />
        <Text variant="label" color={color} className="flex-1">
          {t(`validation.${validation}`)}
        </Text>
        <Text variant="caption">{t('validation.standard')}</Text>
      </View>
      {validation !== 'valid' && (
        <View className="gap-2 pb-4">
          <Text variant="caption" color="secondary">
            {t(validation === 'invalid' ? 'validation.invalidHint' : 'validation.warningsHint')}
          </Text>
          {shownFindings.map(({ id, flag, explanation }) => (
            <View key={id} accessible className="gap-0.5 rounded-xl bg-background px-3 py-2.5">
              <Text
                variant="caption"
                weight="semibold"
                color={flag === 'fatal' ? 'on-danger' : 'on-warning'}
                selectable
              >
                {joinParts([id, t(`validation.flags.${flag}`)])}
              </Text>
              <Text>{explanation}</Text>
            </View>
          ))}
          {shownFindings.length < findings.length && (
            <Button
              variant="link"
              size="small"
              label={t('validation.showAll', { count: findings.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </View>
      )}
    </View>
  );
}
