import type { Pcm } from '@salterio/core/audio/pcm';
import type { BandLevels } from '@salterio/core/eq/bands';
import { findProblem, type SignalProblem } from '@salterio/core/eq/response';
import { renderTestNoise } from '@salterio/core/eq/test-noise';
import { EQ_POSITION_SECONDS } from '@salterio/core/rules/eq';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Group, OnOffRow } from '@/components/ui/group';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { usePlayback } from '@/hooks/use-playback';

import { Legend } from './legend';
import { LiveBands } from './live-bands';
import { StepScreen } from './step-screen';
import { type BandMeter, useAverage } from './use-band-meter';

const SIGNAL_LOOKS = {
  good: { tone: 'success', icon: 'checkmark-circle' },
  noSignal: { tone: 'paid', icon: 'volume-low' },
  clipping: { tone: 'danger', icon: 'alert-circle' },
} as const;

let rendered: Pcm | undefined;
const testNoise = () => (rendered ??= renderTestNoise());

type Props = {
  meter: BandMeter;
  quiet: BandLevels;
  /** From 1. */
  position: number;
  onMeasured: (levels: BandLevels, quiet: BandLevels) => void;
  onCancel: () => void;
};

/** Setting the noise's volume, and then measuring one position. The noise may come from elsewhere. */
export function NoiseStep({ meter, quiet, position, onMeasured, onCancel }: Props) {
  const { t } = useTranslation();
  const { reading, restartAverage } = meter;
  const noise = usePlayback();
  const [measuring, setMeasuring] = useState(false);
  const [spoiledBy, setSpoiledBy] = useState<SignalProblem | null>(null);
  const signal = reading ? (findProblem(reading.live, quiet) ?? 'good') : 'noSignal';

  const share = useAverage(measuring ? reading : null, EQ_POSITION_SECONDS, (average) => {
    const problem = findProblem(average, quiet);
    setMeasuring(false);
    setSpoiledBy(problem);
    if (!problem) onMeasured(average.levels, quiet);
  });

  function measure() {
    restartAverage();
    setSpoiledBy(null);
    setMeasuring(true);
  }

  const stage = measuring ? 'measuring' : position > 1 ? 'moving' : 'leveling';
  return (
    <StepScreen
      step="noise"
      heading={t(`eq.stages.${stage}.title`, { position })}
      hint={t(`eq.stages.${stage}.hint`)}
      onBack={onCancel}
      footer={
        <>
          <YStack aria-live="polite">
            <Notice {...SIGNAL_LOOKS[signal]} text={t(`eq.signal.${signal}`)} />
          </YStack>
          {measuring ? (
            <Button
              large
              kind="neutral"
              label={t('common.cancel')}
              onPress={() => setMeasuring(false)}
            />
          ) : (
            <Button large label={t('eq.measure')} disabled={signal !== 'good'} onPress={measure} />
          )}
        </>
      }>
      {spoiledBy && (
        <Notice tone="danger" icon="alert-circle" text={t(`eq.spoiled.${spoiledBy}`)} />
      )}
      {measuring && (
        <ProgressBar label={t('eq.stages.measuring.title', { position })} share={share} />
      )}
      <Group>
        <OnOffRow
          icon="volume-high-outline"
          label={t('eq.playNoise')}
          hint={t('eq.playNoiseHint')}
          on={noise.playing}
          onChange={(on) =>
            on ? noise.play(testNoise(), { loop: true, fadeIn: true }) : noise.stop()
          }
        />
      </Group>
      <Card>
        <LiveBands levels={reading?.live.levels} quiet={quiet} />
        <Legend tertiary={t('eq.quietRoom')} accent={t('eq.now')} />
      </Card>
    </StepScreen>
  );
}
