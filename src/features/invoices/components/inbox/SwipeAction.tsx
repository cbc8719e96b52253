import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../shared/ui/Icon';
import { Text } from '../../../../shared/ui/Text';
import { SWIPE_ACTION_WIDTH } from '../../hooks/useSwipeGesture';

/** The area that a swipe reveals behind a row. */
export function SwipeAction({ isPaid, canPay }: { isPaid: boolean; canPay: boolean }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const isMarkingPaid = canPay && !isPaid;
  const color = isMarkingPaid ? 'on-confirm' : 'secondary';
  const toggle = isPaid
    ? ({ icon: 'arrow-undo', label: t('paid.markUnpaid') } as const)
    : ({ icon: 'checkmark-circle', label: t('paid.markPaid') } as const);
  const { icon, label } = canPay ? toggle : ({ icon: 'lock-closed', label: t('common:viewOnly') } as const);

  return (
    <View aria-hidden className={clsx('ml-8 flex-1 items-end rounded-2xl', isMarkingPaid ? 'bg-confirm' : 'bg-border')}>
      <View className="flex-1 items-center justify-center gap-1 px-1" style={{ width: SWIPE_ACTION_WIDTH }}>
        <Icon name={icon} size={24} color={color} />
        <Text variant="caption" weight="semibold" color={color} className="text-center" maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
    </View>
  );
}
