import { FREE_HARMONIES_PER_MONTH } from '@salterio/core/rules/harmonizer';
import { downloadLimit } from '@salterio/core/rules/library';
import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';

import type { UpgradeReason } from './store';

const BENEFITS = [
  { name: 'harmonizer', icon: 'mic', hue: 'violet' },
  { name: 'advancedSearch', icon: 'search', hue: 'sky' },
  { name: 'downloads', icon: 'cloud-download', hue: 'olive' },
] as const;

const AMOUNTS = {
  harmonies: FREE_HARMONIES_PER_MONTH,
  freeDownloads: downloadLimit('free'),
  paidDownloads: downloadLimit('pro'),
};

/** What Pro adds, led by whatever the user has just reached for. */
export function ProBenefits({ first }: { first: UpgradeReason }) {
  const { t } = useTranslation();
  const ordered = [...BENEFITS].sort((a, b) => Number(b.name === first) - Number(a.name === first));
  return (
    <Card gap={14}>
      {ordered.map(({ name, icon, hue }) => (
        <XStack key={name} alignItems="center" gap={12}>
          <Cover hue={hue} icon={icon} size={42} radius={13} />
          <YStack flex={1} gap={2}>
            <Text variant="row">{t(`plans.benefits.${name}.title`, AMOUNTS)}</Text>
            <Text variant="detail" tone="secondary">
              {t(`plans.benefits.${name}.hint`, AMOUNTS)}
            </Text>
          </YStack>
        </XStack>
      ))}
    </Card>
  );
}
