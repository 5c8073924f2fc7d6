import type { Chart } from '@salterio/core/chart/model';
import { chordViewer } from '@salterio/core/chart/view';
import type { Chord } from '@salterio/core/music/chord';
import { MUTED, soundedNotes } from '@salterio/core/music/fretboard';
import { guitarShape } from '@salterio/core/music/guitar';
import { noteName } from '@salterio/core/music/note';
import { spellChordTone } from '@salterio/core/music/transpose';
import { keyboardVoicing, pianoVoicing } from '@salterio/core/music/voicing';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type ChartInstrument, ChordDiagram } from '@/features/chart/chord-diagram';
import { HAND_COLORS } from '@/features/chart/keys-diagram';

import { InstrumentSegments } from './instrument-segments';
import type { SongSetup } from './store';

type FingeringProps = { chord: Chord; chart: Chart; setup: SongSetup };

/** The diagram, and the same in words. */
function Fingering({
  chord,
  chart: { language },
  setup: { instrument, notation },
}: FingeringProps) {
  const { t } = useTranslation();
  const spelled = (notes: number[]) =>
    notes.map((note) =>
      noteName(spellChordTone(chord, note), notation === 'solfege' ? 'solfege' : 'letter'),
    );

  function legend(): { label: string; items: (string | number)[]; color?: string }[] {
    if (instrument === 'guitar') {
      const { frets } = guitarShape(chord, language);
      return [
        { label: t('songView.frets'), items: frets.map((fret) => (fret === MUTED ? 'x' : fret)) },
        { label: t('songView.notes'), items: [...new Set(spelled(soundedNotes(frets)))] },
      ];
    }
    const voicing = (instrument === 'piano' ? pianoVoicing : keyboardVoicing)(chord, language);
    return (['left', 'right'] as const)
      .filter((hand) => voicing[hand].length > 0)
      .map((hand) => ({
        label: t(`songView.hands.${hand}`),
        items: spelled(voicing[hand]),
        color: HAND_COLORS[hand],
      }));
  }

  return (
    <Card minHeight={282} alignItems="center" justifyContent="center">
      <ChordDiagram chord={chord} language={language} instrument={instrument} size="large" />
      {legend().map(({ label, items, color }) => (
        <XStack key={label} alignItems="center" gap={8}>
          {color && <View width={10} height={10} borderRadius={5} backgroundColor={color} />}
          <Text tone="secondary" flexShrink={1}>
            {`${label}: `}
            <Text fontWeight="700">{items.join(' ')}</Text>
          </Text>
        </XStack>
      ))}
    </Card>
  );
}

type Props = SheetControl &
  FingeringProps & { onInstrumentChange: (instrument: ChartInstrument) => void };

export function ChordSheet({ chord, chart, setup, onInstrumentChange, ...sheet }: Props) {
  const { t } = useTranslation();
  const { key, capo, notation } = setup;
  const shown = chordViewer(chart, setup)(chord);
  const sounding = chordViewer(chart, {
    key,
    notation: notation === 'nashville' ? 'letters' : notation,
  })(chord);
  const sounds = t(capo ? 'songView.soundsWithCapo' : 'songView.sounds', {
    capo,
    name: sounding.name,
  });

  return (
    <Sheet
      {...sheet}
      title={t('songView.chord', { name: shown.name })}
      subtitle={sounding.name === shown.name ? undefined : sounds}>
      <Fingering chord={shown.chord} chart={chart} setup={setup} />
      <InstrumentSegments value={setup.instrument} onChange={onInstrumentChange} />
    </Sheet>
  );
}
