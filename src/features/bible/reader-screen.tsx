import { bookOf } from '@salterio/core/bible/books';
import { chapterBeside, formatChapter, versesWithWords } from '@salterio/core/bible/passage';
import { bookIdSchema } from '@salterio/core/contracts/bible';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Screen } from '@/components/ui/screen';
import { EmptyState, QueryView } from '@/components/ui/states';
import { haptics } from '@/lib/haptics';
import { useLanguage } from '@/lib/preferences';
import { queryClient } from '@/lib/queries';

import { chapterQuery } from './bible-api';
import { ChapterText } from './chapter-text';
import type { ReaderPlace } from './open-reader';
import { PlaceSheet, usePlaceChoice } from './place-sheet';
import { ChapterDock, SelectionDock } from './reader-dock';
import { bibleActions, useReaderFontSize, useVersionId, useVersionLabel } from './store';
import { TextSizeButton, TextSizeStepper } from './text-size';
import { VersionPicker } from './version-picker';

const FONT_SIZES = { min: 14, max: 34, step: 2 };

const number = z.coerce.number().int().positive();
const placeSchema = z.object({
  book: bookIdSchema.catch('Gen'),
  chapter: number.catch(1),
  verse: number.optional().catch(undefined),
  from: number.optional().catch(undefined),
});

const turnTo = ({ book, chapter, verse, from }: ReaderPlace) =>
  router.setParams({ book, chapter, verse, from });

function OpenChapter({ place, onChoose }: { place: ReaderPlace; onChoose: () => void }) {
  const { book, chapter } = place;
  const { t } = useTranslation();
  const versionId = useVersionId();
  const query = useQuery(chapterQuery(versionId, place));
  const [selected, setSelected] = useState<number[]>([]);
  const verses = versesWithWords(
    selected.map((verse) => ({ book, chapter, verse, text: query.data?.verses[verse - 1] ?? '' })),
  );

  useEffect(() => {
    const next = chapterBeside({ book, chapter }, 1);
    if (next) void queryClient.prefetchQuery(chapterQuery(versionId, next));
  }, [book, chapter, versionId]);

  function toggle(verse: number) {
    haptics.select();
    setSelected((before) =>
      before.includes(verse)
        ? before.filter((each) => each !== verse)
        : [...before, verse].sort((a, b) => a - b),
    );
  }

  return (
    <>
      <QueryView query={query}>
        {(text) =>
          text.verses.length ? (
            <ChapterText
              place={place}
              text={text}
              selected={selected}
              onToggle={toggle}
              onOpen={turnTo}
            />
          ) : (
            <EmptyState
              icon="book-outline"
              title={t('bible.chapterLacking')}
              hint={t('bible.chapterLackingHint')}
            />
          )
        }
      </QueryView>
      {query.data && verses.length ? (
        <SelectionDock
          verses={verses}
          version={query.data.version}
          onClear={() => setSelected([])}
        />
      ) : (
        <ChapterDock place={place} onOpen={turnTo} onChoose={onChoose} />
      )}
    </>
  );
}

export function ReaderScreen() {
  const language = useLanguage();
  const place = placeSchema.parse(useLocalSearchParams());
  const fontSize = useReaderFontSize();
  const versionLabel = useVersionLabel();
  const [sizing, setSizing] = useState(false);
  const choice = usePlaceChoice(turnTo);

  return (
    <Screen
      title={formatChapter(place, language)}
      subtitle={versionLabel}
      scroll={false}
      actions={
        <>
          <VersionPicker compact />
          <TextSizeButton open={sizing} onChange={setSizing} />
        </>
      }>
      {sizing && (
        <TextSizeStepper {...FONT_SIZES} value={fontSize} onChange={bibleActions.resize} />
      )}
      <OpenChapter
        key={`${place.book}.${place.chapter}.${place.verse}`}
        place={place}
        onChoose={() => choice.show(bookOf(place.book))}
      />
      <PlaceSheet choice={choice} />
    </Screen>
  );
}
