import { useWindowDimensions } from 'react-native';

import { GUTTER } from '@/constants/metrics';

import { Text } from './text';

const LARGEST = 40;
const SPACING_EMS = 0.12;
/** A bold W, the widest letter, with the space after it. */
const LETTER_EMS = 1.08 + SPACING_EMS;

/** A code that someone will type, as large as fits on one line of a card. */
export function ShortCode({ code, testID }: { code: string; testID?: string }) {
  const room = useWindowDimensions().width - 4 * GUTTER;
  const fontSize = Math.min(LARGEST, Math.floor(room / (code.length * LETTER_EMS)));
  return (
    <Text
      testID={testID}
      tone="accent"
      fontSize={fontSize}
      fontWeight="800"
      letterSpacing={fontSize * SPACING_EMS}
      textAlign="center"
      userSelect="text"
      allowFontScaling={false}>
      {code}
    </Text>
  );
}
