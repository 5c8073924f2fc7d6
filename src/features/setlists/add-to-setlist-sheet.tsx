import type { SetlistDetails } from '@salterio/core/contracts/setlists';
import { keyName, type Key } from '@salterio/core/music/key';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { List } from '@/components/ui/list';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { requireAccount } from '@/features/accounts/gate';
import { useAccount } from '@/lib/session';
import { toast } from '@/lib/toast';

import { useSetlists } from './collections';
import { DetailsSheet } from './details-sheet';
import { setlistEdits, type SongToAdd } from './edits';
import { setlistRoute } from './routes';
import { SetlistRow } from './setlist-row';
import { AddedMark } from './song-picker-sheet';

type Props = SheetControl & {
  song: SongToAdd;
  /** The key and capo on screen, which the new item starts with. */
  view: { key: Key; capo: number };
};

export function AddToSetlistSheet({ song, view, ...sheet }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const lists = useSetlists();
  const [creating, setCreating] = useState(false);

  async function addTo(id: string, { name }: SetlistDetails) {
    sheet.onClose();
    await setlistEdits.addSong(id, song, { key: keyName(view.key), capo: view.capo });
    toast.show(t('setlists.addedTo', { name }), {
      label: t('setlists.see'),
      onPress: () => router.push(setlistRoute(id)),
    });
  }

  async function startNew() {
    sheet.onClose();
    setCreating(!!(account ?? (await requireAccount())));
  }

  return (
    <>
      <Sheet
        {...sheet}
        tall
        scroll={false}
        title={t('setlists.addTo')}
        subtitle={song.title}
        footer={<Button large icon="add" label={t('setlists.create')} onPress={startNew} />}>
        <List
          data={lists}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={<EmptyState icon="list-outline" title={t('setlists.empty')} />}
          renderItem={({ item: setlist }) => (
            <SetlistRow
              setlist={setlist}
              trailing={<AddedMark setlistId={setlist.id} songId={song.id} />}
              onPress={() => void addTo(setlist.id, setlist).catch(toast.error)}
            />
          )}
        />
      </Sheet>
      <DetailsSheet
        open={creating}
        onClose={() => setCreating(false)}
        title={t('setlists.create')}
        action={t('setlists.createAction')}
        onSave={async (details) => addTo(await setlistEdits.create(details), details)}
      />
    </>
  );
}
