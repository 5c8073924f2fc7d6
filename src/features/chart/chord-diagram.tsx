import type { Language } from '@salterio/core/contracts/common';
import type { Chord } from '@salterio/core/music/chord';
import { guitarShape } from '@salterio/core/music/guitar';
import { C3, C4, keyboardVoicing, pianoVoicing } from '@salterio/core/music/voicing';
import { useWindowDimensions } from 'react-native';

import { GUTTER } from '@/constants/metrics';

import { GuitarDiagram } from './guitar-diagram';
import { KeysDiagram } from './keys-diagram';

export const CHART_INSTRUMENTS = ['guitar', 'piano', 'keyboard'] as const;
export type ChartInstrument = (typeof CHART_INSTRUMENTS)[number];

const WIDTHS = {
  small: { guitar: 64, piano: 160, keyboard: 112 },
  large: { guitar: 208, piano: 480, keyboard: 400 },
};

type Props = {
  chord: Chord;
  language: Language;
  instrument: ChartInstrument;
  size: keyof typeof WIDTHS;
};

export function ChordDiagram({ chord, language, instrument, size }: Props) {
  const width = Math.min(WIDTHS[size][instrument], useWindowDimensions().width - 4 * GUTTER);
  switch (instrument) {
    case 'guitar':
      return (
        <GuitarDiagram
          shape={guitarShape(chord, language)}
          width={width}
          showsFingers={size === 'large'}
        />
      );
    case 'piano':
      return (
        <KeysDiagram
          voicing={pianoVoicing(chord, language)}
          lowestNote={C3}
          octaves={3}
          width={width}
        />
      );
    case 'keyboard':
      return (
        <KeysDiagram
          voicing={keyboardVoicing(chord, language)}
          lowestNote={C4}
          octaves={2}
          width={width}
        />
      );
  }
}
