import type { Account } from '@salterio/core/contracts/accounts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group, GroupRow } from '@/components/ui/group';

export function CommunityGroup({ account: { id, role } }: { account: Account }) {
  const { t } = useTranslation();
  return (
    <Group title={t('common.tabs.community')}>
      <GroupRow
        icon="person-outline"
        label={t('more.profile')}
        onPress={() => router.push({ pathname: '/profile/[id]', params: { id } })}
      />
      <GroupRow
        icon="notifications-outline"
        label={t('more.notifications')}
        onPress={() => router.push('/notifications')}
      />
      <GroupRow
        icon="gift-outline"
        label={t('more.invites')}
        onPress={() => router.push('/invites')}
      />
      <GroupRow
        icon="volume-mute-outline"
        label={t('more.blocked')}
        onPress={() => router.push('/blocked')}
      />
      {role === 'moderator' && (
        <GroupRow
          icon="shield-checkmark-outline"
          label={t('more.moderation')}
          onPress={() => router.push('/moderation')}
        />
      )}
    </Group>
  );
}
