import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';

export function useWaysToAdd(): MenuItem[] {
  const { t } = useTranslation();
  return [
    {
      icon: 'clipboard-outline',
      label: t('library.add.paste'),
      hint: t('library.add.pasteHint'),
      onPress: () => router.push('/song-editor'),
    },
    {
      icon: 'folder-open-outline',
      label: t('library.add.files'),
      hint: t('library.add.filesHint'),
      onPress: () => router.push('/import-songs'),
    },
  ];
}

export function AddSongButton() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const ways = useWaysToAdd();
  return (
    <>
      <IconButton
        kind="primary"
        icon="add"
        label={t('library.add.title')}
        onPress={() => setOpen(true)}
      />
      <MenuSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('library.add.title')}
        items={ways}
      />
    </>
  );
}
