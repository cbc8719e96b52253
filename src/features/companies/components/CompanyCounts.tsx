import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';

const COUNT_STYLES = [
  { field: 'unpaidCount', icon: 'document-text-outline', color: 'secondary' },
  { field: 'overdueCount', icon: 'time-outline', color: 'on-danger' },
  { field: 'unchargedCount', icon: 'lock-closed-outline', color: 'on-warning' },
] as const;

/** The invoices of one company that need attention; zero counts are omitted. */
export function CompanyCounts({ counts }: { counts: Schemas['InvoiceCounts'] }): ReactElement | null {
  const { t } = useTranslation('companies');
  const visibleCounts = COUNT_STYLES.filter(({ field }) => counts[field] > 0);
  if (visibleCounts.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1 border-t border-divider pt-2.5">
      {visibleCounts.map(({ field, icon, color }) => (
        <View key={field} className="flex-row items-center gap-1">
          <Icon name={icon} size={13} color={color} />
          <Text variant="caption" weight="medium" color={color}>
            {t(`picker.${field}`, { count: counts[field] })}
          </Text>
        </View>
      ))}
    </View>
  );
}
