import { View } from 'react-native';

import type { VisualProps } from './visual';
import { CentsReadout, NoteReadout } from '../readouts';

/** For a phone on the floor or on a far music stand. */
export function LargeText({ width, height }: VisualProps) {
  const size = Math.min(0.58 * width, 0.68 * height);
  return (
    <View>
      <NoteReadout size={size} />
      <CentsReadout fontSize={Math.round(0.25 * size)} />
    </View>
  );
}
