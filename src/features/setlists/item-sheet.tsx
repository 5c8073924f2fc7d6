import type { SetlistItem } from '@salterio/core/contracts/setlists';
import { keyName, parseKey } from '@salterio/core/music/key';
import { MAX_CAPO } from '@salterio/core/rules/chart';
import { MAX_ITEM_NOTE_LENGTH } from '@salterio/core/rules/setlists';
import { soundingKeyOf } from '@salterio/core/setlists/item-chart';
import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Group, GroupRow } from '@/components/ui/group';
import { Sheet, type SheetControl } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { KeyPicker } from '@/features/chart/key-picker';
import { openSong } from '@/features/songs/song-row';
import { toast } from '@/lib/toast';

import { useSetlistItems } from './collections';
import { setlistEdits, type ItemChoices } from './edits';
import { SectionOrderEditor } from './section-order-editor';
import { useItemChart } from './use-item-chart';

function ItemChoicesForm({ item }: { item: SetlistItem }) {
  const { t } = useTranslation();
  const { chart } = useItemChart({ songId: item.songId, sectionOrder: [] });
  // The stored note trails the keyboard by a moment.
  const [typed, setTyped] = useState<string | null>(null);
  const key = chart ? soundingKeyOf(chart, item.key) : parseKey(item.key);
  const change = (choices: ItemChoices) =>
    void setlistEdits.changeItem(item.id, choices).catch(toast.error);

  return (
    <>
      <TextField
        multiline
        label={t('setlists.item.note')}
        placeholder={t('setlists.item.noteExample')}
        maxLength={MAX_ITEM_NOTE_LENGTH}
        value={typed ?? item.note}
        onChangeText={(note) => {
          setTyped(note);
          change({ note });
        }}
      />
      <Text aria-hidden variant="link" tone="secondary" paddingHorizontal={4} marginBottom={-8}>
        {t('chart.key')}
      </Text>
      {key && (
        <KeyPicker
          value={key}
          original={chart?.key}
          onChange={(chosen) => change({ key: keyName(chosen) })}
        />
      )}
      <Group>
        <GroupRow
          label={t('setlists.item.capo')}
          hint={t('setlists.item.capoHint')}
          trailing={
            <Stepper
              label={t('setlists.item.capo')}
              value={item.capo}
              min={0}
              max={MAX_CAPO}
              onChange={(capo) => change({ capo })}
            />
          }
        />
      </Group>
      {chart && (
        <SectionOrderEditor
          chart={chart}
          order={item.sectionOrder}
          onChange={(sectionOrder) => change({ sectionOrder })}
        />
      )}
    </>
  );
}

/** Saves each choice as it is made. `opened` is the item as it was when the sheet opened. */
export function ItemSheet({ opened, open, onClose }: SheetControl & { opened: SetlistItem }) {
  const { t } = useTranslation();
  const items = useSetlistItems(opened.setlistId);
  const index = items.findIndex(({ id }) => id === opened.id);
  const item = items[index] ?? opened;
  const placeText = (at: number) =>
    t('setlists.item.place', { place: at + 1, total: items.length });

  function moveTo(to: number) {
    setlistEdits.placeItem(item, to).catch(toast.error);
    AccessibilityInfo.announceForAccessibility(placeText(to));
  }

  async function remove() {
    onClose();
    await setlistEdits.removeItem(item.id);
    toast.show(t('setlists.item.removed', { title: item.title }), {
      label: t('common.undo'),
      onPress: () => moveTo(index),
    });
  }

  return (
    <Sheet
      tall
      open={open && index >= 0}
      onClose={onClose}
      title={item.title}
      subtitle={index >= 0 ? placeText(index) : undefined}
      footer={
        <XStack gap={6} alignItems="center">
          <IconButton
            size={44}
            icon="arrow-up"
            label={t('setlists.item.up')}
            disabled={index <= 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            size={44}
            icon="arrow-down"
            label={t('setlists.item.down')}
            disabled={index === items.length - 1}
            onPress={() => moveTo(index + 1)}
          />
          <IconButton
            size={44}
            icon="document-text-outline"
            label={t('setlists.item.open')}
            onPress={() => {
              onClose();
              openSong(item.songId, item.key);
            }}
          />
          <IconButton
            size={44}
            kind="danger"
            icon="trash-outline"
            label={t('setlists.item.remove')}
            onPress={() => remove().catch(toast.error)}
          />
          <Button label={t('common.done')} style={{ flex: 1 }} onPress={onClose} />
        </XStack>
      }>
      <ItemChoicesForm key={item.id} item={item} />
    </Sheet>
  );
}
