import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { setLanguagePreference, useLanguagePreference, type LanguagePreference } from '../../../locales/i18n';
import { IconTile } from '../../../shared/ui/IconTile';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { Row } from '../../../shared/ui/Row';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Sheet } from '../../../shared/ui/Sheet';
import { showErrorToast } from '../../../shared/ui/toastStore';

const PREFERENCES: LanguagePreference[] = ['device', 'sk', 'en'];

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const currentPreference = useLanguagePreference();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPreference(preference: LanguagePreference): void {
    setIsSheetOpen(false);
    setLanguagePreference(preference).catch(showErrorToast);
  }

  return (
    <>
      <Row
        title={t('language.title')}
        description={t(`language.${currentPreference}`)}
        leading={<IconTile icon="language-outline" />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('language.title')}>
        <View role="radiogroup" aria-label={t('language.title')}>
          <RowGroup>
            {PREFERENCES.map((preference) => (
              <RadioRow
                key={preference}
                title={t(`language.${preference}`)}
                isSelected={preference === currentPreference}
                onPress={() => selectPreference(preference)}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
