import { rowOf } from '@salterio/core/sanctuary/grid';
import { isBossLevel } from '@salterio/core/sanctuary/level';
import { sparksIn } from '@salterio/core/sanctuary/score';
import { LIVES } from '@salterio/core/sanctuary/state';
import { tasksLeft } from '@salterio/core/sanctuary/terrain';
import { bossStrength } from '@salterio/core/sanctuary/threats';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Art } from '@/features/games/art';
import { Counter } from '@/features/games/counter';
import { useTextWidth } from '@/hooks/use-text-width';
import { useLanguage } from '@/lib/preferences';

import { HEART, KEY, PEBBLE, SCROLL, SPARK, TRUMPET } from './art/things';
import { type Play, useGame } from './play';

type Props = { play: Play };

function Lives({ play }: Props) {
  const { t } = useTranslation();
  const lives = useGame(play, (game) => game.lives);
  return (
    <XStack accessible role="img" aria-label={`${t('sanctuary.lives')}: ${lives}`} gap={2}>
      {Array.from({ length: LIVES }, (_, index) => (
        <View key={index} style={index >= lives && styles.spent}>
          <Art drawing={HEART} size={26} />
        </View>
      ))}
    </XStack>
  );
}

function Bag({ play }: Props) {
  const { t } = useTranslation();
  const { sparks, ...held } = useGame(play, (game) => ({
    sparks: game.sparks,
    scroll: Number(game.hasScroll),
    key: game.keys,
    trumpet: game.trumpets,
    pebble: Number(game.hasPebble),
  }));
  const things = [
    ['scroll', SCROLL],
    ['key', KEY],
    ['trumpet', TRUMPET],
    ['pebble', PEBBLE],
  ] as const;
  return (
    <>
      <Counter
        label={t('sanctuary.bag.spark')}
        drawing={SPARK}
        value={`${sparks}/${sparksIn(play.level)}`}
      />
      {things.map(
        ([name, drawing]) =>
          held[name] > 0 && (
            <Counter
              key={name}
              label={t(`sanctuary.bag.${name}`)}
              drawing={drawing}
              value={held[name]}
            />
          ),
      )}
    </>
  );
}

function BossBar({ play }: Props) {
  const { t } = useTranslation();
  const share = useGame(play, bossStrength);
  return <ProgressBar label={t('sanctuary.bossStrength')} share={share} tone="danger" />;
}

function TurnCount({ play }: Props) {
  return useGame(play, (game) => game.turn);
}

export function Hud({ play, onPause }: Props & { onPause: () => void }) {
  const { t } = useTranslation();
  const { number, story, title } = play.level;
  const isNarrow = useTextWidth() < 360;
  return (
    <YStack paddingHorizontal={12} paddingBottom={4}>
      <XStack alignItems="center" gap={8} minHeight={50}>
        <IconButton kind="neutral" icon="pause" label={t('sanctuary.pause')} onPress={onPause} />
        <YStack flex={1} minWidth={0}>
          <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t('games.level', { number })} · {t(`sanctuary.stories.${story}.name`)}
          </Text>
          <Text
            role="heading"
            variant={isNarrow ? 'button' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {title[useLanguage()]}
          </Text>
        </YStack>
        <Lives play={play} />
      </XStack>
      <XStack alignItems="center" gap={10} paddingHorizontal={4}>
        <Bag play={play} />
        <YStack flex={1}>{isBossLevel(play.level) && <BossBar play={play} />}</YStack>
        <Text testID="turns" variant="link" tone="secondary" tabular maxFontSizeMultiplier={1.3}>
          {t('sanctuary.turns')} <TurnCount play={play} />
        </Text>
      </XStack>
    </YStack>
  );
}

/** The advice for the part of the level where the hero stands. */
export function Tip({ play }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const tip = useGame(play, ({ level, hero }) =>
    level.tips.findLast(({ row }) => row >= rowOf(hero)),
  );
  const missing = useGame(play, (game) => (game.tiles[game.hero] === 'exit' ? tasksLeft(game) : 0));
  const task = play.level.story === 'daniel' ? 'lampsLeft' : 'animalsLeft';
  return (
    <YStack minHeight={46} paddingHorizontal={14} justifyContent="center">
      <Text aria-live="polite" variant="link" textAlign="center" maxFontSizeMultiplier={1.3}>
        {missing > 0 ? t(`sanctuary.${task}`, { count: missing }) : tip?.[language]}
      </Text>
    </YStack>
  );
}

const styles = StyleSheet.create({ spent: { opacity: 0.22 } });
