import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { haptics } from '@/lib/haptics';

import { Icon, type IconName } from './icon';
import { Tap } from './tap';
import { Text } from './text';

type ChipProps = {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that acts instead of choosing. */
  selected?: boolean;
  onPress: () => void;
  'aria-label'?: string;
};

export function Chip({ label, icon, selected, onPress, ...props }: ChipProps) {
  const colors = useColors();
  const tone = selected ? 'accent' : 'secondary';
  return (
    <Tap
      {...props}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={styles.target}
      onPress={() => {
        haptics.select();
        onPress();
      }}>
      <XStack
        minHeight={32}
        paddingHorizontal={13}
        gap={5}
        alignItems="center"
        justifyContent="center"
        borderRadius={RADIUS.pill}
        borderWidth={1}
        borderColor={selected ? colors.accent : colors.hairline}
        backgroundColor={selected ? colors.accentSoft : colors.card}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="link" tone={tone}>
          {label}
        </Text>
      </XStack>
    </Tap>
  );
}

/** One line of chips or cards that scrolls sideways, out to the edges of a padded screen. */
export function Strip({ children, gap = 8 }: { children: ReactNode; gap?: number }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={{ gap, paddingHorizontal: GUTTER }}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
});
