import type { Chart } from '@salterio/core/chart/model';
import { distinctChords } from '@salterio/core/chart/positions';
import { chordViewer } from '@salterio/core/chart/view';
import type { Chord } from '@salterio/core/music/chord';
import { MAX_STRIP_DIAGRAMS } from '@salterio/core/rules/chart';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Strip } from '@/components/ui/chip';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { ChordDiagram } from '@/features/chart/chord-diagram';
import { useColors } from '@/hooks/use-colors';

import type { SongSetup } from './store';

type Props = { chart: Chart; setup: SongSetup; onPress: (chord: Chord) => void };

export function DiagramStrip({ chart, setup, onPress }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const view = chordViewer(chart, setup);

  return (
    <Strip>
      {distinctChords(chart)
        .slice(0, MAX_STRIP_DIAGRAMS)
        .map((typed) => {
          const { chord, name } = view(typed);
          return (
            <Tap
              key={typed.text}
              aria-label={t('songView.showChord', { name })}
              style={[styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }]}
              onPress={() => onPress(typed)}>
              <Text variant="button" fontWeight="800" tone="accent">
                {name}
              </Text>
              <ChordDiagram
                chord={chord}
                language={chart.language}
                instrument={setup.instrument}
                size="small"
              />
            </Tap>
          );
        })}
    </Strip>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 7,
    paddingTop: 7,
    paddingBottom: 10,
    borderRadius: RADIUS.field,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
