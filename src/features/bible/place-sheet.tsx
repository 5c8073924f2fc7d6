import { type Book, testamentOf } from '@salterio/core/bible/books';
import type { ChapterPlace } from '@salterio/core/bible/passage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useLanguage } from '@/lib/preferences';

import { BookGrid, ChapterGrid } from './book-grid';
import { useLastPlace } from './store';

/** The state of a PlaceSheet. A book of one chapter needs no choosing. */
export function usePlaceChoice(onChoose: (place: ChapterPlace) => void) {
  const [open, setOpen] = useState(false);
  const [book, setBook] = useState<Book | null>(null);

  function choose(place: ChapterPlace) {
    setOpen(false);
    onChoose(place);
  }
  function show(shown: Book | null) {
    setBook(shown);
    setOpen(true);
  }
  const chooseBook = (chosen: Book) =>
    chosen.chapters === 1 ? choose({ book: chosen.id, chapter: 1 }) : show(chosen);

  return { open, book, show, choose, chooseBook, close: () => setOpen(false) };
}

/** A book's chapters, or all the books. */
export function PlaceSheet({ choice }: { choice: ReturnType<typeof usePlaceChoice> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastPlace = useLastPlace();
  const { book } = choice;
  return (
    <Sheet
      tall
      scroll={false}
      open={choice.open}
      onClose={choice.close}
      title={book ? book[language] : t('bible.books')}
      subtitle={book ? t('bible.chooseChapter') : undefined}
      footer={
        book && (
          <Button
            kind="soft"
            icon="grid-outline"
            label={t('bible.otherBook')}
            onPress={() => choice.show(null)}
          />
        )
      }>
      <ScrollView key={book?.id}>
        {book ? (
          <ChapterGrid
            book={book}
            current={lastPlace?.book === book.id ? lastPlace.chapter : undefined}
            onChoose={(chapter) => choice.choose({ book: book.id, chapter })}
          />
        ) : (
          <BookGrid startIn={testamentOf(lastPlace?.book ?? 'Gen')} onChoose={choice.chooseBook} />
        )}
      </ScrollView>
    </Sheet>
  );
}
