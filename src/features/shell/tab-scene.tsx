import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A phone detaches the tabs behind. A browser would go on painting them and let keys reach them. */
export function TabScene({ children }: { children: ReactNode }) {
  return <View style={useIsFocused() ? styles.inFront : styles.behind}>{children}</View>;
}

const styles = StyleSheet.create({
  inFront: { flex: 1 },
  behind: { flex: 1, ...Platform.select({ web: { contentVisibility: 'hidden' } }) },
});
