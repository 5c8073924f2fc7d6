import type { Chart } from '@salterio/core/chart/model';
import { DEFAULT_TEMPO } from '@salterio/core/melody/pulse';
import { playableTempo } from '@salterio/core/metronome/tap-tempo';
import { USUAL_METRE } from '@salterio/core/rules/metronome';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';

import { MetronomeButtons, MetronomePanel } from './metronome-panel';
import { type MetronomeSetting, useMetronome } from './use-metronome';

/** A song's tempo, which opens a metronome set to it. That goes on ticking once it is closed. */
export function MetronomeChip({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [changed, setChanged] = useState<Partial<MetronomeSetting>>({});
  const metronome = useMetronome({
    tempo: playableTempo(chart.tempo ?? DEFAULT_TEMPO),
    time: chart.time || USUAL_METRE,
    ...changed,
  });
  const change = (setting: Partial<MetronomeSetting>) => setChanged({ ...changed, ...setting });
  const label = t('metronome.summary', { tempo: metronome.tempo, time: metronome.time });

  return (
    <>
      <Chip
        icon={metronome.playing ? 'volume-high' : 'timer-outline'}
        label={label}
        aria-label={`${t('metronome.title')}: ${label}`}
        selected={metronome.playing || undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('metronome.title')}
        subtitle={t('metronome.keepsTicking')}
        footer={<MetronomeButtons metronome={metronome} onChange={change} />}>
        <MetronomePanel metronome={metronome} onChange={change} />
      </Sheet>
    </>
  );
}
