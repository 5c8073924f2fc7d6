import type { Slide } from '@salterio/core/contracts/cast';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';

const CARD_WIDTH = 148;
const SLIDE_SPACING = 8;
const STEP = CARD_WIDTH + SLIDE_SPACING;

/** How much of the previous slide stays in view. The rest of the room goes to what comes next. */
const PEEK = 28;

type Props = { slides: Slide[]; current: number; onChoose: (index: number) => void };

export function SlideStrip({ slides, current, onChoose }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const list = useRef<FlatList<Slide>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: Math.max(0, current * STEP - PEEK) });
  }, [current, slides.length]);

  return (
    <FlatList
      ref={list}
      horizontal
      role="radiogroup"
      aria-label={t('cast.slides')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      data={slides}
      extraData={current}
      getItemLayout={(_, index) => ({ index, length: STEP, offset: index * STEP })}
      renderItem={({ item, index }) => (
        <Tap
          role="radio"
          aria-checked={index === current}
          style={[
            styles.card,
            index === current
              ? { borderColor: colors.accent, backgroundColor: colors.accentSoft }
              : { borderColor: colors.hairline, backgroundColor: colors.card },
          ]}
          onPress={() => onChoose(index)}>
          <Text variant="caption" tabular tone={index === current ? 'accent' : 'tertiary'}>
            {index + 1}
          </Text>
          <Text variant="detail" numberOfLines={3} maxFontSizeMultiplier={1.2}>
            {item.text}
          </Text>
        </Tap>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  card: {
    width: CARD_WIDTH,
    marginRight: SLIDE_SPACING,
    gap: 2,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
