import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';
import logo from '../../../../assets/splash-icon.png';
import { getToday } from '../../../shared/format/dates';
import { useColors } from '../../../shared/theme/useColors';
import { Text } from '../../../shared/ui/Text';
import { IllustrationRow } from './IllustrationRow';

const RING_RADII = [70, 120, 170, 220, 270];
const ROW_HEIGHT = 100;
/** The height of everything on the screen except the illustration's rows, at normal text size. */
const CONTENT_HEIGHT = 540;

const ILLUSTRATION_ROWS = [
  { supplierName: 'Pražiareň Zrnko s.r.o.', number: '20270014', amountCents: 124_050, dueInDays: 12, isPaid: false },
  { supplierName: 'Pekáreň Klások s.r.o.', number: '2026/0871', amountCents: 14_800, dueInDays: -6, isPaid: true },
];

export function SignInHero(): ReactElement {
  const { t } = useTranslation('auth');
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  // On a small screen or with large text, the illustration gives way to the buttons.
  const rowCount = Math.max(0, Math.floor(((height - top - bottom) / fontScale - CONTENT_HEIGHT) / ROW_HEIGHT));

  return (
    <View className="grow overflow-hidden rounded-b-[32px] bg-tint dark:bg-background" style={{ paddingTop: top }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          {RING_RADII.map((radius) => (
            <Circle key={radius} cx="50%" cy="62%" r={radius} fill="none" stroke={colors.primary} opacity={0.16} />
          ))}
        </Svg>
      </View>
      <View className="w-full max-w-content grow self-center px-6 py-4">
        <View className="flex-row items-center gap-2.5">
          <Image source={logo} alt="" aria-hidden style={{ width: 36, height: 36 }} />
          <Text variant="title">{t('appName')}</Text>
        </View>
        <View aria-hidden className="grow justify-center gap-2">
          {ILLUSTRATION_ROWS.slice(0, rowCount).map(({ dueInDays, ...row }, index) => (
            <View key={row.number} style={{ transform: [{ scale: 1 - index * 0.08 }] }}>
              <IllustrationRow {...row} dueDate={addDays(getToday(), dueInDays).toISOString()} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
