import Slider from '@react-native-community/slider';
import { createTapTempo, playableTempo } from '@salterio/core/metronome/tap-tempo';
import { METRES, METRONOME_BPM } from '@salterio/core/rules/metronome';
import { XStack, YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { MIN_TARGET } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

import { BeatLights } from './beat-lights';
import type { Metronome, MetronomeSetting } from './use-metronome';

type Props = {
  metronome: Metronome;
  onChange: (change: Partial<MetronomeSetting>) => void;
};

export function MetronomePanel({ metronome, onChange, large }: Props & { large?: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { tempo, time } = metronome;
  // A song's own metre takes the last place, since no more fit a small phone.
  const [metres] = useState(METRES.includes(time) ? METRES : [...METRES.slice(0, -1), time]);
  const what = t('metronome.tempo');
  const setTempo = (bpm: number) => onChange({ tempo: playableTempo(bpm) });

  return (
    <>
      <Card flexGrow={1} justifyContent="space-evenly" padding={18}>
        <BeatLights beat={metronome.beat} stresses={metronome.stresses} height={large ? 132 : 52} />
        <XStack alignItems="center" justifyContent="space-between">
          <IconButton
            kind="neutral"
            size={48}
            icon="remove"
            label={t('common.decrease', { what })}
            disabled={tempo <= METRONOME_BPM.min}
            onPress={() => setTempo(tempo - 1)}
          />
          <YStack alignItems="center">
            <Text
              testID="tempo"
              tabular
              fontSize={large ? 88 : 56}
              fontWeight="800"
              letterSpacing={-2}
              allowFontScaling={false}>
              {tempo}
            </Text>
            <Text variant="link" tone="secondary">
              {t('metronome.unit')}
            </Text>
          </YStack>
          <IconButton
            kind="neutral"
            size={48}
            icon="add"
            label={t('common.increase', { what })}
            disabled={tempo >= METRONOME_BPM.max}
            onPress={() => setTempo(tempo + 1)}
          />
        </XStack>
        <Slider
          aria-label={what}
          aria-valuemin={METRONOME_BPM.min}
          aria-valuemax={METRONOME_BPM.max}
          aria-valuenow={tempo}
          minimumValue={METRONOME_BPM.min}
          maximumValue={METRONOME_BPM.max}
          step={1}
          value={tempo}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.inset}
          thumbTintColor={colors.accent}
          style={styles.slider}
          onValueChange={setTempo}
        />
      </Card>
      <Segments
        label={t('metronome.metre')}
        options={metres.map((metre) => ({ value: metre, label: metre }))}
        value={time}
        onChange={(metre) => onChange({ time: metre })}
      />
    </>
  );
}

export function MetronomeButtons({ metronome: { playing, toggle }, onChange }: Props) {
  const { t } = useTranslation();
  const [tempoOfTap] = useState(() => createTapTempo());

  function tap() {
    const tempo = tempoOfTap(performance.now());
    if (tempo !== null) onChange({ tempo });
  }

  return (
    <XStack gap={10}>
      <Button
        large
        kind="soft"
        icon="hand-left-outline"
        label={t('metronome.tap')}
        style={styles.half}
        onPress={tap}
      />
      <Button
        large
        icon={playing ? 'stop' : 'play'}
        label={t(playing ? 'metronome.stop' : 'metronome.start')}
        style={styles.half}
        onPress={() => toggle()}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET, flexGrow: 0, flexBasis: 'auto' },
  half: { flexGrow: 1, flexShrink: 1 },
});
