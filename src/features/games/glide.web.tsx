import { View, type ViewStyle } from 'react-native';

import type { GlideProps } from './glide';

/** The browser's own transition, which spares Reanimated's work on every step of every piece. */
export function Glide({ ms, style, children }: GlideProps) {
  const gliding = { transition: `transform ${ms}ms linear`, willChange: 'transform' } as ViewStyle;
  return <View style={[gliding, style]}>{children}</View>;
}
