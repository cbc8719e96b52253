import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Row } from '../../../shared/ui/Row';

interface SoleOwnerCardProps {
  company: Schemas['Company'];
  onTransferOwnership: () => void;
}

/** A company that blocks the deletion of the account, with both ways to resolve it. */
export function SoleOwnerCard({ company, onTransferOwnership }: SoleOwnerCardProps): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { id: companyId, name } = company;
  const closeLabel = t(company.permissions.canRemove ? 'company.remove' : 'company.close');

  return (
    <Card>
      <Row
        title={name}
        description={t('deletion.soleOwner')}
        leading={<Avatar name={name} shape="square" tone="warning" />}
      />
      <View className="flex-row flex-wrap gap-2 px-4 pb-4">
        <Button
          variant="tint"
          size="small"
          label={t('deletion.transferOwnership')}
          aria-label={`${t('deletion.transferOwnership')}: ${name}`}
          onPress={onTransferOwnership}
          className="min-w-[45%] grow"
        />
        <Button
          variant="outline"
          size="small"
          label={closeLabel}
          aria-label={`${closeLabel}: ${name}`}
          onPress={() => navigation.navigate('CloseCompany', { companyId })}
          className="min-w-[45%] grow"
        />
      </View>
    </Card>
  );
}
