import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderBarProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a pushed screen; pass it to Screen as header. */
export function HeaderBar({ title, subtitle, actions }: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-3">
      <IconButton icon="chevron-back" color="foreground" label={t('actions.back')} onPress={navigation.goBack} />
      <View className="flex-1 py-1">
        <Text role="heading" variant="subheading" weight="bold" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center gap-2">{actions}</View>
    </View>
  );
}
