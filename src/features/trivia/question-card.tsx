import type { MatchView, QuestionKind } from '@salterio/core/contracts/trivia';
import { QUESTION_MS } from '@salterio/core/rules/trivia';
import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import type { Gradient } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';
import { Art } from '@/features/games/art';
import { type Drawing, PAINT } from '@/features/games/drawing';
import { Motion } from '@/features/games/motion';
import { playSound } from '@/features/games/sounds';
import { DANIEL, DAVID, MOSES, NOAH } from '@/features/sanctuary/art/people';

import { usePhaseClock } from './use-phase-clock';

const HURRY_SECONDS = 4;
const LONG_PROMPT = 50;

/** Darker than the covers' gradients, since these lie under text. */
const LOOKS: Record<QuestionKind, { host: Drawing; colors: Gradient }> = {
  finish: { host: DAVID, colors: ['#7448DB', '#3F2496'] },
  book: { host: MOSES, colors: ['#1F6BCF', '#163A96'] },
  who: { host: DANIEL, colors: ['#C4326A', '#861A4B'] },
  story: { host: NOAH, colors: ['#0E7F68', '#0A4F55'] },
};

const DRAIN = css.keyframes({
  from: { transform: [{ translateX: '0%' }] },
  to: { transform: [{ translateX: '-100%' }] },
});

function Clock({ remainingMs, isAnswered }: { remainingMs: number; isAnswered: boolean }) {
  const { t } = useTranslation();
  const { seconds, startMs } = usePhaseClock(remainingMs);
  const isUrgent = seconds <= HURRY_SECONDS && !isAnswered;
  const backgroundColor = isUrgent ? '#FF9B8A' : PAINT.gold;
  const draining = {
    animationName: DRAIN,
    animationDuration: QUESTION_MS,
    animationDelay: startMs - QUESTION_MS,
    animationTimingFunction: 'linear',
    animationFillMode: 'both',
  } as const;
  useEffect(() => {
    if (isUrgent && seconds > 0) playSound('tick');
  }, [isUrgent, seconds]);

  return (
    <XStack
      accessible
      role="timer"
      aria-label={t('trivia.secondsLeft', { seconds })}
      alignItems="center"
      gap={10}>
      <View style={styles.track}>
        <Animated.View style={[styles.sand, { backgroundColor }, draining]} />
      </View>
      <Text variant="section" color={PAINT.white} tabular minWidth={28} textAlign="right">
        {seconds}
      </Text>
    </XStack>
  );
}

type Props = {
  question: NonNullable<MatchView['question']>;
  /** Null once the question has closed, when the card shrinks to make room for the verse. */
  remainingMs: number | null;
  isAnswered: boolean;
  isRoomy: boolean;
};

export function QuestionCard({
  question: { kind, prompt },
  remainingMs,
  isAnswered,
  isRoomy,
}: Props) {
  const { t } = useTranslation();
  const isOpen = remainingMs !== null;
  const isLarge = isRoomy && isOpen;
  const largeSize = prompt.length > LONG_PROMPT ? 19 : 24;
  return (
    <LinearGradient colors={LOOKS[kind].colors} style={[styles.card, isOpen && styles.open]}>
      <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={isLarge ? 12 : 4}>
        {isLarge && (
          <View style={styles.halo}>
            <Motion name="bob">
              <Art drawing={LOOKS[kind].host} size={76} />
            </Motion>
          </View>
        )}
        <Text variant={isLarge ? 'row' : 'link'} color={PAINT.white}>
          {t(`trivia.kinds.${kind}`)}
        </Text>
        <Text
          testID="prompt"
          role="heading"
          aria-live="polite"
          fontSize={isLarge ? largeSize : 17}
          fontWeight="700"
          color={PAINT.white}
          textAlign="center">
          {kind === 'story' ? prompt : `«${prompt}»`}
        </Text>
      </YStack>
      {isOpen && <Clock remainingMs={remainingMs} isAnswered={isAnswered} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 18, paddingVertical: 14, borderRadius: RADIUS.sheet },
  open: { flexGrow: 1 },
  halo: { padding: 14, borderRadius: RADIUS.pill, backgroundColor: '#FFFFFF38' },
  track: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: '#00000040' },
  sand: { height: 10, borderRadius: RADIUS.pill },
});
