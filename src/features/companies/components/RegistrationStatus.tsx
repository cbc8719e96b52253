import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { Card } from '../../../shared/ui/Card';
import { StatusPill } from '../../../shared/ui/StatusPill';
import { Text } from '../../../shared/ui/Text';
import { useAnnouncement } from '../../../shared/ui/useAnnouncement';
import { STATUS_TONES } from '../statusTones';
import { SupportRequest } from './SupportRequest';

function getSummaryKey({ status, registrationStep, permissions }: Schemas['Company']) {
  if (status !== 'pending_registration') return status;
  if (registrationStep === 'activating' || registrationStep === 'already_registered') return registrationStep;
  return permissions.canManage ? 'pending' : 'pendingForMember';
}

export function RegistrationStatus({ company }: { company: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation('companies');
  const summaryKey = getSummaryKey(company);
  const title = t(`registration.summary.${summaryKey}.title`);
  const text = t(`registration.summary.${summaryKey}.text`);
  useAnnouncement(title);

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill label={t(`status.${company.status}`)} tone={STATUS_TONES[company.status]} />
        <Text variant="caption" selectable>
          {company.peppolId}
        </Text>
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {summaryKey === 'already_registered' || summaryKey === 'suspended' ? (
        <SupportRequest text={text} dic={company.dic} />
      ) : (
        <Text color="secondary">{text}</Text>
      )}
    </Card>
  );
}
