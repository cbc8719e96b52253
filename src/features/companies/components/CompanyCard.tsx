import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { formatMoney } from '../../../shared/format/money';
import { Avatar } from '../../../shared/ui/Avatar';
import { Icon } from '../../../shared/ui/Icon';
import { RolePill } from '../../../shared/ui/RolePill';
import { StatusPill } from '../../../shared/ui/StatusPill';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import { STATUS_TONES } from '../statusTones';
import { CompanyCounts } from './CompanyCounts';

interface CompanyCardProps {
  company: Schemas['Company'];
  counts: Schemas['InvoiceCounts'] | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function CompanyCard({ company, counts, isSelected, onPress }: CompanyCardProps): ReactElement {
  const { t } = useTranslation('companies');
  const { name, status } = company;

  return (
    <Touchable
      onPress={onPress}
      className={clsx(
        'gap-2.5 rounded-2xl bg-surface',
        isSelected ? 'border-2 border-primary p-[11px]' : 'border border-border p-3',
      )}
    >
      <View className="flex-row items-center gap-3">
        <Avatar
          name={name}
          shape="square"
          size={42}
          tone={isSelected ? 'primary' : status === 'active' ? 'info' : 'neutral'}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap gap-x-3">
            <View className="grow basis-[120px] gap-0.5">
              <Text variant="label" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption">{company.peppolId}</Text>
            </View>
            <View className="ml-auto items-end gap-0.5">
              <Text variant="label" isTabular>
                {formatMoney(company.walletBalanceCents)}
              </Text>
              <Text variant="caption">{t('picker.wallet')}</Text>
            </View>
          </View>
          <View className="mt-1 flex-row flex-wrap items-center gap-1.5">
            <RolePill role={company.role} />
            {status !== 'active' && <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
            {!company.notificationsEnabled && (
              <StatusPill label={t('picker.muted')} tone="neutral" icon="notifications-off-outline" />
            )}
            {isSelected && (
              <View className="ml-auto flex-row items-center gap-1">
                <Icon name="checkmark-circle" size={15} color="link" />
                <Text variant="caption" weight="medium" color="link">
                  {t('picker.selected')}
                </Text>
              </View>
            )}
          </View>
        </View>
      </View>
      {counts && status !== 'closed' && <CompanyCounts counts={counts} />}
    </Touchable>
  );
}
