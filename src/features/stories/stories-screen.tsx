import { useFocusEffect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ColorScope } from '@/components/ui/color-scope';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Awaited } from '@/features/people/awaited';
import { membersOnly, type Member } from '@/features/people/members-only';
import { goBack } from '@/lib/navigation';

import { firstUnseen, inWatchingOrder } from './order';
import { useSeenIds } from './store';
import { useReels, type Reel } from './stories-api';
import { StoryFrame } from './story-frame';

function Viewer({ reels, authorId }: { reels: Reel[]; authorId: string }) {
  const { t } = useTranslation();
  const seenIds = useSeenIds();
  const focused = useIsFocused();
  // Watching changes the strip's order, so the viewer keeps the one that it opened with.
  const [authorIds] = useState(reels.map(({ author }) => author.id));
  const reelOf = (id: string) => reels.find(({ author }) => author.id === id);
  const [storyId, setStoryId] = useState(() => {
    const reel = reelOf(authorId);
    return reel && (firstUnseen(reel, seenIds) ?? reel.stories[0]).id;
  });
  // A browser starts a video by itself only without sound.
  const [muted, setMuted] = useState(Platform.OS === 'web');

  const stories = authorIds.flatMap((id) => reelOf(id)?.stories ?? []);
  const place = stories.findIndex(({ id }) => id === storyId);
  const vanished = !!storyId && place < 0;
  useFocusEffect(
    useCallback(() => {
      if (vanished) goBack();
    }, [vanished]),
  );

  if (place < 0) {
    return (
      <Screen kind="modal" title="">
        {!vanished && (
          <EmptyState icon="time-outline" title={t('stories.gone')} hint={t('stories.goneHint')} />
        )}
      </Screen>
    );
  }

  const story = stories[place];
  function step(by: 1 | -1) {
    if (place + by === stories.length) goBack();
    else if (place + by >= 0) setStoryId(stories[place + by].id);
  }

  return (
    <ColorScope scheme="dark">
      {focused && <StatusBar style="light" />}
      <GestureDetector
        gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(goBack)}>
        <View collapsable={false} style={styles.stage}>
          <StoryFrame
            key={story.id}
            story={story}
            siblings={stories.filter((other) => other.authorId === story.authorId)}
            muted={muted}
            onMute={setMuted}
            onStep={step}
          />
        </View>
      </GestureDetector>
    </ColorScope>
  );
}

function Stories({ account }: Member) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useReels();
  const seenIds = useSeenIds();
  if (query.data)
    return <Viewer authorId={id} reels={inWatchingOrder(query.data, account.id, seenIds)} />;
  return (
    <Screen kind="modal" title="">
      <Awaited query={query} gone={t('stories.gone')} />
    </Screen>
  );
}

export const StoriesScreen = membersOnly(Stories);

const styles = StyleSheet.create({ stage: { flex: 1, backgroundColor: '#000000' } });
