import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui/Button';

interface PickerActionsProps {
  onEnterCode: () => void;
  onAddCompany: () => void;
}

export function PickerActions({ onEnterCode, onAddCompany }: PickerActionsProps): ReactElement {
  const { t } = useTranslation('companies');

  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button variant="outline" label={t('invite.enterCode')} onPress={onEnterCode} className="grow px-3" />
      <Button size="small" icon="add" label={t('picker.add')} onPress={onAddCompany} className="min-h-12 grow px-3" />
    </View>
  );
}
