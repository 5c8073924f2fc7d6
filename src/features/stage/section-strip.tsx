import type { Chart } from '@salterio/core/chart/model';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, MIN_TARGET, RADIUS } from '@/constants/metrics';
import { useSectionTitles } from '@/features/chart/use-section-titles';
import { useColors } from '@/hooks/use-colors';

import { stageActions } from './store';

/** How much of the section before stays in view. */
const GLIMPSE = 64;

type Props = {
  chart: Chart;
  itemId: string | null;
  itemIndex: number;
  current: number;
  steers: boolean;
};

/** The song's map, with the current section lit. */
export function SectionStrip({ chart, itemId, itemIndex, current, steers }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const titles = useSectionTitles(chart);
  const strip = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<number, number>>({});
  const left = lefts[current] ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, left - GLIMPSE) }), [left]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="group"
      aria-label={t('stage.sections')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}>
      {titles.map((title, sectionIndex) => {
        const lit = sectionIndex === current;
        const pill = (
          <View style={[styles.pill, { backgroundColor: lit ? colors.accent : colors.card }]}>
            <Text
              testID={lit ? 'current-section' : undefined}
              variant="button"
              tone={lit ? 'onAccent' : 'secondary'}
              maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </View>
        );
        const jump = () => stageActions.move({ itemId, itemIndex, sectionIndex, chordIndex: 0 });
        return (
          <View
            key={`${sectionIndex} ${title}`}
            style={styles.slot}
            onLayout={({ nativeEvent: { layout } }) =>
              setLefts((known) => ({ ...known, [sectionIndex]: layout.x }))
            }>
            {steers ? (
              <Tap style={styles.slot} onPress={jump}>
                {pill}
              </Tap>
            ) : (
              pill
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: GUTTER },
  slot: { minHeight: MIN_TARGET, justifyContent: 'center' },
  pill: { paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADIUS.pill },
});
