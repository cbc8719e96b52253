import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HeaderBar } from '../../../shared/ui/HeaderBar';
import type { IconName } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { Screen } from '../../../shared/ui/Screen';
import { Text } from '../../../shared/ui/Text';

interface StepLayoutProps {
  screenTitle: string;
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

/** The content starts at the top, so that the keyboard covers neither the field nor the button. */
export function StepLayout(props: StepLayoutProps): ReactElement {
  return (
    <Screen background="surface" header={<HeaderBar title={props.screenTitle} />}>
      <View className="gap-6 px-2 pt-4">
        <View className="items-start gap-2">
          <IconTile icon={props.icon} tone="tint" />
          <Text role="heading" variant="title" className="pt-2">
            {props.title}
          </Text>
          <Text variant="bodyLarge" color="secondary">
            {props.description}
          </Text>
        </View>
        <View className="gap-4">{props.children}</View>
      </View>
    </Screen>
  );
}
