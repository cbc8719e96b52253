import type { ReactElement, ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import type { ColorToken } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-[62px] flex-row items-center gap-3 px-4 py-2.5';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  titleColor?: ColorToken;
  titleLineCount?: number;
  /** Defaults to true for a pressable row without trailing content. */
  hasChevron?: boolean;
}

export function Row(props: RowProps): ReactElement {
  const { title, description, leading, trailing, onPress, titleColor, titleLineCount = 2, hasChevron, ...rest } = props;
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {trailing}
      {(hasChevron ?? (onPress && !trailing)) && <Icon name="chevron-forward" size={18} color="caption" />}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASS_NAME} {...rest}>
      {content}
    </Touchable>
  );
}
