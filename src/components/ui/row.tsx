import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { Tap } from './tap';
import { Text } from './text';

type Props = {
  title: string;
  subtitle?: string;
  /** A Cover, an Avatar or a number. */
  leading?: ReactNode;
  /** Shown at the end, as part of what is pressed. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  current?: boolean;
  onPress?: () => void;
  onPressIn?: () => void;
  onLongPress?: () => void;
};

/** A list's row. Its fill reaches a little into the gutter, so that its picture lines up. */
export function Row(props: Props) {
  const { title, subtitle, leading, trailing, actions, children, current, ...press } = props;
  const colors = useColors();
  const content = (
    <>
      {leading}
      <YStack flex={1} gap={2} minWidth={0}>
        <Text variant="row" tone={current ? 'accent' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </YStack>
      {trailing}
    </>
  );

  return (
    <XStack
      alignItems="center"
      marginHorizontal={-8}
      borderRadius={RADIUS.field}
      backgroundColor={current ? colors.accentSoft : 'transparent'}>
      {press.onPress ? (
        <Tap feel="row" style={styles.content} {...press}>
          {content}
        </Tap>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </XStack>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
});
