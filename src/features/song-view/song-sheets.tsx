import type { Chart } from '@salterio/core/chart/model';
import { hasChords } from '@salterio/core/chart/positions';
import type { Song } from '@salterio/core/contracts/songs';
import type { Chord } from '@salterio/core/music/chord';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/menu-sheet';
import { Sheet } from '@/components/ui/sheet';
import { CHART_INSTRUMENTS } from '@/features/chart/chord-diagram';
import { KeyPicker } from '@/features/chart/key-picker';

import { CapoSheet } from './capo-sheet';
import { ChordSheet } from './chord-sheet';
import { CreditsSheet } from './credits-sheet';
import { DisplaySheet } from './display-sheet';
import type { Choices, SongSetup } from './store';

export type SheetName = 'key' | 'capo' | 'instrument' | 'display' | 'chord' | 'credits';

type Props = {
  song: Song;
  chart: Chart;
  setup: SongSetup;
  opened: SheetName | null;
  /** The last chord tapped. It outlasts `opened`, for its sheet to slide away. */
  chord: Chord | null;
  onChoose: (choices: Choices) => void;
  onClose: () => void;
};

export function SongSheets({ song, chart, setup, opened, chord, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const control = (name: SheetName) => ({ open: opened === name, onClose });
  return (
    <>
      <Sheet {...control('key')} title={t('chart.key')} subtitle={t('songView.keyHint')}>
        <KeyPicker
          value={setup.key}
          original={chart.key}
          notation={setup.notation}
          onChange={(key) => {
            onChoose({ key });
            onClose();
          }}
        />
      </Sheet>
      <CapoSheet
        {...control('capo')}
        chart={chart}
        setup={setup}
        onChange={(capo) => onChoose({ capo })}
      />
      <ChoiceSheet
        {...control('instrument')}
        title={t('songView.instrument')}
        options={CHART_INSTRUMENTS.map((value) => ({
          value,
          label: t(`chart.instruments.${value}`),
          hint: t(`songView.instrumentHints.${value}`),
        }))}
        value={setup.instrument}
        onChange={(instrument) => onChoose({ instrument })}
      />
      <DisplaySheet
        {...control('display')}
        withChords={hasChords(chart)}
        setup={setup}
        onChoose={onChoose}
      />
      {chord && (
        <ChordSheet
          {...control('chord')}
          chord={chord}
          chart={chart}
          setup={setup}
          onInstrumentChange={(instrument) => onChoose({ instrument })}
        />
      )}
      <CreditsSheet {...control('credits')} song={song} chart={chart} notation={setup.notation} />
    </>
  );
}
