import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { Text } from '../../../shared/ui/Text';
import { TONES } from '../../../shared/ui/tones';

const STATE_TONES = { done: TONES.success, current: TONES.primary, upcoming: TONES.neutral };

interface RegistrationStepProps {
  stepNumber: number;
  title: string;
  state: keyof typeof STATE_TONES;
  children?: ReactNode;
}

export function RegistrationStep({ stepNumber, title, state, children }: RegistrationStepProps): ReactElement {
  const { t } = useTranslation('companies');
  const { fillClassName, color } = STATE_TONES[state];

  return (
    <Card className={clsx('gap-3 p-4', state === 'current' && 'border-primary')}>
      <View className="flex-row items-center gap-3">
        <View aria-hidden className={clsx('h-9 w-9 items-center justify-center rounded-full', fillClassName)}>
          {state === 'done' ? (
            <Icon name="checkmark" color={color} />
          ) : (
            <Text variant="label" weight="bold" color={color}>
              {stepNumber}
            </Text>
          )}
        </View>
        <View className="flex-1">
          <Text variant="overline" color={state === 'done' ? 'on-success' : 'caption'}>
            {t(state === 'done' ? 'registration.stepDone' : 'registration.step', { stepNumber })}
          </Text>
          <Text role="heading" variant="label">
            {title}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
