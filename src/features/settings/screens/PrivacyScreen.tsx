import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import { InfoRow } from '../../../shared/ui/InfoRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';

const TOPICS = [
  { key: 'encryption', icon: 'lock-closed-outline', tone: 'success' },
  { key: 'push', icon: 'notifications-outline', tone: 'info' },
  { key: 'tracking', icon: 'eye-off-outline', tone: 'tint' },
  { key: 'device', icon: 'phone-portrait-outline', tone: 'neutral' },
  { key: 'retention', icon: 'trash-outline', tone: 'neutral' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <Screen header={<HeaderBar title={t('privacy.title')} />}>
      <RowGroup>
        {TOPICS.map(({ key, icon, tone }) => (
          <InfoRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`privacy.${key}.title`)}
            text={t(`privacy.${key}.text`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
