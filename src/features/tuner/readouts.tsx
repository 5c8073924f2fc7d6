import { octaveOf } from '@salterio/core/tuner/pitch';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';

import { useHertzText } from './use-hertz-text';
import { useNoteNames } from './use-note-names';
import { useReading } from './use-tuner';

export function useVerdictTone(): Tone {
  return useReading(({ verdict }) => (verdict === 'inTune' ? 'success' : 'accent')) ?? 'tertiary';
}

/** The note being tuned, in a line `size` high and at most about 1.7 times as wide. */
export function NoteReadout({ size }: { size: number }) {
  const { nameOf } = useNoteNames();
  const name = useReading(({ target }) => nameOf(target.note)) ?? '–';
  const octave = useReading(({ target }) => octaveOf(target.midi));
  const tone = useVerdictTone();
  const fontSize = Math.round(size * Math.min(0.9, 1.9 / name.length));
  const look = { tone: tone === 'accent' ? 'text' : tone, allowFontScaling: false } as const;
  return (
    <YStack height={size} alignItems="center" justifyContent="center">
      <XStack testID="tuner-note" alignItems="baseline">
        <Text
          {...look}
          fontSize={fontSize}
          lineHeight={Math.round(1.11 * fontSize)}
          fontWeight="800">
          {name}
        </Text>
        <Text {...look} fontSize={Math.round(0.42 * fontSize)} fontWeight="700">
          {octave}
        </Text>
      </XStack>
    </YStack>
  );
}

export function CentsReadout({ fontSize = 17 }: { fontSize?: number }) {
  const { t } = useTranslation();
  const cents = useReading((reading) => Math.round(reading.cents));
  const sign = !cents ? '' : cents > 0 ? '+' : '−';
  return (
    <Text
      testID="tuner-cents"
      tabular
      fontSize={fontSize}
      fontWeight="700"
      tone={useVerdictTone()}
      textAlign="center"
      allowFontScaling={false}>
      {cents === null ? '\u00a0' : t('tuner.cents', { sign, count: Math.abs(cents) })}
    </Text>
  );
}

/** The frequency, and whatever else the big note leaves out. */
export function DetailReadout() {
  const { t } = useTranslation();
  const { fullNameOf } = useNoteNames();
  const hertzText = useHertzText();
  const hertz = useReading((reading) => Math.round(10 * reading.hertz) / 10);
  const heard = useReading((reading) => fullNameOf(reading.heard));
  const written = useReading((reading) => reading.written && fullNameOf(reading.written));
  const isAnotherNote = useReading((reading) => reading.heard.midi !== reading.target.midi);
  const isOutside = useReading((reading) => !reading.isInRange && reading.nearestString < 0);
  const facts = [
    written && t('tuner.written', { written, heard }),
    isAnotherNote && t('tuner.heard', { heard }),
    hertz ? hertzText(hertz) : t('tuner.private'),
    isOutside && t('tuner.outOfRange'),
  ];
  return (
    <Text
      testID="tuner-detail"
      tabular
      variant={written ? 'link' : 'detail'}
      tone="secondary"
      textAlign="center">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}
