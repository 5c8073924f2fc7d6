import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { PagedList } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { SongRow } from '@/features/songs/song-row';
import { useRecords } from '@/features/sync/collection';
import { usePages } from '@/hooks/use-pages';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { AddSongButton, useWaysToAdd } from './add-song-button';
import { ownSongs } from './collections';
import { LibraryList } from './library-list';
import { ownSongActions } from './own-songs';
import { RowNote } from './row-note';
import { fetchChurchSongs } from './song-source';

const LISTS = ['mine', 'church'] as const;

function MySongs({ churchId }: { churchId: string | null }) {
  const { t } = useTranslation();
  const [paste, files] = useWaysToAdd().map(({ label, icon, onPress }) => ({
    label,
    icon,
    onPress,
  }));
  return (
    <LibraryList
      songs={useRecords(ownSongs)}
      renderItem={(song) => (
        <SongRow song={song}>
          {churchId !== null && song.churchId === churchId && (
            <RowNote icon="people" tone="accent" text={t('library.own.shared')} />
          )}
        </SongRow>
      )}
      empty={
        <EmptyState
          icon="musical-notes-outline"
          title={t('library.own.none')}
          hint={t('library.own.noneHint')}
          action={paste}>
          <Button kind="plain" {...files} />
        </EmptyState>
      }
    />
  );
}

function ChurchSongs({ churchId }: { churchId: string }) {
  const { t } = useTranslation();
  const pages = usePages({
    queryKey: ['songs', 'search', 'church', churchId],
    fetchPage: fetchChurchSongs,
  });
  return (
    <PagedList
      pages={pages}
      renderItem={(song) => <SongRow song={song} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('library.own.noneInChurch')}
          hint={t('library.own.noneInChurchHint')}
        />
      }
    />
  );
}

export function OwnSongsScreen() {
  const { t } = useTranslation();
  const count = useRecords(ownSongs).length;
  const churchId = useAccount()?.churchId ?? null;
  const [list, setList] = useState<(typeof LISTS)[number]>('mine');
  const exporting = useMutation({ mutationFn: ownSongActions.exportAll, onError: toast.error });

  return (
    <Screen
      title={t('library.own.title')}
      subtitle={count > 0 ? t('library.songCount', { count }) : undefined}
      scroll={false}
      actions={
        <>
          {count > 0 && (
            <IconButton
              icon="share-outline"
              label={t('library.own.export')}
              disabled={exporting.isPending}
              onPress={() => exporting.mutate()}
            />
          )}
          <AddSongButton />
        </>
      }>
      {churchId !== null && (
        <Segments
          label={t('library.own.whose')}
          options={LISTS.map((value) => ({ value, label: t(`library.own.lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
      )}
      {churchId !== null && list === 'church' ? (
        <ChurchSongs churchId={churchId} />
      ) : (
        <MySongs churchId={churchId} />
      )}
    </Screen>
  );
}
