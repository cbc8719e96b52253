import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  maxLength?: number;
}

export function SearchField({ value, onChangeText, placeholder, maxLength }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-xl bg-muted pl-3">
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        maxLength={maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ fontSize: 14 }}
      />
      {value !== '' && (
        <IconButton icon="close-circle" size={18} label={t('actions.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
