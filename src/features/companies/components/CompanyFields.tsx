import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/ui/Card';
import { FormTextField } from '../../../shared/ui/FormTextField';
import {
  derivePeppolId,
  hasDicChecksumError,
  hasIcoChecksumError,
  MAX_NAME_LENGTH,
  type CompanyFormValues,
} from '../companyForm';

interface CompanyFieldsProps {
  form: UseFormReturn<CompanyFormValues>;
  onSubmit: () => void;
}

export function CompanyFields({ form, onSubmit }: CompanyFieldsProps): ReactElement {
  const { t } = useTranslation('companies');
  const { control, setFocus, setValue } = form;
  const [ico, dic] = useWatch({ control, name: ['ico', 'dic'] });

  function updatePeppolId(dicText: string): void {
    const peppolId = derivePeppolId(dicText);
    setValue('peppolId', peppolId, { shouldValidate: peppolId !== '' });
  }

  return (
    <Card className="gap-4 p-4">
      <FormTextField
        control={control}
        name="name"
        label={t('setup.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        textContentType="organizationName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('ico')}
      />
      <FormTextField
        control={control}
        name="ico"
        label={t('setup.ico')}
        hint={t('setup.icoHint')}
        warning={hasIcoChecksumError(ico) ? t('setup.icoWarning') : undefined}
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('dic')}
      />
      <FormTextField
        control={control}
        name="dic"
        label={t('setup.dic')}
        hint={t('setup.dicHint')}
        warning={hasDicChecksumError(dic) ? t('setup.dicWarning') : undefined}
        inputMode="numeric"
        returnKeyType="done"
        onChangeText={updatePeppolId}
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        control={control}
        name="peppolId"
        label={t('setup.peppolId')}
        hint={t('setup.peppolIdHint')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
