import Slider from '@react-native-community/slider';
import { XStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MIN_TARGET } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { clockText } from './clock-text';
import type { TrackPlayer } from './use-tracks';

type Props = { player: TrackPlayer; /** More buttons, at the end. */ children?: ReactNode };

/** Play, pause and a slider through the clip. */
export function Transport({ player, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  // While a finger holds the thumb, the playing position must not pull it away.
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const { ready, playing, position, seconds } = player;

  return (
    <XStack alignItems="center" gap={8}>
      <IconButton
        kind="primary"
        size={50}
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'harmonizer.pause' : 'harmonizer.play')}
        disabled={!ready}
        onPress={player.toggle}
      />
      <Slider
        aria-label={t('harmonizer.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(seconds)}
        aria-valuenow={Math.floor(position)}
        disabled={!ready}
        maximumValue={seconds || 1}
        value={heldAt ?? position}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.inset}
        thumbTintColor={colors.accent}
        style={{ flex: 1, height: MIN_TARGET }}
        onSlidingStart={() => setHeldAt(position)}
        onSlidingComplete={(chosen) => {
          setHeldAt(null);
          player.seek(chosen);
        }}
      />
      <Text variant="detail" tone="secondary" tabular>
        {ready ? `${clockText(position)} / ${clockText(seconds)}` : t('common.loading')}
      </Text>
      {children}
    </XStack>
  );
}
