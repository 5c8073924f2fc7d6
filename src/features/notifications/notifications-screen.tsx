import type { Notification } from '@salterio/core/contracts/notifications';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Cover } from '@/components/ui/cover';
import { PagedList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { membersOnly } from '@/features/people/members-only';
import { PersonAvatar } from '@/features/people/person-avatar';
import { useColors } from '@/hooks/use-colors';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { useTimeAgo } from '@/hooks/use-time-ago';

import { markRead, useNotifications } from './notifications-api';
import { KINDS, openSubject, sentenceOf } from './present';

function Picture({ notification: { kind, actor } }: { notification: Notification }) {
  const { icon, hue } = KINDS[kind];
  if (!actor) return <Cover icon={icon} hue={hue} radius={RADIUS.pill} />;
  return (
    <View position="relative">
      <PersonAvatar person={actor} size={48} />
      <View position="absolute" right={-4} bottom={-4}>
        <Cover icon={icon} hue={hue} size={23} radius={RADIUS.pill} />
      </View>
    </View>
  );
}

function NotificationRow({
  notification,
  unread,
}: {
  notification: Notification;
  unread: boolean;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const ago = useTimeAgo(notification.createdAt);
  return (
    <Tap
      feel="row"
      style={[styles.row, unread && { backgroundColor: colors.accentSoft }]}
      onPress={() => openSubject(notification)}>
      <Picture notification={notification} />
      <YStack flex={1} minWidth={0} gap={2}>
        <Text variant="row" fontWeight={unread ? '600' : '400'}>
          {sentenceOf(notification, t)}
        </Text>
        <Text variant="detail" tone={unread ? 'accent' : 'secondary'}>
          {unread ? `${t('notifications.new')} · ${ago}` : ago}
        </Text>
      </YStack>
    </Tap>
  );
}

/** Those that were unread at any time during this visit, though opening the list marks them read. */
function useNewIds(notifications: Notification[] = []): string[] {
  const [ids, setIds] = useState<string[]>([]);
  const arrived = notifications.flatMap(({ id, readAt }) => (readAt || ids.includes(id) ? [] : id));
  if (arrived.length > 0) setIds([...ids, ...arrived]);
  return ids;
}

function Notifications() {
  const { t } = useTranslation();
  const pages = useNotifications();
  const newIds = useNewIds(pages.data);
  const onScreen = useIsOnScreen();
  const newestUnread = pages.data?.find(({ readAt }) => !readAt)?.id;

  useEffect(() => {
    // If this fails they stay unread, and the next visit tries again.
    if (onScreen && newestUnread) markRead(newestUnread).catch(() => {});
  }, [onScreen, newestUnread]);

  return (
    <Screen title={t('notifications.title')} scroll={false}>
      <PagedList
        pages={pages}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.none')}
            hint={t('notifications.noneHint')}
          />
        }
        renderItem={(notification) => (
          <NotificationRow notification={notification} unread={newIds.includes(notification.id)} />
        )}
      />
    </Screen>
  );
}

export const NotificationsScreen = membersOnly(Notifications);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: -8,
    marginBottom: 6,
    padding: 10,
    borderRadius: RADIUS.field,
  },
});
