import type { Setlist, SetlistItem } from '@salterio/core/contracts/setlists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { ReorderableList } from '@/components/ui/reorderable-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { toast } from '@/lib/toast';

import { useSetlistItems } from './collections';
import { setlistEdits } from './edits';
import { ItemRow } from './item-row';
import { ItemSheet } from './item-sheet';
import { SetlistHero } from './setlist-hero';
import { SetlistSheets, type SetlistSheet } from './setlist-sheets';
import { WithSetlist } from './with-setlist';

function Editor({ setlist }: { setlist: Setlist }) {
  const { t } = useTranslation();
  const items = useSetlistItems(setlist.id);
  const [opened, setOpened] = useState<SetlistSheet | 'item' | null>(null);
  const [edited, setEdited] = useState<SetlistItem | null>(null);

  function edit(item: SetlistItem) {
    setEdited(item);
    setOpened('item');
  }

  return (
    <Screen
      title=""
      scroll={false}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.options')}
          onPress={() => setOpened('menu')}
        />
      }>
      <ReorderableList
        items={items}
        onMove={(item, index) => setlistEdits.placeItem(item, index).catch(toast.error)}
        renderItem={(item, index, handle) => (
          <ItemRow item={item} index={index} actions={handle} onPress={() => edit(item)} />
        )}
        header={<SetlistHero setlist={setlist} items={items} onOpen={setOpened} />}
        footer={
          items.length > 0 ? (
            <Button
              large
              kind="soft"
              style={{ marginTop: 12 }}
              icon="add"
              label={t('setlists.addSongs')}
              onPress={() => setOpened('songs')}
            />
          ) : (
            <EmptyState
              icon="musical-notes-outline"
              title={t('setlists.firstSong')}
              hint={t('setlists.firstSongHint')}
            />
          )
        }
      />
      {edited && (
        <ItemSheet opened={edited} open={opened === 'item'} onClose={() => setOpened(null)} />
      )}
      <SetlistSheets
        setlist={setlist}
        opened={opened === 'item' ? null : opened}
        onOpen={setOpened}
      />
    </Screen>
  );
}

export function SetlistScreen() {
  return <WithSetlist>{(setlist) => <Editor setlist={setlist} />}</WithSetlist>;
}
