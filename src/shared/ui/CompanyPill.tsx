import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CompanyPillProps {
  name: string;
  onPress: () => void;
}

export function CompanyPill({ name, onPress }: CompanyPillProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('actions.switchCompany', { name })}
      onPress={() => onPress()}
      className="shrink justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-tint px-3">
        <Icon name="business" size={14} color="on-tint" />
        <Text variant="caption" weight="semibold" color="on-tint" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon name="chevron-down" size={14} color="on-tint" />
      </View>
    </Touchable>
  );
}
