import { exerciseFor, type SingingLevel } from '@salterio/core/singing/level';
import { singingStars, type TakeScore } from '@salterio/core/singing/score';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Confetti } from '@/features/games/confetti';
import { GAME_WIDTH } from '@/features/games/layout';
import { playSound } from '@/features/games/sounds';
import { progressActions } from '@/features/games/store';
import { haptics } from '@/lib/haptics';

import { useSingingLevels } from './levels';
import { useVoiceCentre } from './store';
import { TakeResult } from './take-result';
import { TakeView } from './take-view';
import { VoicePicker } from './voice-picker';

type LevelProps = { level: SingingLevel; centre: number; isLast: boolean };

function Level({ level, centre, isLast }: LevelProps) {
  const { t } = useTranslation();
  const [exercise] = useState(() => exerciseFor(level, centre));
  const [result, setResult] = useState<{ take: TakeScore; previousBest: number } | null>(null);

  function finish(take: TakeScore) {
    const stars = singingStars(take.score);
    const previousBest = progressActions.record('psalmist', {
      level: level.number,
      score: take.score,
      stars,
    });
    setResult({ take, previousBest });
    if (stars === 0) return;
    playSound('fanfare');
    haptics.success();
  }

  if (!result) return <TakeView level={level} exercise={exercise} onScored={finish} />;
  const hasPassed = singingStars(result.take.score) > 0;
  const goesOn = hasPassed && !isLast;
  return (
    <>
      <Screen
        title={level.title}
        subtitle={t('games.level', { number: level.number })}
        maxWidth={GAME_WIDTH}
        footer={
          <>
            {goesOn && (
              <Button
                large
                icon="play"
                label={t('games.nextLevel')}
                onPress={() => router.setParams({ level: level.number + 1 })}
              />
            )}
            <Button
              large={!goesOn}
              kind={goesOn ? 'soft' : 'primary'}
              icon="refresh"
              label={t('singing.again')}
              onPress={() => setResult(null)}
            />
          </>
        }>
        <TakeResult exercise={exercise} {...result} />
      </Screen>
      {hasPassed && <Confetti />}
    </>
  );
}

export function SingingScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ level: string }>();
  const levels = useSingingLevels();
  const level = levels.find(({ number }) => number === Number(params.level));
  const centre = useVoiceCentre();

  if (!level) return <Redirect href="/games/singing" />;
  if (centre === null) {
    return (
      <Screen title={t('singing.voice.title')} maxWidth={GAME_WIDTH}>
        <Text variant="reading" tone="secondary">
          {t('singing.voice.hint')}
        </Text>
        <VoicePicker />
      </Screen>
    );
  }
  return (
    <Level key={level.number} level={level} centre={centre} isLast={level === levels.at(-1)} />
  );
}
