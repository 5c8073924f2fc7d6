import { type Book, booksStartingWith } from '@salterio/core/bible/books';
import { formatChapter, versesWithWords } from '@salterio/core/bible/passage';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Cover, hueOf } from '@/components/ui/cover';
import { Row } from '@/components/ui/row';
import { EmptyState, QueryView } from '@/components/ui/states';
import { useLanguage } from '@/lib/preferences';

import { lookupProblem } from './lookup-problem';
import { openReader } from './open-reader';
import { PassageText } from './passage-quote';
import { ScrollingColumn } from './scrolling-column';
import { type Lookup, type Passage, usePassage } from './use-passage';
import { VerseActions } from './verse-actions';
import { WordResults } from './word-results';

const MAX_BOOKS_SUGGESTED = 4;

function FoundPassage({ passage }: { passage: Passage }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [first] = passage.verses;
  const worded = versesWithWords(passage.verses);
  return (
    <ScrollingColumn>
      <Card padding={18}>
        <PassageText passage={passage} fontSize={18} onOpen={openReader} />
      </Card>
      {worded.length > 0 && (
        <Card padding={6}>
          <VerseActions verses={worded} version={passage.version} />
        </Card>
      )}
      <Button
        kind="soft"
        icon="book-outline"
        label={t('bible.readChapter', { chapter: formatChapter(first, language) })}
        onPress={() => openReader(first)}
      />
    </ScrollingColumn>
  );
}

type Props = { query: string; onChooseBook: (book: Book) => void };

/** What the one search box finds: a passage, or books and verses with those words. */
export function SearchResults({ query, onChooseBook }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const lookup = usePassage(query);

  const books = booksStartingWith(query, language)
    .slice(0, MAX_BOOKS_SUGGESTED)
    .map((book) => (
      <Row
        key={book.id}
        title={book[language]}
        subtitle={t('bible.chapters', { count: book.chapters })}
        leading={<Cover hue={hueOf(book.id)} icon="book" size={40} />}
        onPress={() => onChooseBook(book)}
      />
    ));

  function show(found: Lookup) {
    if (found.kind === 'passage') return <FoundPassage passage={found} />;
    if (found.kind === 'not-a-reference') return <WordResults query={query} header={books} />;
    const nearest = {
      book: found.book,
      chapter: found.kind === 'no-such-chapter' ? found.last : found.chapter,
    };
    const label = t('bible.readChapter', { chapter: formatChapter(nearest, language) });
    return (
      <EmptyState
        icon="help-circle-outline"
        {...lookupProblem(found, language)}
        action={found.last ? { label, onPress: () => openReader(nearest) } : undefined}
      />
    );
  }

  return <QueryView query={lookup}>{show}</QueryView>;
}
