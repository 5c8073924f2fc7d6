import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useRecords } from '@/features/sync/collection';
import { toast } from '@/lib/toast';

import { favorites } from './collections';
import { FavoriteRow } from './favorite-row';
import { favoriteActions } from './favorites';
import { LibraryList } from './library-list';
import { NoFavorites } from './no-favorites';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const songs = useRecords(favorites);
  return (
    <Screen
      title={t('library.favorites.title')}
      subtitle={songs.length > 0 ? t('library.songCount', { count: songs.length }) : undefined}
      scroll={false}
      actions={
        <IconButton
          icon="download-outline"
          label={t('library.downloads.title')}
          onPress={() => router.push('/downloads')}
        />
      }>
      <LibraryList
        songs={songs}
        empty={<NoFavorites icon="heart-outline" title={t('library.favorites.none')} />}
        renderItem={(favorite) => (
          <FavoriteRow
            favorite={favorite}
            actions={
              <IconButton
                kind="plain"
                icon="heart"
                label={`${t('library.favorites.remove')}: ${favorite.title}`}
                onPress={() => favoriteActions.remove(favorite).catch(toast.error)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
