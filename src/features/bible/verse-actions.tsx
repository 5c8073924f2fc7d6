import {
  formatPassage,
  quoteVerses,
  rangesOf,
  type WordedVerse,
} from '@salterio/core/bible/passage';
import { passageDeck } from '@salterio/core/cast/decks';
import type { BibleVersion } from '@salterio/core/contracts/bible';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { requireAccount } from '@/features/accounts/gate';
import { castFromAnywhere } from '@/features/cast/cast-from-anywhere';
import { AddToOutlineSheet } from '@/features/sermons/add-to-outline-sheet';
import { copyText } from '@/lib/clipboard';
import { useLanguage } from '@/lib/preferences';
import { shareText } from '@/lib/share';
import { toast } from '@/lib/toast';

type Action = { label: string; icon: IconName; run: () => Promise<unknown> };

export function VerseActions({
  verses,
  version,
}: {
  verses: WordedVerse[];
  version: BibleVersion;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [adding, setAdding] = useState(false);
  const reference = formatPassage(rangesOf(verses), language);
  const quotation = quoteVerses(verses, version.label, language);

  const actions: Action[] = [
    { label: t('common.copy'), icon: 'copy-outline', run: () => copyText(quotation) },
    { label: t('bible.share'), icon: 'share-outline', run: () => shareText(quotation) },
    {
      label: t('cast.action'),
      icon: 'tv-outline',
      run: () => castFromAnywhere(passageDeck(verses, version.label, language)),
    },
    {
      label: t('bible.toOutline'),
      icon: 'document-text-outline',
      run: async () => setAdding(!!(await requireAccount())),
    },
    {
      label: t('bible.post'),
      icon: 'chatbubble-outline',
      run: async () =>
        (await requireAccount()) &&
        router.push({ pathname: '/compose', params: { verseRef: reference } }),
    },
  ];

  return (
    <XStack>
      {actions.map(({ label, icon, run }) => (
        <Tap
          key={icon}
          feel="icon"
          style={styles.action}
          onPress={() => {
            Keyboard.dismiss();
            run().catch(toast.error);
          }}>
          <Icon name={icon} size={22} tone="accent" />
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Tap>
      ))}
      <AddToOutlineSheet
        open={adding}
        onClose={() => setAdding(false)}
        reference={reference}
        quotation={quotation}
      />
    </XStack>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 3, paddingVertical: 6 },
});
