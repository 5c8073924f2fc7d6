import { View } from '@tamagui/core';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS } from '@/constants/metrics';

const BLANK_BORDER = 20;

type Props = { value: string; label: string; size?: number };

/** Black on white in either scheme, which is what cameras read best. */
export function QrCode({ value, label, size = 248 }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      alignSelf="center"
      padding={BLANK_BORDER}
      borderRadius={RADIUS.card}
      backgroundColor="#FFFFFF">
      <QRCode value={value} size={size - 2 * BLANK_BORDER} />
    </View>
  );
}
