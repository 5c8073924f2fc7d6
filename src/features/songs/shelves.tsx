import { shelfIdSchema, type ShelfId } from '@salterio/core/contracts/songs';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Strip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { SectionTitle } from '@/components/ui/section-title';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GRADIENTS, type Hue } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { useStoredSongs } from '@/features/library/song-store';
import { useIsOffline } from '@/lib/connection';

import { useRecentSongs } from './recently-opened';
import { openSong, SongCover } from './song-row';

export const SHELF_LOOKS: Record<ShelfId, { hue: Hue; icon: IconName }> = {
  worship: { hue: 'violet', icon: 'flame' },
  communion: { hue: 'rose', icon: 'wine' },
  christmas: { hue: 'olive', icon: 'star' },
  easter: { hue: 'clay', icon: 'sunny' },
  children: { hue: 'river', icon: 'balloon' },
};

function ShelfCard({ id }: { id: ShelfId }) {
  const { t } = useTranslation();
  const { hue, icon } = SHELF_LOOKS[id];
  return (
    <Tap onPress={() => router.push({ pathname: '/shelf/[id]', params: { id } })}>
      <LinearGradient
        colors={GRADIENTS[hue]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.2, y: 0.9 }}
        style={styles.shelf}>
        <View position="absolute" right={-14} top={-10} rotate="12deg" opacity={0.28}>
          <Icon name={icon} size={84} color="#FFFFFF" />
        </View>
        <Text variant="heading" color="#FFFFFF">
          {t(`songs.shelves.${id}`)}
        </Text>
      </LinearGradient>
    </Tap>
  );
}

export function ThemeShelves() {
  return (
    <Strip gap={10}>
      {shelfIdSchema.options.map((id) => (
        <ShelfCard key={id} id={id} />
      ))}
    </Strip>
  );
}

export function RecentShelf() {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const stored = useStoredSongs();
  const songs = useRecentSongs().filter(({ id }) => !offline || stored.has(id));
  if (songs.length === 0) return null;
  return (
    <YStack gap={10}>
      <SectionTitle title={t('songs.recent')} />
      <Strip gap={10}>
        {songs.map((song) => (
          <Tap key={song.id} onPress={() => openSong(song.id)}>
            <Card flexDirection="row" alignItems="center" width={176} padding={8} borderRadius={18}>
              <SongCover song={song} size={42} />
              <Text variant="link" flex={1} numberOfLines={2}>
                {song.title}
              </Text>
            </Card>
          </Tap>
        ))}
      </Strip>
    </YStack>
  );
}

const styles = StyleSheet.create({
  shelf: {
    minWidth: 136,
    minHeight: 96,
    justifyContent: 'flex-end',
    padding: 14,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
