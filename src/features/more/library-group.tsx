import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group, GroupRow } from '@/components/ui/group';
import { Tag } from '@/components/ui/tag';
import { useRefusedCount, useUnsentCount } from '@/features/sync/pending';

export function LibraryGroup() {
  const { t } = useTranslation();
  const unsent = useUnsentCount();
  const refused = useRefusedCount();
  const pending =
    refused > 0 ? (
      <Tag tone="danger" label={t('more.refused', { amount: refused })} />
    ) : (
      <Tag tone="paid" label={t('more.unsent', { amount: unsent })} />
    );

  return (
    <Group title={t('more.library')}>
      <GroupRow
        icon="heart-outline"
        label={t('more.favorites')}
        onPress={() => router.push('/favorites')}
      />
      <GroupRow
        icon="document-text-outline"
        label={t('more.ownSongs')}
        onPress={() => router.push('/my-songs')}
      />
      <GroupRow
        icon="cloud-download-outline"
        label={t('more.downloads')}
        onPress={() => router.push('/downloads')}
      />
      <GroupRow
        icon="sync-outline"
        label={t('sync.title')}
        {...(unsent + refused > 0 ? { trailing: pending } : { value: t('more.allSent') })}
        onPress={() => router.push('/pending-changes')}
      />
    </Group>
  );
}
