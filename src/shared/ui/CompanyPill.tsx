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

/** In a HeaderCard, it wraps below the title when large text leaves it too little width. */
export function CompanyPill({ name, onPress }: CompanyPillProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={t('actions.switchCompany', { name })}
      onPress={() => onPress()}
      className="grow basis-28 items-end justify-center"
    >
      <View className="min-h-9 max-w-full flex-row items-center gap-1.5 rounded-full bg-tint px-3">
        <Icon name="business" size={14} color="on-tint" />
        <Text variant="caption" weight="semibold" color="on-tint" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon name="chevron-down" size={14} color="on-tint" />
      </View>
    </Touchable>
  );
}
