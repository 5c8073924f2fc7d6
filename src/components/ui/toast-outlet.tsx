import { Portal } from '@tamagui/portal';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, MIN_TARGET } from '@/constants/metrics';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { toast, useCurrentToast } from '@/lib/toast';

import { Rising } from './motion';
import { Tap } from './tap';
import { Text } from './text';

const ABOVE_SHEETS = 1_000_000;

export function ToastOutlet() {
  const current = useCurrentToast();
  const insets = useSafeAreaInsets();
  // Above the tab bar and the dock, except where that would be the middle of a short screen.
  const lift = Math.min(150, useWindowDimensions().height * 0.18);
  const place = useKeyboardOpen() ? { top: insets.top + 64 } : { bottom: insets.bottom + lift };
  if (!current) return null;
  const { text, action } = current;
  return (
    <Portal zIndex={ABOVE_SHEETS}>
      <View style={[styles.line, place]}>
        <Rising key={text} role="status" style={styles.pill}>
          <Text variant="link" color="#FFFFFF" flexShrink={1} paddingVertical={12}>
            {text}
          </Text>
          {action && (
            <Tap
              style={styles.action}
              onPress={() => {
                toast.hide();
                action.onPress();
              }}>
              <Text variant="button" color="#8CCBFF">
                {action.label}
              </Text>
            </Tap>
          )}
        </Rising>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    maxWidth: 304,
    minHeight: MIN_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 18,
    borderRadius: 22,
    backgroundColor: '#303036',
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  action: { justifyContent: 'center' },
});
