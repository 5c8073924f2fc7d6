import type { BibleVersion, Chapter } from '@salterio/core/contracts/bible';
import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER, MIN_TARGET, RADIUS } from '@/constants/metrics';
import { useBottomSpace } from '@/hooks/use-bottom-space';
import { useColors } from '@/hooks/use-colors';

import type { ReaderPlace } from './open-reader';
import { bibleActions, useReaderFontSize } from './store';
import { VerseText } from './verse-text';
import { WordlessVerse } from './wordless-verse';

/** Clears the dock at its tallest, with verses selected. */
const DOCK_ROOM = 120;

/** How far below the top a verse rests when the reader opens at it, and is read when it scrolls. */
const READING_LINE = 48;

type Props = {
  place: ReaderPlace;
  text: Chapter & { version: BibleVersion };
  selected: number[];
  onToggle: (verse: number) => void;
  onOpen: (place: ReaderPlace) => void;
};

export function ChapterText({ place, text, selected, onToggle, onOpen }: Props) {
  const { book, chapter } = place;
  const colors = useColors();
  const fontSize = useReaderFontSize();
  const paddingBottom = useBottomSpace() + DOCK_ROOM;
  const opening = place.verse ?? place.from ?? 1;
  const scroller = useRef<ScrollView>(null);
  const tops = useRef<number[]>([]);
  const reading = useRef(opening);

  useEffect(() => {
    bibleActions.rememberPlace({ book, chapter, verse: opening });
  }, [book, chapter, opening]);

  // Also keeps the verse in view when the text changes size.
  function placed(verse: number, top: number) {
    tops.current[verse - 1] = top;
    if (verse !== reading.current || verse === 1) return;
    scroller.current?.scrollTo({ y: top - READING_LINE, animated: false });
  }

  function scrolled(offset: number) {
    const verse = tops.current.findLastIndex((top) => top <= offset + READING_LINE + 1) + 1 || 1;
    if (verse === reading.current) return;
    reading.current = verse;
    bibleActions.rememberPlace({ book, chapter, verse });
  }

  return (
    <ScrollView
      ref={scroller}
      style={styles.scroller}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      scrollEventThrottle={250}
      onScroll={({ nativeEvent }) => scrolled(nativeEvent.contentOffset.y)}>
      {text.title ? (
        <Text fontSize={fontSize * 0.85} fontStyle="italic" tone="secondary" padding={12}>
          {text.title}
        </Text>
      ) : null}
      {text.verses.map((words, index) => {
        const verse = index + 1;
        const chosen = selected.includes(verse);
        return (
          <View key={verse} onLayout={({ nativeEvent }) => placed(verse, nativeEvent.layout.y)}>
            {typeof words === 'string' && words ? (
              <Pressable
                role="checkbox"
                aria-checked={chosen}
                style={({ pressed }) => [
                  styles.verse,
                  (chosen || pressed) && { backgroundColor: colors.accentSoft },
                  chosen && { borderColor: colors.accentOutline },
                ]}
                onPress={() => onToggle(verse)}>
                <VerseText
                  number={verse}
                  text={words}
                  fontSize={fontSize}
                  marked={verse === place.verse}
                />
              </Pressable>
            ) : (
              <WordlessVerse verse={{ book, chapter, verse, text: words }} onOpen={onOpen} />
            )}
          </View>
        );
      })}
      <Text
        variant="detail"
        tone="tertiary"
        textAlign="center"
        paddingTop={24}
        paddingHorizontal={16}>
        {`${text.version.name}\n${text.version.credit}`}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -GUTTER },
  content: { gap: 2, paddingHorizontal: 8 },
  verse: {
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
});
