import type { Quotation } from '@salterio/core/contracts/games';
import { YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/metrics';

import { PAINT } from './drawing';

/** A verse on parchment. */
export function VerseCard({ verse }: { verse: Quotation }) {
  const { t } = useTranslation();
  return (
    <YStack gap={4} padding={14} borderRadius={RADIUS.field} backgroundColor={PAINT.parchment}>
      <Text variant="row" fontWeight="400" color={PAINT.ink}>
        {verse.text}
      </Text>
      <Text variant="caption" color={PAINT.darkWood}>
        {verse.reference} · {t('games.bibleVersion')}
      </Text>
    </YStack>
  );
}
