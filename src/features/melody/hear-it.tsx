import type { Chart } from '@salterio/core/chart/model';
import type { ChartPosition } from '@salterio/core/chart/positions';
import { sectionMelodies } from '@salterio/core/melody/sections';
import { type Key, semitonesBetween } from '@salterio/core/music/key';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Chip, Strip } from '@/components/ui/chip';

import { useMelody } from './use-melody';

type Props = {
  chart: Chart;
  soundingKey: Key;
  sectionTitles: string[];
  /** The chord that sounds, each time it changes; null once nothing plays. */
  onPosition?: (position: ChartPosition | null) => void;
};

/** Plays the melody over the chords, whole or by section. Shows nothing for a chart without one. */
export function HearIt({ chart, soundingKey, sectionTitles, onPosition }: Props) {
  const { t } = useTranslation();
  const { request, start, stop } = useMelody(
    chart,
    semitonesBetween(chart.key, soundingKey),
    onPosition,
  );
  const sections = sectionMelodies(chart);
  if (sections.length === 0) return null;

  return (
    <Strip>
      <Button
        kind={request ? 'primary' : 'soft'}
        icon={request ? 'stop' : 'play'}
        label={t(request ? 'melody.stop' : 'melody.hear')}
        aria-label={t(request ? 'melody.stopSong' : 'melody.hearSong')}
        onPress={() => (request ? stop() : start())}
      />
      {sections.length > 1 &&
        sections.map(({ sectionIndex }) => {
          const playing = request?.sectionIndex === sectionIndex;
          return (
            <Chip
              key={sectionIndex}
              icon={playing ? 'volume-medium' : 'play-outline'}
              label={sectionTitles[sectionIndex]}
              aria-label={t('melody.hearSection', { section: sectionTitles[sectionIndex] })}
              selected={playing}
              onPress={() => (playing ? stop() : start(sectionIndex))}
            />
          );
        })}
    </Strip>
  );
}
