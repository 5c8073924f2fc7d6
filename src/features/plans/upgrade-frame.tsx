import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { useReducedMotion } from '@/components/ui/motion';
import type { SheetControl } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS, WIDE_FROM } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

type Props = SheetControl & { title: string; footer?: ReactNode; children: ReactNode };

/** A sheet in a native modal, which covers whatever sheet the offer came from. */
export function UpgradeFrame({ open, onClose, title, footer, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const still = useReducedMotion();
  return (
    <Modal
      isVisible={open}
      animationIn={still ? 'fadeIn' : 'slideInUp'}
      animationOut={still ? 'fadeOut' : 'slideOutDown'}
      backdropColor={colors.scrim}
      backdropOpacity={1}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      style={[styles.modal, { paddingTop: insets.top + GUTTER }]}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}>
      <YStack
        width="100%"
        maxWidth={WIDE_FROM}
        flexShrink={1}
        paddingBottom={Math.max(insets.bottom, 12)}
        borderTopLeftRadius={RADIUS.sheet}
        borderTopRightRadius={RADIUS.sheet}
        backgroundColor={colors.page}>
        <XStack alignItems="center" paddingLeft={GUTTER + 2} padding={10}>
          <Text role="heading" variant="heading" flex={1}>
            {title}
          </Text>
          <IconButton
            kind="neutral"
            size={30}
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </XStack>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <YStack gap={8} paddingHorizontal={GUTTER} paddingTop={8}>
          {footer}
        </YStack>
      </YStack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, alignItems: 'center', justifyContent: 'flex-end' },
  content: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
