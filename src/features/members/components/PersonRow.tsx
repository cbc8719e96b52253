import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../shared/ui/IconButton';
import { Text } from '../../../shared/ui/Text';

interface PersonRowProps {
  email: string;
  description: string;
  leading: ReactNode;
  pill: ReactNode;
  menu?: { label: string; onPress: () => void };
}

/** A member or an invite. The pill is on the second line, so that the address has the whole first one. */
export function PersonRow({ email, description, leading, pill, menu }: PersonRowProps): ReactElement {
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-4 py-2.5">
      {leading}
      <View className="flex-1 gap-1">
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {pill}
          <Text variant="caption" className="shrink">
            {description}
          </Text>
        </View>
      </View>
      {menu && (
        <View className="-ml-2.5 -mr-3.5">
          <IconButton icon="ellipsis-vertical" size={18} label={menu.label} onPress={menu.onPress} />
        </View>
      )}
    </View>
  );
}
