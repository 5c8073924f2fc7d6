import type { Story } from '@salterio/core/contracts/stories';
import { PHOTO_STORY_SECONDS } from '@salterio/core/rules/stories';
import { useEvent, useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/states';
import { useMediaLink } from '@/features/media/use-media-link';
import { useSettled } from '@/hooks/use-settled';
import { mediaSource } from '@/lib/media-source';

import { FILL } from './video-preview';

const VIDEO_TICK_SECONDS = 0.25;
/** A ready video also stands still for a moment as it starts, and before it says that it buffers. */
const STALLED_MS = 1000;

type Props = {
  story: Story;
  playing: boolean;
  muted: boolean;
  /** How much has played, from 0 to 1. */
  progress: SharedValue<number>;
  onEnd: () => void;
  /** A call or another app has paused the video. */
  onInterrupted: () => void;
};

// The bar tells the time that is left, so it moves even where motion is reduced.
const steadily = (share: number, duration: number) =>
  withTiming(share, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });

function Unready({ failed }: { failed: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, { justifyContent: 'center' }]}>
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.failed')}
          hint={t('stories.failedHint')}
        />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color="#FFFFFF" />
      )}
    </View>
  );
}

function Photo({ story, playing, progress, onEnd }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (!playing || state !== 'shown') return;
    const leftMs = (1 - progress.get()) * PHOTO_STORY_SECONDS * 1000;
    progress.set(steadily(1, leftMs));
    const timer = setTimeout(() => end(), leftMs);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [playing, state, progress]);

  return (
    <>
      <Image
        source={mediaSource(story.mediaUrl)}
        accessibilityLabel={t('wall.photoBy', { name: story.author.displayName })}
        contentFit="contain"
        // A story must not outlive its day in the device's cache.
        cachePolicy="memory"
        style={FILL}
        onLoad={() => setState('shown')}
        onError={() => setState('failed')}
      />
      {state !== 'shown' && <Unready failed={state === 'failed'} />}
    </>
  );
}

function steer(player: VideoPlayer, playing: boolean, muted: boolean) {
  player.muted = muted;
  if (playing) player.play();
  else player.pause();
}

function LinkedVideo(props: Props & { uri: string }) {
  const { uri, playing, muted, progress, onEnd } = props;
  const player = useVideoPlayer(uri, (created) => {
    created.timeUpdateEventInterval = VIDEO_TICK_SECONDS;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const ready = status === 'readyToPlay';

  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.duration > 0)
      progress.set(steadily(currentTime / player.duration, VIDEO_TICK_SECONDS * 1000));
  });
  useEffect(() => {
    if (ready) steer(player, playing, muted);
  }, [player, ready, playing, muted]);

  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const isInterrupted = useSettled(playing && ready && !isPlaying, STALLED_MS);
  const onInterrupted = useEffectEvent(props.onInterrupted);
  useEffect(() => {
    if (isInterrupted) onInterrupted();
  }, [isInterrupted]);

  return (
    <>
      <VideoView
        player={player}
        playsInline
        nativeControls={false}
        contentFit="contain"
        surfaceType="textureView"
        style={FILL}
      />
      {(status === 'loading' || status === 'error') && <Unready failed={status === 'error'} />}
    </>
  );
}

function Video(props: Props) {
  const { data: uri, isError } = useMediaLink(props.story.mediaId);
  return uri ? <LinkedVideo {...props} uri={uri} /> : <Unready failed={isError} />;
}

export function StoryMedia(props: Props) {
  return props.story.mediaKind === 'video' ? <Video {...props} /> : <Photo {...props} />;
}
