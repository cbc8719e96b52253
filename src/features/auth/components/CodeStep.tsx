import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from './CodeForm';
import { StepLayout } from './StepLayout';

interface CodeStepProps extends ComponentProps<typeof CodeForm> {
  screenTitle: string;
  description: string;
}

export function CodeStep({ screenTitle, description, ...formProps }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <StepLayout screenTitle={screenTitle} icon="keypad-outline" title={t('code.title')} description={description}>
      <CodeForm {...formProps} />
    </StepLayout>
  );
}
