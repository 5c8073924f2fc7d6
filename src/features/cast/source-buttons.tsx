import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';

import { CastOutlineSheet, CastPassageSheet, CastSongSheet } from './source-sheets';

const SOURCES = [
  { name: 'song', icon: 'musical-notes', hue: 'sky' },
  { name: 'verse', icon: 'book', hue: 'wheat' },
  { name: 'outline', icon: 'document-text', hue: 'violet' },
] as const;

type Source = (typeof SOURCES)[number]['name'];

/** The three things that can go on the wall. */
export function SourceButtons() {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Source>();
  const sheetOf = (source: Source) => ({
    open: open === source,
    onClose: () => setOpen(undefined),
  });

  return (
    <XStack gap={8}>
      {SOURCES.map(({ name, icon, hue }) => (
        <Tap key={name} style={{ flex: 1 }} onPress={() => setOpen(name)}>
          <Card flexGrow={1} alignItems="center" gap={6} paddingHorizontal={2} paddingVertical={12}>
            <Cover hue={hue} icon={icon} size={42} radius={13} />
            <Text variant="link" textAlign="center" maxFontSizeMultiplier={1.3}>
              {t(`cast.${name}`)}
            </Text>
          </Card>
        </Tap>
      ))}
      <CastSongSheet {...sheetOf('song')} />
      <CastPassageSheet {...sheetOf('verse')} />
      <CastOutlineSheet {...sheetOf('outline')} />
    </XStack>
  );
}
