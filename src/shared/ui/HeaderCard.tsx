import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

interface HeaderCardProps {
  title: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

/** The first card of every tab. */
export function HeaderCard({ title, accessory, children }: HeaderCardProps): ReactElement {
  return (
    <Card variant="panel" className="px-4 py-2">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {accessory}
      </View>
      {children ? <View className="gap-3 pb-2 pt-1.5">{children}</View> : null}
    </Card>
  );
}
