import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { getServiceInfoQuery } from '../../../shared/api/sharedQueries';
import { Button } from '../../../shared/ui/Button';
import { composeEmail } from '../../../shared/ui/openLink';
import { Text } from '../../../shared/ui/Text';

/** Explains a registration step that only support can resolve, and offers the support address. */
export function SupportRequest({ text, dic }: { text: string; dic: string }): ReactElement {
  const { t } = useTranslation('companies');
  const supportEmail = useQuery(getServiceInfoQuery(useApi())).data?.supportEmail;

  return (
    <>
      <Text color="secondary">{text}</Text>
      {supportEmail !== undefined && (
        <Button
          variant="outline"
          icon="mail-outline"
          label={t('registration.writeTo', { email: supportEmail })}
          onPress={() => composeEmail(supportEmail, t('registration.supportSubject', { dic }))}
        />
      )}
    </>
  );
}
