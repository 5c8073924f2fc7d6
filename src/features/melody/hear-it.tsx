import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Glass } from '@/components/ui/glass';
import { DOCK_HEIGHT, RADIUS } from '@/constants/metrics';

import type { MelodyPlayer } from './use-melody';

/** Plays the melody over the chords. Shows nothing for a chart without one. */
export function HearIt({ melody }: { melody: MelodyPlayer }) {
  const { t } = useTranslation();
  const { sectionIndexes, playing, start, stop } = melody;
  if (sectionIndexes.length === 0) return null;
  return (
    <Chip
      icon={playing ? 'volume-medium' : 'play'}
      label={t('melody.hear')}
      aria-label={t('melody.hearSong')}
      selected={playing}
      onPress={() => (playing ? stop() : start())}
    />
  );
}

type StripProps = { melody: MelodyPlayer; sectionTitles: string[] };

/** Floats over the chart while the melody plays, to stop it or to hear one section. */
export function MelodyStrip({ melody, sectionTitles }: StripProps) {
  const { t } = useTranslation();
  const { sectionIndexes, playing, position, start, stop } = melody;
  if (!playing) return null;
  return (
    <Glass radius={RADIUS.dock} style={styles.strip}>
      <IconButton kind="primary" icon="stop" label={t('melody.stopSong')} onPress={stop} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {sectionIndexes.map((index) => (
          <Chip
            key={index}
            label={sectionTitles[index]}
            aria-label={t('melody.hearSection', { section: sectionTitles[index] })}
            selected={position?.sectionIndex === index}
            onPress={() => start(index)}
          />
        ))}
      </ScrollView>
    </Glass>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: DOCK_HEIGHT,
    paddingLeft: 7,
    paddingRight: 14,
  },
  chips: { gap: 8 },
});
