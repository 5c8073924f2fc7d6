import type { SongHit } from '@salterio/core/contracts/songs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover, hueOf } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { queryClient } from '@/lib/queries';

import { songQuery } from './use-song';

export const openSong = (id: string, key?: string) =>
  router.push({ pathname: '/song/[id]', params: { id, ...(key && { key }) } });

type CoverProps = { song: Pick<SongHit, 'title' | 'category'>; size?: number };

export function SongCover({ song, size }: CoverProps) {
  const icon = song.category === 'hymn' ? 'book' : 'musical-notes';
  return <Cover hue={hueOf(song.title)} icon={icon} size={size} />;
}

type RowProps = {
  song: Omit<SongHit, 'ownerId'>;
  actions?: ReactNode;
  children?: ReactNode;
  onPress?: () => void;
};

export function SongRow({ song, actions, children, onPress }: RowProps) {
  const { t } = useTranslation();
  const opening = {
    // The chart is read while the finger is still down.
    onPressIn: () => void queryClient.prefetchQuery(songQuery(song.id)),
    onPress: () => openSong(song.id),
  };
  return (
    <View testID="song-row">
      <Row
        title={song.title}
        subtitle={song.artist || t('songs.unknownArtist')}
        leading={<SongCover song={song} />}
        trailing={<Tag label={song.originalKey} />}
        actions={actions}
        {...(onPress ? { onPress } : opening)}>
        {song.matchedLine ? (
          <Text variant="detail" tone="accent" numberOfLines={2}>
            {t('songs.quoted', { line: song.matchedLine.replace(/[«»“”"]/g, '') })}
          </Text>
        ) : null}
        {children}
      </Row>
    </View>
  );
}
