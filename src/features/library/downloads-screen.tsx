import type { Favorite } from '@salterio/core/contracts/library';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/features/sync/collection';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { favorites } from './collections';
import { DownloadUsage } from './download-usage';
import { FavoriteRow } from './favorite-row';
import { favoriteActions } from './favorites';
import { LibraryList } from './library-list';
import { NoFavorites } from './no-favorites';

function DownloadToggle({ favorite }: { favorite: Favorite }) {
  const { t } = useTranslation();
  const { title, downloadedAt } = favorite;
  return downloadedAt ? (
    <IconButton
      kind="plain"
      tone="secondary"
      icon="trash-outline"
      label={t('library.downloads.remove', { title })}
      onPress={() => favoriteActions.removeDownload(favorite).catch(toast.error)}
    />
  ) : (
    <IconButton
      kind="soft"
      icon="download-outline"
      label={t('library.downloads.get', { title })}
      onPress={() => favoriteActions.download([favorite]).catch(toast.error)}
    />
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const songs = useRecords(favorites).filter(({ ownerId }) => ownerId !== account?.id);
  return (
    <Screen title={t('library.downloads.title')} scroll={false}>
      <LibraryList
        songs={songs}
        header={account && <DownloadUsage songs={songs} />}
        empty={<NoFavorites icon="download-outline" title={t('library.downloads.none')} />}
        renderItem={(favorite) => (
          <FavoriteRow favorite={favorite} actions={<DownloadToggle favorite={favorite} />} />
        )}
      />
    </Screen>
  );
}
