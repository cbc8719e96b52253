import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParamList } from '../shared/navigation/routes';
import { MAX_TAB_FONT_SCALE, MIN_BOTTOM_INSET, TAB_BAR_HEIGHT } from '../shared/theme/tokens';
import { Icon } from '../shared/ui/Icon';
import { Text } from '../shared/ui/Text';
import { Touchable } from '../shared/ui/Touchable';

const TABS = {
  Inbox: { labelKey: 'tabs.inbox', icon: 'file-tray' },
  Wallet: { labelKey: 'tabs.wallet', icon: 'wallet' },
  Members: { labelKey: 'tabs.members', icon: 'people' },
  Settings: { labelKey: 'tabs.settings', icon: 'settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  function selectTab({ key, name }: { key: string; name: string }) {
    // Lists listen to tabPress to scroll to their top.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      className="items-center border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_INSET) }}
    >
      <View role="tablist" className="w-full max-w-content flex-row">
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TABS[route.name as keyof TabParamList];
          const isSelected = index === state.index;
          const color = isSelected ? 'foreground' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              // On iOS, a long press shows the label at the user's full text size.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => selectTab(route)}
              className="flex-1"
            >
              <View className="items-center justify-center gap-1" style={{ height: TAB_BAR_HEIGHT }}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <Text
                  variant="badge"
                  weight="semibold"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
                >
                  {t(labelKey)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
