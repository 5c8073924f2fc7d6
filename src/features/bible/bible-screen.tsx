import { testamentOf } from '@salterio/core/bible/books';
import { formatChapter } from '@salterio/core/bible/passage';
import { MAX_BIBLE_QUERY_LENGTH } from '@salterio/core/rules/bible';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { useSettled } from '@/hooks/use-settled';
import { useIsOffline } from '@/lib/connection';
import { useLanguage } from '@/lib/preferences';

import { BookGrid } from './book-grid';
import { openReader } from './open-reader';
import { PlaceSheet, usePlaceChoice } from './place-sheet';
import { ScrollingColumn } from './scrolling-column';
import { SearchResults } from './search-results';
import { useDownloadedRevision, useLastPlace, useVersionId } from './store';
import { useReferenceReader } from './use-reference-reader';
import { VersionPicker } from './version-picker';

export function BibleScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const lastPlace = useLastPlace();
  const offline = useIsOffline();
  const downloaded = useDownloadedRevision(useVersionId());
  const [typed, setTyped] = useState('');
  const query = useSettled(typed.trim());
  const choice = usePlaceChoice(openReader);
  useReferenceReader();

  return (
    <Screen title={t('bible.title')} scroll={false} actions={<VersionPicker />}>
      <SearchField
        label={t('bible.search')}
        placeholder={t('bible.searchPlaceholder')}
        maxLength={MAX_BIBLE_QUERY_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      {offline && (
        <Notice
          tone="paid"
          icon="cloud-offline"
          text={t(downloaded ? 'bible.offlineReady' : 'bible.offlineMissing')}
        />
      )}
      {typed && query ? (
        <SearchResults
          query={query}
          onChooseBook={(book) => {
            Keyboard.dismiss();
            choice.chooseBook(book);
          }}
        />
      ) : (
        <ScrollingColumn>
          {lastPlace && (
            <Card paddingVertical={6}>
              <Row
                title={t('bible.keepReading')}
                subtitle={formatChapter(lastPlace, language)}
                leading={<Cover hue="wheat" icon="bookmark" />}
                trailing={<Icon name="chevron-forward" size={16} tone="tertiary" />}
                onPress={() =>
                  openReader({ ...lastPlace, verse: undefined, from: lastPlace.verse })
                }
              />
            </Card>
          )}
          <BookGrid startIn={testamentOf(lastPlace?.book ?? 'Gen')} onChoose={choice.chooseBook} />
        </ScrollingColumn>
      )}
      <PlaceSheet choice={choice} />
    </Screen>
  );
}
