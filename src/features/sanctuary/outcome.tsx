import { ABILITIES } from '@salterio/core/sanctuary/abilities';
import { faithFor, withNextRank } from '@salterio/core/sanctuary/faith';
import { isBossLevel } from '@salterio/core/sanctuary/level';
import { resultOf, starsOf } from '@salterio/core/sanctuary/score';
import type { Game } from '@salterio/core/sanctuary/state';
import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS } from '@/constants/metrics';
import { Art } from '@/features/games/art';
import { Confetti } from '@/features/games/confetti';
import { Motion } from '@/features/games/motion';
import { ScoreSummary } from '@/features/games/score-summary';
import { useProgress } from '@/features/games/store';
import { VerseCard } from '@/features/games/verse-card';

import { AbilitiesSheet } from './abilities-sheet';
import { WORLDS } from './art/worlds';
import { LEVELS } from './levels';

export type Ending = { game: Game; previousBest: number };

function Victory({ game, previousBest }: Ending) {
  const { t } = useTranslation();
  const { score, stars } = resultOf(game);
  const earned = starsOf(game);
  const faith = faithFor(score) - faithFor(previousBest);
  const title = isBossLevel(game.level)
    ? t(`sanctuary.stories.${game.level.story}.ending`)
    : t('sanctuary.won');
  return (
    <>
      <ScoreSummary title={title} score={score} stars={stars} previousBest={previousBest} />
      <XStack flexWrap="wrap" justifyContent="center" gap={6}>
        {(['scroll', 'unharmed'] as const).map((star) => (
          <Tag
            key={star}
            icon={earned[star] ? 'star' : 'star-outline'}
            tone={earned[star] ? 'success' : 'secondary'}
            label={t(`sanctuary.${earned[star] ? 'earned' : 'missed'}.${star}`)}
          />
        ))}
        {faith > 0 && (
          <Tag icon="flame" tone="paid" label={t('sanctuary.faithGained', { faith })} />
        )}
      </XStack>
      {game.hasScroll && <VerseCard verse={game.level.scroll} />}
    </>
  );
}

function Defeat({ game }: Ending) {
  const { t } = useTranslation();
  return (
    <YStack alignItems="center" gap={6}>
      <Art drawing={WORLDS[game.level.story].hero} size={88} />
      <Text role="heading" variant="section" textAlign="center">
        {t('sanctuary.lost')}
      </Text>
      <Text tone="secondary" textAlign="center">
        {t('sanctuary.lostHint')}
      </Text>
    </YStack>
  );
}

type Props = { ending: Ending; onRestart: () => void; onLeave: () => void };

export function Outcome({ ending, onRestart, onLeave }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useProgress('sanctuary');
  const [isShopping, setIsShopping] = useState(false);
  const hasWon = ending.game.status === 'won';
  const next = hasWon ? LEVELS.at(ending.game.level.number) : undefined;
  const canBuy = ABILITIES.some((ability) => withNextRank(progress, ability));

  return (
    <View role="dialog" aria-modal aria-label={t('games.result')} style={styles.scrim}>
      <ScrollView
        contentContainerStyle={[styles.centred, { paddingVertical: insets.top + GUTTER }]}>
        <Motion name="rise" style={styles.column}>
          <Card padding={18} gap={12} borderRadius={RADIUS.sheet}>
            {hasWon ? <Victory {...ending} /> : <Defeat {...ending} />}
            {next ? (
              <Button
                large
                icon="play"
                label={t('games.nextLevel')}
                onPress={() => router.setParams({ level: next.number })}
              />
            ) : (
              <Button large icon="refresh" label={t('games.playAgain')} onPress={onRestart} />
            )}
            {canBuy && (
              <Button
                kind="soft"
                icon="flame"
                label={t('sanctuary.spendFaith')}
                onPress={() => setIsShopping(true)}
              />
            )}
            <XStack justifyContent="center" marginVertical={-6}>
              {next && (
                <Button kind="plain" icon="refresh" label={t('games.repeat')} onPress={onRestart} />
              )}
              <Button kind="plain" icon="map" label={t('sanctuary.toMap')} onPress={onLeave} />
            </XStack>
          </Card>
        </Motion>
      </ScrollView>
      {hasWon && <Confetti />}
      <AbilitiesSheet open={isShopping} onClose={() => setIsShopping(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: '#08080EA6' },
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  column: { width: '100%', maxWidth: 380 },
});
