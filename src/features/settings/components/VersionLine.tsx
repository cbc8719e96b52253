import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/ui/Text';

export function VersionLine(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <Text variant="caption" className="py-2 text-center">
      {t('version', { version: Constants.expoConfig?.version ?? '' })}
    </Text>
  );
}
