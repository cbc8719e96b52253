import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../shared/ui/Icon';
import { IconTile } from '../../../../shared/ui/IconTile';
import { Text } from '../../../../shared/ui/Text';
import { Touchable } from '../../../../shared/ui/Touchable';
import { useRequestTopUp } from '../../hooks/useRequestTopUp';
import { formatRecentTime } from '../../invoiceText';

export const UnchargedRow = memo(function UnchargedRow({ receivedAt }: { receivedAt: string }): ReactElement {
  const { t } = useTranslation('invoices');
  const requestTopUp = useRequestTopUp();

  return (
    <Touchable
      onPress={requestTopUp}
      className="flex-row items-center gap-3 rounded-2xl border border-dashed border-border-strong bg-surface py-3 pl-3 pr-4"
    >
      <IconTile icon="lock-closed" tone="neutral" size="medium" />
      <View className="flex-1">
        <Text variant="label">{t('uncharged.title')}</Text>
        <Text variant="caption" color="caption">
          {t('uncharged.subtitle', { time: formatRecentTime(t, receivedAt) })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="caption" />
    </Touchable>
  );
});
