import { versesWithWords } from '@salterio/core/bible/passage';
import { passageDeck } from '@salterio/core/cast/decks';
import { MAX_BIBLE_QUERY_LENGTH } from '@salterio/core/rules/bible';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import { PassageQuote } from '@/features/bible/passage-quote';
import { useVersionId } from '@/features/bible/store';
import { passageIn, passageQuery, usePassage } from '@/features/bible/use-passage';
import { outlineDeck } from '@/features/sermons/outline-outputs';
import { OutlineSheet } from '@/features/sermons/outline-sheet';
import { TitleSearch } from '@/features/songs/title-search';
import { useSettled } from '@/hooks/use-settled';
import { useLanguage } from '@/lib/preferences';
import { queryClient } from '@/lib/queries';
import { toast } from '@/lib/toast';

import { castDeck } from './cast-from-anywhere';
import { castSong } from './use-cast-request';

export function CastSongSheet(sheet: SheetControl) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} tall scroll={false} title={t('cast.chooseSong')}>
      <TitleSearch
        onChoose={({ id }) => {
          Keyboard.dismiss();
          sheet.onClose();
          castSong(id).catch(toast.error);
        }}
      />
    </Sheet>
  );
}

export function CastPassageSheet(sheet: SheetControl) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const reference = useSettled(typed.trim());
  const passage = passageIn(usePassage(reference).data);
  // What is cast is what was read in the sheet, never the passage of a few letters ago.
  const verses = passage && reference === typed.trim() ? versesWithWords(passage.verses) : [];

  function cast() {
    if (!passage || !verses.length) return;
    Keyboard.dismiss();
    sheet.onClose();
    castDeck(passageDeck(verses, passage.version.label, language)).catch(toast.error);
  }

  return (
    <Sheet {...sheet} tall title={t('cast.chooseVerse')}>
      <SearchField
        selectTextOnFocus
        label={t('sermons.passage')}
        placeholder={t('sermons.passagePlaceholder')}
        enterKeyHint="send"
        maxLength={MAX_BIBLE_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={cast}
      />
      <Button icon="tv-outline" label={t('cast.action')} disabled={!verses.length} onPress={cast} />
      {reference !== '' && (
        <Card>
          <PassageQuote reference={reference} />
        </Card>
      )}
    </Sheet>
  );
}

export function CastOutlineSheet(sheet: SheetControl) {
  const { t } = useTranslation();
  const language = useLanguage();
  const versionId = useVersionId();
  return (
    <OutlineSheet
      {...sheet}
      title={t('cast.chooseOutline')}
      onChoose={(outline) =>
        queryClient
          .fetchQuery(passageQuery(outline.passage.trim(), versionId, language))
          .then((lookup) => castDeck(outlineDeck(outline, passageIn(lookup))))
          .catch(toast.error)
      }
    />
  );
}
