import { parseChordPro } from '@salterio/core/chart/read-text';
import type { ChartView } from '@salterio/core/chart/view';
import type { Song } from '@salterio/core/contracts/songs';
import { keyName } from '@salterio/core/music/key';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/confirm';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import type { SheetControl } from '@/components/ui/sheet';
import { useRecord } from '@/features/sync/collection';
import { goBack } from '@/lib/navigation';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { ownSongs } from './collections';
import { ownSongActions } from './own-songs';
import { useShareItems } from './share-charts';

type Items = readonly (MenuItem | false | null | undefined)[];

type Props = SheetControl & {
  song: Song;
  /** The key, capo and notation on screen, which is what gets shared. */
  view: ChartView;
  /** The screen's own entries, which come first. */
  items?: Items;
};

export function SongMenu({ song, view, items = [], ...control }: Props) {
  const { t } = useTranslation();
  const { id, title } = song;
  const own = useRecord(ownSongs, id);
  const churchId = useAccount()?.churchId ?? null;
  const shared = own?.churchId === churchId;
  const shareItems = useShareItems(() => ({
    title,
    songs: [{ chart: parseChordPro(song.chordPro, song.language), view }],
  }));

  async function toggleSharing() {
    await ownSongActions.shareWith(id, shared ? null : churchId);
    toast.show(t(shared ? 'library.own.nowPrivate' : 'library.own.nowShared'));
  }

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('library.own.deleteTitle', { title }),
      message: t('library.own.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!confirmed) return;
    await ownSongActions.remove(id);
    goBack();
  }

  return (
    <MenuSheet
      {...control}
      title={title}
      subtitle={song.artist}
      items={[
        ...items,
        {
          icon: 'create-outline',
          label: t(own ? 'common.edit' : 'library.own.makeVersion'),
          hint: own ? undefined : t('library.own.makeVersionHint'),
          onPress: () =>
            router.push({
              pathname: '/song-editor',
              params: { id, ...(!own && view.key && { key: keyName(view.key) }) },
            }),
        },
        own &&
          churchId !== null && {
            icon: shared ? 'lock-closed-outline' : 'people-outline',
            label: t(shared ? 'library.own.makePrivate' : 'library.own.shareWithChurch'),
            onPress: () => toggleSharing().catch(toast.error),
          },
        ...shareItems,
        own && {
          icon: 'trash-outline',
          label: t('common.delete'),
          danger: true,
          onPress: () => remove().catch(toast.error),
        },
      ]}
    />
  );
}
