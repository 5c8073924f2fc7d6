import type { Song } from '@salterio/core/contracts/songs';
import { XStack, YStack } from '@tamagui/stacks';

import { Text } from '@/components/ui/text';
import { SongCover } from '@/features/songs/song-row';

export const COVER_SIZE = 60;
const LONG_TITLE = 18;

/** The large title. Once it has scrolled away, the bar above takes over from it. */
export function SongHeading({ song, scrolledAway }: { song: Song; scrolledAway: boolean }) {
  return (
    <XStack aria-hidden={scrolledAway} alignItems="center" gap={14} paddingBottom={2}>
      <SongCover song={song} size={COVER_SIZE} />
      <YStack flex={1} minWidth={0}>
        <Text
          role="heading"
          aria-level={1}
          variant={song.title.length > LONG_TITLE ? 'section' : 'title'}
          fontWeight="800"
          maxFontSizeMultiplier={1.3}>
          {song.title}
        </Text>
        {song.artist ? (
          <Text variant="row" fontWeight="500" tone="secondary" numberOfLines={2}>
            {song.artist}
          </Text>
        ) : null}
      </YStack>
    </XStack>
  );
}
