import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/schemas';
import { Avatar } from '../../../shared/ui/Avatar';
import { Text } from '../../../shared/ui/Text';

export function AccountSummary({ user }: { user: Schemas['User'] }): ReactElement {
  const { t } = useTranslation('settings');
  const otherEmails = user.emails.filter((email) => email !== user.email);

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={user.email} tone="tint" size={52} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
        <Text variant="caption">{t(`signedInWith.${user.authProvider}`)}</Text>
        {otherEmails.length > 0 && (
          <Text variant="caption">{t('otherEmails', { emails: otherEmails.join(', ') })}</Text>
        )}
      </View>
    </View>
  );
}
