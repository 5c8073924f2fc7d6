import type { Chart } from '@salterio/core/chart/model';
import { suggestCapo } from '@salterio/core/chart/suggest-capo';
import { useTranslation } from 'react-i18next';

import { Chip, Strip } from '@/components/ui/chip';
import { HearIt } from '@/features/melody/hear-it';
import type { MelodyPlayer } from '@/features/melody/use-melody';
import { MetronomeChip } from '@/features/metronome/metronome-chip';

import type { SongSetup } from './store';

type Props = {
  chart: Chart;
  setup: SongSetup;
  melody: MelodyPlayer;
  onCapoChange: (capo: number) => void;
  onOpen: (sheet: 'instrument' | 'credits') => void;
};

export function SongChips({ chart, setup, melody, onCapoChange, onOpen }: Props) {
  const { t } = useTranslation();
  const instrument = t(`chart.instruments.${setup.instrument}`);
  const mayClamp = setup.instrument === 'guitar' && setup.capo === 0 && !setup.lyricsOnly;
  const capo = mayClamp ? suggestCapo(chart, setup.key) : 0;

  return (
    <Strip>
      <HearIt melody={melody} />
      {!setup.lyricsOnly && (
        <Chip
          icon="chevron-expand"
          label={instrument}
          aria-label={t('songView.changeInstrument', { instrument })}
          onPress={() => onOpen('instrument')}
        />
      )}
      {capo > 0 && (
        <Chip
          icon="sparkles"
          label={t('songView.easierWithCapo', { capo })}
          onPress={() => onCapoChange(capo)}
        />
      )}
      <MetronomeChip chart={chart} />
      <Chip
        icon="information-circle-outline"
        label={t('songView.credits')}
        onPress={() => onOpen('credits')}
      />
    </Strip>
  );
}
