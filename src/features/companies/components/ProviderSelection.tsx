import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../providers/session/useSession';
import { getServiceInfoQuery } from '../../../shared/api/sharedQueries';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { FieldMessage } from '../../../shared/ui/FieldMessage';
import { openWebPage } from '../../../shared/ui/openLink';
import { Text } from '../../../shared/ui/Text';
import { showErrorToast } from '../../../shared/ui/toastStore';
import { useCheckRegistration } from '../api/companyMutations';

export function ProviderSelection({ companyId }: { companyId: string }): ReactElement {
  const { t } = useTranslation('companies');
  const taxPortalUrl = useQuery(getServiceInfoQuery(useApi())).data?.taxPortalUrl;
  const check = useCheckRegistration(companyId);
  const isStillUnlisted = check.data?.registrationStep === 'select_provider';

  return (
    <>
      <Text color="secondary">{t('registration.provider.text')}</Text>
      {taxPortalUrl !== undefined && (
        <Button
          label={t('registration.provider.openPortal')}
          trailingIcon="open-outline"
          onPress={() => openWebPage(taxPortalUrl)}
        />
      )}
      <Button
        variant="outline"
        label={t('registration.provider.check')}
        isLoading={check.isPending}
        onPress={() => check.mutate(undefined, { onError: showErrorToast })}
      />
      {isStillUnlisted && <FieldMessage warning={t('registration.provider.notListed')} />}
      <Banner
        tone="neutral"
        icon="swap-horizontal"
        title={t('registration.provider.switchTitle')}
        message={t('registration.provider.switchText')}
      />
    </>
  );
}
