import type { Song } from '@salterio/core/contracts/songs';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { useRecord } from '@/features/sync/collection';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';

import { favorites } from './collections';
import { favoriteActions } from './favorites';

export function FavoriteButton({ song }: { song: Song }) {
  const { t } = useTranslation();
  const favorite = useRecord(favorites, song.id);

  function toggle() {
    haptics.select();
    (favorite ? favoriteActions.remove(favorite) : favoriteActions.add(song)).catch(toast.error);
  }

  return (
    <IconButton
      icon={favorite ? 'heart' : 'heart-outline'}
      tone={favorite ? 'accent' : 'text'}
      label={t(favorite ? 'library.favorites.remove' : 'library.favorites.add')}
      onPress={toggle}
    />
  );
}
