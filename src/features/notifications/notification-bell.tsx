import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { useUnreadCount } from './notifications-api';

export function NotificationBell() {
  const { t } = useTranslation();
  const colors = useColors();
  const count = useUnreadCount();
  return (
    <View position="relative">
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('notifications.unread', { amount: count }) : t('notifications.title')}
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View
          aria-hidden
          position="absolute"
          top={-1}
          right={-2}
          minWidth={19}
          paddingHorizontal={5}
          paddingVertical={2}
          pointerEvents="none"
          borderRadius={RADIUS.pill}
          backgroundColor={colors.accent}>
          <Text
            variant="caption"
            tone="onAccent"
            textAlign="center"
            tabular
            allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}
