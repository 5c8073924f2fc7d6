import { keyName, type Key } from '@salterio/core/music/key';
import { topOf } from '@salterio/core/stage/position';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { Sheet } from '@/components/ui/sheet';
import { KeyPicker } from '@/features/chart/key-picker';
import { BandSheet } from '@/features/setlists/band-sheet';
import { setlistEdits } from '@/features/setlists/edits';
import { InvitationSheet } from '@/features/setlists/invitation-sheet';
import { ItemRow } from '@/features/setlists/item-row';
import { castRoute, setlistRoute } from '@/features/setlists/routes';
import { SongPickerSheet } from '@/features/setlists/song-picker-sheet';
import { syncActions } from '@/features/sync/schedule';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';

import { PlayerSheet } from './player-sheet';
import { stageActions } from './store';
import type { Scene } from './use-scene';

export type StageSheet = 'menu' | 'order' | 'key' | 'player' | 'songs' | 'band' | 'invitation';

type Props = Pick<Scene, 'setlist' | 'items' | 'item' | 'part' | 'setup' | 'leads'> & {
  opened: StageSheet | null;
  onOpen: (sheet: StageSheet | null) => void;
};

/** The key is the item's, so it travels by sync, and without the usual wait for more edits. */
async function changeKey(itemId: string, key: Key) {
  await setlistEdits.changeItem(itemId, { key: keyName(key) });
  await syncActions.syncNow();
}

function leaveStage() {
  goBack();
  stageActions.leave();
}

export function StageSheets({ setlist, items, item, part, setup, leads, opened, onOpen }: Props) {
  const { t } = useTranslation();
  const close = () => onOpen(null);
  const sheet = (which: StageSheet) => ({ open: opened === which, onClose: close });

  return (
    <>
      <MenuSheet
        {...sheet('menu')}
        title={setlist.name}
        items={[
          { icon: 'people-outline', label: t('stage.band'), onPress: () => onOpen('band') },
          {
            icon: 'qr-code',
            label: t('setlists.band.invite'),
            onPress: () => onOpen('invitation'),
          },
          {
            icon: 'tv-outline',
            label: t('setlists.cast'),
            onPress: () => router.push(castRoute(setlist.id)),
          },
          {
            icon: 'create-outline',
            label: t('stage.edit'),
            onPress: () => router.dismissTo(setlistRoute(setlist.id)),
          },
          { icon: 'exit-outline', label: t('stage.leave'), danger: true, onPress: leaveStage },
        ]}
      />
      <Sheet
        {...sheet('order')}
        tall
        title={t('stage.order')}
        subtitle={t(leads ? 'stage.orderLeads' : 'stage.orderAlone')}
        footer={
          <Button
            kind="soft"
            icon="add"
            label={t('setlists.addSongs')}
            onPress={() => onOpen('songs')}
          />
        }>
        <YStack>
          {items.map((each, index) => (
            <ItemRow
              key={each.id}
              item={each}
              index={index}
              current={each.id === item?.id}
              onPress={() => {
                close();
                stageActions.move(topOf(items, index));
              }}
            />
          ))}
        </YStack>
      </Sheet>
      <SongPickerSheet
        open={opened === 'songs'}
        onClose={() => onOpen('order')}
        setlistId={setlist.id}
      />
      <BandSheet {...sheet('band')} setlist={setlist} onInvite={() => onOpen('invitation')} />
      <InvitationSheet {...sheet('invitation')} setlist={setlist} />
      {item && <PlayerSheet {...sheet('player')} item={item} setup={setup} />}
      {item && part && (
        <Sheet {...sheet('key')} title={t('stage.key')} subtitle={t('stage.keyHint')}>
          <KeyPicker
            value={part.soundingKey}
            original={part.chart.key}
            notation={setup.notation}
            onChange={(key) => {
              close();
              changeKey(item.id, key).catch(toast.error);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
