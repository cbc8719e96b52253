import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import type { ConfirmOptions } from './useConfirm';

const FADE_IN = FadeIn.duration(150);

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onAnswer } = props;
  const { t } = useTranslation();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <Animated.View entering={FADE_IN} style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-center bg-black/40 px-5 py-16">
          <Card
            variant="panel"
            onAccessibilityEscape={() => onAnswer(false)}
            className="max-h-full w-full max-w-[360px] gap-5 p-5"
          >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              <Text color="secondary">{message}</Text>
            </ScrollView>
            {/* Labels that do not fit side by side wrap into a column, with the confirmation on top. */}
            <View className="flex-row flex-wrap-reverse gap-3">
              <Button
                variant="outline"
                size="small"
                label={cancelLabel ?? t('actions.cancel')}
                onPress={() => onAnswer(false)}
                className="min-w-[45%] grow"
              />
              <Button
                variant={isDestructive ? 'destructive' : 'filled'}
                size="small"
                label={confirmLabel}
                onPress={() => onAnswer(true)}
                className="min-w-[45%] max-w-full grow"
              />
            </View>
          </Card>
        </View>
      </Animated.View>
    </Modal>
  );
}
