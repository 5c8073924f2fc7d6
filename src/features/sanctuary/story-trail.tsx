import type { Progress } from '@salterio/core/games/progress';
import { isBossLevel, type Level, type Story } from '@salterio/core/sanctuary/level';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { Art, Shapes } from '@/features/games/art';
import { PAINT } from '@/features/games/drawing';
import { Motion } from '@/features/games/motion';
import { Stars } from '@/features/games/stars';
import { useLanguage } from '@/lib/preferences';
import { toast } from '@/lib/toast';

import { WORLDS } from './art/worlds';
import { frontierOf, isOpen, LEVELS } from './levels';

const [WIDTH, HEIGHT] = [360, 250];
const TRAIL = 'M-10 40Q20 62 58 62T168 50T288 74C340 110 300 176 222 172S120 150 84 170';
/** Where on the trail each of a story's five levels stands. */
const STOPS = [
  [58, 62],
  [168, 50],
  [288, 74],
  [222, 172],
  [84, 170],
];
const SCENERY = [
  [318, 0],
  [314, 204],
  [276, 212],
  [-6, 210],
  [140, 212],
];
const ORNAMENTS = [
  [100, 0],
  [210, 4],
  [6, 96],
  [226, 96],
  [316, 150],
  [110, 84],
];

function Stop({ level, progress, at: [x, y] }: { level: Level; progress: Progress; at: number[] }) {
  const { t } = useTranslation();
  const world = WORLDS[level.story];
  const stars = progress.stars[level.number - 1] ?? 0;
  const [open, isNext, isBoss] = [
    isOpen(level, progress),
    level === frontierOf(progress),
    isBossLevel(level),
  ];
  const size = isBoss ? 84 : 54;
  const name = `${t('games.level', { number: level.number })}: ${level.title[useLanguage()]}`;
  const fill = isNext ? PAINT.gold : open ? PAINT.white : '#D9D6E0';

  return (
    <View
      style={[
        styles.stop,
        { left: `${(100 * x) / WIDTH}%`, top: `${(100 * y) / HEIGHT}%`, marginTop: -size / 2 },
      ]}>
      <Motion name={isNext ? 'pulse' : null}>
        <Tap
          feel="icon"
          aria-label={`${name}. ${open ? t('games.stars', { count: stars }) : t('sanctuary.locked')}`}
          style={[
            styles.disc,
            { width: size, height: size, backgroundColor: fill, borderColor: world.backdrop },
          ]}
          onPress={() =>
            open
              ? router.push(`/games/sanctuary/${level.number}`)
              : toast.show(t('sanctuary.locked'))
          }>
          {isBoss || isNext ? (
            <Art drawing={isBoss ? world.boss : world.hero} size={size * 0.74} />
          ) : open ? (
            <Text variant="section" color={PAINT.ink} allowFontScaling={false}>
              {level.number}
            </Text>
          ) : (
            <Icon name="lock-closed" color="#625C70" />
          )}
        </Tap>
      </Motion>
      {stars > 0 && (
        <View aria-hidden style={[styles.stars, { backgroundColor: world.backdrop }]}>
          <Stars count={stars} size={15} />
        </View>
      )}
    </View>
  );
}

/** One story's part of the map. */
export function StoryTrail({ story, progress }: { story: Story; progress: Progress }) {
  const { t } = useTranslation();
  const world = WORLDS[story];
  return (
    <YStack borderRadius={RADIUS.sheet} overflow="hidden" backgroundColor={world.ground[0]}>
      <YStack paddingHorizontal={18} paddingVertical={12} backgroundColor={world.backdrop}>
        <Text role="heading" variant="section" color={PAINT.white}>
          {t(`sanctuary.stories.${story}.name`)}
        </Text>
        <Text variant="detail" color="#FFFFFFD9">
          {t(`sanctuary.stories.${story}.hint`)}
        </Text>
      </YStack>
      <View style={styles.land}>
        <Svg aria-hidden style={StyleSheet.absoluteFill} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Path d={TRAIL} fill="none" stroke="#FFFFFF80" strokeWidth={22} strokeLinecap="round" />
          <Path
            d={TRAIL}
            fill="none"
            stroke={world.backdrop}
            strokeOpacity={0.4}
            strokeWidth={3}
            strokeDasharray="1 10"
            strokeLinecap="round"
          />
          {SCENERY.map(([x, y]) => (
            <Shapes key={x} drawing={world.landmark} x={x} y={y} />
          ))}
          {ORNAMENTS.map(([x, y]) => (
            <Shapes key={x} drawing={world.ornament} x={x} y={y} />
          ))}
          <Shapes drawing={world.mascot} x={156} y={102} scale={1.05} />
        </Svg>
        {LEVELS.filter((level) => level.story === story).map((level, index) => (
          <Stop key={level.number} level={level} progress={progress} at={STOPS[index]} />
        ))}
      </View>
    </YStack>
  );
}

const styles = StyleSheet.create({
  land: { aspectRatio: WIDTH / HEIGHT },
  stop: { position: 'absolute', width: 90, marginLeft: -45, alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  stars: {
    marginTop: -8,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
