import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_WIDTH, GUTTER } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { goBack } from '@/lib/navigation';

import { IconButton } from './button';
import { Text } from './text';

/** The page's ground, clear of the status bar, the notch and the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, clear, { backgroundColor: colors.page }]}>
      <LinearGradient colors={[colors.backdrop, colors.page]} style={styles.backdrop} />
      {children}
    </KeyboardAvoidingView>
  );
}

type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A tab has a large title, a pushed screen a way back, and a modal one a way out. */
  kind?: 'tab' | 'pushed' | 'modal';
  /** Icon buttons at the end. */
  actions?: ReactNode;
  onBack?: () => void;
};

export function Header({
  title,
  subtitle,
  kind = 'pushed',
  actions,
  onBack = goBack,
}: HeaderProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const tab = kind === 'tab';
  const roomy = tab
    ? width >= 360 * fontScale
    : title.length * 15 * fontScale < width - (actions ? 170 : 80);
  const sizes = tab ? (['title', 'largeTitle'] as const) : (['heading', 'title'] as const);
  return (
    <XStack
      alignItems="center"
      minHeight={60}
      paddingTop={tab ? 14 : 6}
      paddingBottom={6}
      paddingLeft={tab ? GUTTER : GUTTER - 3}
      paddingRight={GUTTER - 3}>
      {!tab && (
        <IconButton
          icon={kind === 'modal' ? 'close' : 'chevron-back'}
          label={t(kind === 'modal' ? 'common.close' : 'common.back')}
          style={{ marginRight: 8 }}
          onPress={() => onBack()}
        />
      )}
      <YStack flex={1} minWidth={0}>
        {title ? (
          <Text
            role="heading"
            aria-level={1}
            variant={sizes[Number(roomy)]}
            numberOfLines={2}
            maxFontSizeMultiplier={actions && title.length > 16 ? 1.15 : 1.3}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="detail" tone="secondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {actions}
    </XStack>
  );
}

type ScreenProps = HeaderProps & {
  /** False when the content scrolls by itself, as a List does. */
  scroll?: boolean;
  maxWidth?: number;
  /** Pinned under the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

/** A header over a centred column with gutters. */
export function Screen(props: ScreenProps) {
  const { scroll = true, maxWidth = CONTENT_WIDTH, footer, children, ...header } = props;
  const floating = useBottomSpace();
  const bottom = useKeyboardOpen() ? GUTTER : floating;
  const column = { width: '100%', maxWidth, alignSelf: 'center' } as const;
  const content = { ...column, paddingHorizontal: GUTTER, paddingTop: 6 };

  return (
    <Page>
      <YStack {...column}>
        <Header {...header} />
      </YStack>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.grow}>
          <YStack {...content} flexGrow={1} gap={16} paddingBottom={footer ? GUTTER : bottom}>
            {children}
          </YStack>
        </ScrollView>
      ) : (
        <YStack {...content} flex={1} minHeight={0} gap={8}>
          {children}
        </YStack>
      )}
      {footer && (
        <YStack {...content} gap={8} paddingBottom={bottom - 4}>
          {footer}
        </YStack>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // Without a zIndex here, a phone would sink the backdrop behind the page's own colour.
  fill: { flex: 1, zIndex: 0 },
  grow: { flexGrow: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 260, zIndex: -1 },
});
