import { badgeLevelSchema, type BadgeLevel } from '@salterio/core/contracts/invites';
import { BADGE_INVITES } from '@salterio/core/rules/invites';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import type { IconName } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Hue } from '@/constants/colors';
import { RADIUS } from '@/constants/metrics';

export const BADGE_LOOKS: Record<BadgeLevel, { icon: IconName; hue: Hue }> = {
  seed: { icon: 'water', hue: 'wheat' },
  sprout: { icon: 'leaf', hue: 'olive' },
  harvest: { icon: 'basket', hue: 'clay' },
};

function Badge({ level, earned }: { level: BadgeLevel; earned: boolean }) {
  const { t } = useTranslation();
  const name = t(`invites.badges.${level}`);
  const state = earned ? t('invites.earned') : t('invites.needs', { count: BADGE_INVITES[level] });
  return (
    <YStack
      accessible
      role="img"
      aria-label={`${name}: ${state}`}
      flex={1}
      flexBasis={0}
      alignItems="center">
      <View opacity={earned ? 1 : 0.28} marginBottom={6}>
        <Cover {...BADGE_LOOKS[level]} size={60} radius={RADIUS.pill} />
      </View>
      <Text variant="row" maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
      <Text
        variant="caption"
        tone={earned ? 'success' : 'tertiary'}
        textAlign="center"
        maxFontSizeMultiplier={1.2}>
        {state}
      </Text>
    </YStack>
  );
}

type Props = { accepted: number; badges: { level: BadgeLevel }[] };

export function BadgeShelf({ accepted, badges }: Props) {
  const { t } = useTranslation();
  const isEarned = (level: BadgeLevel) => badges.some((badge) => badge.level === level);
  const next = badgeLevelSchema.options.find((level) => !isEarned(level));
  const progress = next
    ? t('invites.toNext', {
        count: BADGE_INVITES[next] - accepted,
        badge: t(`invites.badges.${next}`),
      })
    : t('invites.allEarned');
  return (
    <Card gap={12}>
      <XStack>
        {badgeLevelSchema.options.map((level) => (
          <Badge key={level} level={level} earned={isEarned(level)} />
        ))}
      </XStack>
      <ProgressBar label={progress} share={next ? accepted / BADGE_INVITES[next] : 1} />
      <Text variant="detail" tone="secondary" textAlign="center">
        {progress}
      </Text>
    </Card>
  );
}
