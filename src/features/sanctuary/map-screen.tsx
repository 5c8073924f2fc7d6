import { total } from '@salterio/core/games/progress';
import { MAX_STARS } from '@salterio/core/rules/games';
import { faithLeft } from '@salterio/core/sanctuary/faith';
import { STORIES } from '@salterio/core/sanctuary/level';
import { LIVES } from '@salterio/core/sanctuary/state';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { BoardsButton } from '@/features/games/boards-button';
import { Counter } from '@/features/games/counter';
import { GAME_WIDTH } from '@/features/games/layout';
import { STAR } from '@/features/games/stars';
import { useProgress } from '@/features/games/store';
import { useSyncReady } from '@/features/sync/collection';

import { AbilitiesSheet } from './abilities-sheet';
import { FLAME, HEART } from './art/things';
import { frontierOf, LEVELS } from './levels';
import { StoryTrail } from './story-trail';

export function SanctuaryMapScreen() {
  const { t } = useTranslation();
  const progress = useProgress('sanctuary');
  const isLoaded = useSyncReady();
  const [isShopping, setIsShopping] = useState(false);
  const map = useRef<ScrollView>(null);
  const next = frontierOf(progress);

  return (
    <Screen
      title={t('games.names.sanctuary')}
      actions={<BoardsButton game="sanctuary" />}
      scroll={false}
      maxWidth={GAME_WIDTH}
      footer={
        <XStack gap={10}>
          <Button
            large
            kind="soft"
            icon="flame"
            label={t('sanctuary.abilitiesTitle')}
            style={styles.grow}
            onPress={() => setIsShopping(true)}
          />
          {next && isLoaded && (
            <Button
              large
              icon="play"
              label={t('games.level', { number: next.number })}
              style={styles.grow}
              onPress={() => router.push(`/games/sanctuary/${next.number}`)}
            />
          )}
        </XStack>
      }>
      <Card flexDirection="row" justifyContent="space-around" paddingVertical={10}>
        <Counter
          label={t('games.starsLabel')}
          drawing={STAR}
          value={`${total(progress.stars)}/${LEVELS.length * MAX_STARS}`}
        />
        <Counter label={t('sanctuary.lives')} drawing={HEART} value={LIVES} />
        <Counter label={t('sanctuary.faith')} drawing={FLAME} value={faithLeft(progress)} />
      </Card>
      {isLoaded ? (
        <ScrollView
          ref={map}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.stories}>
          {STORIES.map((story) => (
            <View
              key={story}
              onLayout={({ nativeEvent: { layout } }) => {
                if (story === next?.story) map.current?.scrollTo({ y: layout.y, animated: false });
              }}>
              <StoryTrail story={story} progress={progress} />
            </View>
          ))}
        </ScrollView>
      ) : (
        <Skeleton />
      )}
      <AbilitiesSheet open={isShopping} onClose={() => setIsShopping(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  stories: { gap: 14, paddingBottom: 10 },
});
