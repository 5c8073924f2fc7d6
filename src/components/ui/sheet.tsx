import { View } from '@tamagui/core';
import { FocusScope } from '@tamagui/focus-scope';
import { Sheet as TamaguiSheet } from '@tamagui/sheet';
import { XStack, YStack } from '@tamagui/stacks';
import { NavigationContext, NavigationRouteContext } from 'expo-router/react-navigation';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, RADIUS, WIDE_FROM } from '@/constants/metrics';
import { ROUTE_MS } from '@/constants/motion';
import { ColorsContext, useColors } from '@/hooks/use-colors';
import { useDismiss } from '@/hooks/use-dismiss';
import { useKeyboardCover } from '@/hooks/use-keyboard-cover';
import { useSettled } from '@/hooks/use-settled';

import { IconButton } from './button';
import { Text } from './text';

const TALL_PERCENT = 82;

export type SheetControl = { open: boolean; onClose: () => void };

type Props = SheetControl & {
  title: string;
  subtitle?: string;
  /** A fixed height, for content that changes while it is open. Otherwise it fits its content. */
  tall?: boolean;
  /** False when the content scrolls by itself. */
  scroll?: boolean;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A bottom sheet. It exists only while it is open or sliding away. */
export function Sheet(props: Props) {
  const lingering = useSettled(props.open, props.open ? 0 : ROUTE_MS);
  return props.open || lingering ? <MountedSheet {...props} /> : null;
}

function MountedSheet(props: Props) {
  const { open, onClose, title, subtitle, tall, scroll = true, footer, children } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // On phones the sheet is drawn at the app's root, away from its screen's contexts.
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const keyboardCover = useKeyboardCover();
  useDismiss(open, onClose);

  // The keyboard belongs to a field that the sheet is about to cover, or to take away with it.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [open]);

  const content = (
    <YStack gap={14} paddingHorizontal={GUTTER} paddingBottom={8} {...(!scroll && { flex: 1 })}>
      {children}
    </YStack>
  );

  return (
    <TamaguiSheet
      modal
      open={open}
      onOpenChange={(stillOpen: boolean) => stillOpen || onClose()}
      snapPointsMode={tall ? 'percent' : 'fit'}
      snapPoints={tall ? [TALL_PERCENT] : undefined}
      disableDrag={!scroll}
      disableRemoveScroll
      dismissOnSnapToBottom
      // On a phone, a moved sheet stops at the status bar with its footer still under the keys.
      moveOnKeyboardChange={Platform.OS === 'web'}
      transition="sheet">
      <TamaguiSheet.Overlay
        transition="fade"
        backgroundColor={colors.scrim}
        enterStyle={{ opacity: 0 }}
        exitStyle={{ opacity: 0 }}
      />
      <TamaguiSheet.Frame
        maxWidth={WIDE_FROM}
        maxHeight={tall ? undefined : height - insets.top - 2 * GUTTER}
        alignSelf="center"
        borderTopLeftRadius={RADIUS.sheet}
        borderTopRightRadius={RADIUS.sheet}
        boxShadow={`0 0 0 1px ${colors.hairline}`}
        backgroundColor={colors.page}>
        <ColorsContext value={colors}>
          <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
              {/* A focus that waited for idle would take it from a field already being typed in. */}
              <FocusScope loop trapped={open} enabled={open} focusOnIdle={false}>
                <YStack
                  role="dialog"
                  aria-modal
                  aria-label={title}
                  aria-hidden={!open}
                  flexGrow={1}
                  flexShrink={1}
                  minHeight={0}
                  outlineWidth={0}
                  paddingBottom={Math.max(insets.bottom, keyboardCover + 12)}>
                  <View
                    width={40}
                    height={5}
                    marginTop={8}
                    alignSelf="center"
                    borderRadius={RADIUS.pill}
                    backgroundColor={colors.hairline}
                  />
                  <XStack
                    alignItems="center"
                    paddingLeft={GUTTER + 2}
                    paddingRight={10}
                    paddingBottom={8}>
                    <YStack flex={1}>
                      <Text
                        role="heading"
                        variant="heading"
                        numberOfLines={3}
                        maxFontSizeMultiplier={1.3}>
                        {title}
                      </Text>
                      {subtitle ? (
                        <Text
                          variant="detail"
                          tone="secondary"
                          numberOfLines={3}
                          maxFontSizeMultiplier={1.3}>
                          {subtitle}
                        </Text>
                      ) : null}
                    </YStack>
                    <IconButton
                      kind="neutral"
                      size={30}
                      icon="close"
                      label={t('common.close')}
                      onPress={onClose}
                    />
                  </XStack>
                  {scroll ? (
                    <TamaguiSheet.ScrollView flexShrink={1} keyboardShouldPersistTaps="handled">
                      {content}
                    </TamaguiSheet.ScrollView>
                  ) : (
                    content
                  )}
                  {footer && (
                    <YStack gap={8} paddingHorizontal={GUTTER} paddingTop={8}>
                      {footer}
                    </YStack>
                  )}
                </YStack>
              </FocusScope>
            </NavigationRouteContext>
          </NavigationContext>
        </ColorsContext>
      </TamaguiSheet.Frame>
    </TamaguiSheet>
  );
}
