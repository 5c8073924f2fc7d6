import type { Language } from '@salterio/core/contracts/common';
import { shelfIdSchema } from '@salterio/core/contracts/songs';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Strip } from '@/components/ui/chip';
import { PagedList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { usePages } from '@/hooks/use-pages';
import { useLanguage } from '@/lib/preferences';

import { LanguageChips } from './filter-chips';
import { SHELF_LOOKS } from './shelves';
import { SongRow } from './song-row';
import { songsApi } from './songs-api';

export function ShelfScreen() {
  const { t } = useTranslation();
  const id = shelfIdSchema.catch('worship').parse(useLocalSearchParams().id);
  const [language, setLanguage] = useState<Language | undefined>(useLanguage());
  const pages = usePages({
    queryKey: ['songs', 'shelf', id, language],
    fetchPage: (cursor) => songsApi.shelf(id, { language, cursor }),
  });

  return (
    <Screen title={t(`songs.shelves.${id}`)} scroll={false}>
      <Strip>
        <LanguageChips value={language} onChange={setLanguage} />
      </Strip>
      <PagedList
        pages={pages}
        renderItem={(song) => <SongRow song={song} />}
        empty={
          <EmptyState
            icon={SHELF_LOOKS[id].icon}
            title={t('songs.none')}
            hint={t('songs.tryOtherLanguage')}
          />
        }
      />
    </Screen>
  );
}
