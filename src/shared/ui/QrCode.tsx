import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useColors } from '../theme/useColors';

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

/** Dark on white in both themes, because bank apps do not scan inverted codes. The padding is the quiet zone. */
export function QrCode({ value, label, size = 220 }: QrCodeProps): ReactElement {
  const colors = useColors();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-2xl border border-border bg-paper p-4"
    >
      <QRCode value={value} size={size} color={colors['on-paper']} backgroundColor={colors.paper} />
    </View>
  );
}
