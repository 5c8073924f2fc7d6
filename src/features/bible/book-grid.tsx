import { type Book, type BookId, type Testament, TESTAMENTS } from '@salterio/core/bible/books';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { Grid } from '@/components/ui/tile';
import { GRADIENTS, type Hue } from '@/constants/colors';
import { RADIUS, WIDE_FROM } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import { useTextWidth } from '@/hooks/use-text-width';
import { useLanguage } from '@/lib/preferences';

/** Each testament's customary divisions, by the book that opens them. */
const DIVISIONS = {
  old: [
    { name: 'law', first: 'Gen', hue: 'wheat' },
    { name: 'history', first: 'Josh', hue: 'olive' },
    { name: 'poetry', first: 'Job', hue: 'violet' },
    { name: 'prophets', first: 'Isa', hue: 'clay' },
  ],
  new: [
    { name: 'gospels', first: 'Matt', hue: 'sky' },
    { name: 'paul', first: 'Rom', hue: 'river' },
    { name: 'letters', first: 'Heb', hue: 'rose' },
  ],
} as const satisfies Record<Testament, { name: string; first: BookId; hue: Hue }[]>;

function divisionsOf(testament: Testament) {
  const books = TESTAMENTS[testament];
  const starts = DIVISIONS[testament].map(({ first }) => books.findIndex(({ id }) => id === first));
  return DIVISIONS[testament].map((division, at) => ({
    ...division,
    books: books.slice(starts[at], starts[at + 1]),
  }));
}

/** Holds "Tessalonicenses". */
const BOOK_CELL = 160;

type BookGridProps = { startIn: Testament; onChoose: (book: Book) => void };

export function BookGrid({ startIn, onChoose }: BookGridProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const width = useTextWidth();
  const columns = Math.max(1, Math.min(3, Math.floor(width / BOOK_CELL)));
  const narrow = width / columns < BOOK_CELL + 20;
  const [testament, setTestament] = useState(startIn);
  return (
    <YStack gap={16}>
      <Segments
        label={t('bible.testament')}
        options={(['old', 'new'] as const).map((value) => ({
          value,
          label: t(`bible.testaments.${value}`),
        }))}
        value={testament}
        onChange={setTestament}
      />
      {divisionsOf(testament).map(({ name, hue, books }) => (
        <YStack key={name} gap={8}>
          <Text role="heading" variant="link" tone="secondary" paddingHorizontal={4}>
            {t(`bible.divisions.${name}`)}
          </Text>
          <Grid gap={8} columns={columns}>
            {books.map((book) => (
              <Tap key={book.id} style={styles.grow} onPress={() => onChoose(book)}>
                <Card {...BOOK_CARD}>
                  <View
                    width={4}
                    height={22}
                    borderRadius={2}
                    backgroundColor={GRADIENTS[hue][0]}
                  />
                  <Text variant={narrow ? 'link' : 'row'} flex={1}>
                    {book[language]}
                  </Text>
                </Card>
              </Tap>
            ))}
          </Grid>
        </YStack>
      ))}
    </YStack>
  );
}

const CHAPTER_CELL = 62;

type ChapterGridProps = { book: Book; current?: number; onChoose: (chapter: number) => void };

export function ChapterGrid({ book, current, onChoose }: ChapterGridProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.floor(Math.min(width, WIDE_FROM) / CHAPTER_CELL / Math.sqrt(fontScale));
  return (
    <Grid gap={8} columns={columns}>
      {Array.from({ length: book.chapters }, (_, index) => index + 1).map((chapter) => (
        <Tap
          key={chapter}
          aria-label={t('bible.chapter', { chapter })}
          style={[
            styles.chapter,
            { backgroundColor: chapter === current ? colors.accent : colors.card },
          ]}
          onPress={() => onChoose(chapter)}>
          <Text variant="row" tabular tone={chapter === current ? 'onAccent' : 'text'}>
            {chapter}
          </Text>
        </Tap>
      ))}
    </Grid>
  );
}

const BOOK_CARD = {
  flexGrow: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  paddingVertical: 12,
  paddingLeft: 10,
  paddingRight: 4,
  borderRadius: RADIUS.field,
} as const;

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  chapter: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
});
