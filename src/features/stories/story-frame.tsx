import type { Story } from '@salterio/core/contracts/stories';
import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/confirm';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { openProfile, PersonAvatar } from '@/features/people/person-avatar';
import { SafetyMenu } from '@/features/people/safety-menu';
import { useIsOnScreen } from '@/hooks/use-is-on-screen';
import { useTimeAgo } from '@/hooks/use-time-ago';
import { goBack } from '@/lib/navigation';

import { storyActions } from './store';
import { deleteStory } from './stories-api';
import { StoryMedia } from './story-media';

const HOLD_MS = 250;
const CONTROL = { kind: 'plain', tone: 'text', size: 42 } as const;

type BarsProps = { count: number; place: number; progress: SharedValue<number> };

function Bars({ count, place, progress }: BarsProps) {
  const { t } = useTranslation();
  const filling = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <XStack
      accessible
      role="img"
      aria-label={t('stories.place', { place: place + 1, total: count })}
      gap={3}
      paddingHorizontal={4}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.bar, index < place && styles.filled]}>
          {index === place && <Animated.View style={[styles.filled, filling]} />}
        </View>
      ))}
    </XStack>
  );
}

type Props = {
  story: Story;
  /** All the stories of its author. */
  siblings: Story[];
  muted: boolean;
  onMute: (muted: boolean) => void;
  onStep: (step: 1 | -1) => void;
};

/** One story on the whole screen. A tap on either side steps, and holding pauses. */
export function StoryFrame({ story, siblings, muted, onMute, onStep }: Props) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const ago = useTimeAgo(story.createdAt);
  const progress = useSharedValue(0);
  const [paused, setPaused] = useState(false);
  const [held, setHeld] = useState(false);
  const [menuOpen, setMenuOpen] = useState(false);
  const playing = useIsOnScreen() && !paused && !held;
  useEffect(() => storyActions.markSeen(story), [story]);

  async function remove() {
    const confirmed = await askToConfirm({
      title: t('stories.deleteTitle'),
      message: t('stories.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) await deleteStory(story.id);
  }

  return (
    <>
      <StoryMedia
        story={story}
        playing={playing}
        muted={muted}
        progress={progress}
        onEnd={() => onStep(1)}
        onInterrupted={() => setPaused(true)}
      />
      <View style={[StyleSheet.absoluteFill, styles.sides]}>
        {([-1, 1] as const).map((step) => (
          <Pressable
            key={step}
            role="button"
            aria-label={t(step === 1 ? 'stories.next' : 'stories.previous')}
            style={{ flex: step === 1 ? 2 : 1 }}
            delayLongPress={HOLD_MS}
            onLongPress={() => setHeld(true)}
            onPressOut={() => setHeld(false)}
            onPress={() => onStep(step)}
          />
        ))}
      </View>
      <LinearGradient
        colors={['#000000CC', '#00000099', '#00000000']}
        locations={[0, 0.65, 1]}
        style={[
          styles.head,
          { paddingTop: top + 10, paddingLeft: left + 8, paddingRight: right + 8 },
        ]}>
        <Bars count={siblings.length} place={siblings.indexOf(story)} progress={progress} />
        <XStack alignItems="center">
          <Tap feel="row" style={styles.author} onPress={() => openProfile(story.authorId)}>
            <PersonAvatar person={story.author} size={36} />
            <YStack flex={1} minWidth={0}>
              <Text variant="row" numberOfLines={1}>
                {story.author.displayName}
              </Text>
              <Text variant="detail" numberOfLines={1}>
                {ago}
              </Text>
            </YStack>
          </Tap>
          {story.mediaKind === 'video' && (
            <IconButton
              {...CONTROL}
              icon={muted ? 'volume-mute' : 'volume-high'}
              label={t(muted ? 'stories.soundOn' : 'stories.soundOff')}
              onPress={() => onMute(!muted)}
            />
          )}
          <IconButton
            {...CONTROL}
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'stories.resume' : 'stories.pause')}
            onPress={() => setPaused(!paused)}
          />
          <IconButton
            {...CONTROL}
            icon="ellipsis-horizontal"
            label={t('stories.options')}
            onPress={() => {
              setPaused(true);
              setMenuOpen(true);
            }}
          />
          <IconButton {...CONTROL} icon="close" label={t('common.close')} onPress={goBack} />
        </XStack>
      </LinearGradient>
      <SafetyMenu
        person={story.author}
        target={{ targetType: 'story', targetId: story.id }}
        removal={{ label: t('stories.delete'), run: remove }}
        open={menuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row' },
  head: { position: 'absolute', top: 0, left: 0, right: 0, gap: 8, paddingBottom: 32 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 4 },
  bar: { flex: 1, height: 3, borderRadius: 2, overflow: 'hidden', backgroundColor: '#FFFFFF59' },
  filled: { height: 3, backgroundColor: '#FFFFFF' },
});
